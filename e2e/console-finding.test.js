import assert from "node:assert/strict";
import { test } from "node:test";
import { formatDay } from "../rules/days.js";
import { keepPicture, startWebsite } from "./support/browser.js";
import { card, consoleOpener, dialog, goTo, link } from "./support/console.js";
import { review } from "./support/console-review.js";
import { button, field, seen } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

test("a caller is found by phone, and a car says who had it", async (t) => {
  const customer = await server.approved({ name: "Søren O’Brien", phone: "(773) 555-0199" });
  const { subscription } = await server.reach("active", { customer });
  await server.advance({ days: 3 });
  const ended = await server.staff.post(`/staff/subscriptions/${subscription.id}/end`, {
    reason: "Recovered",
  });
  await server.signUp({ name: "Someone Else" });

  const page = await openConsole(t, "/customers");
  await seen(page, "Someone Else");
  await field(page, "Search").fill("+1 773.555.0199");
  await page.getByText("Someone Else").waitFor({ state: "hidden" });
  await seen(page, "(773) 555-0199");

  await page.goto(`/console/cars/${subscription.vehicleId}`);
  const days = `${formatDay(ended.startDate)} to ${formatDay(ended.returnedOn)}`;
  await seen(card(page, "Who had it"), days);
  await review(page, "car-drivers");

  await goTo(page, "Activity");
  await link(page, `Søren O’Brien · ${subscription.vehicle.year}`).waitFor();
  await review(page, "activity-named");
});

test("Back returns to the same page of a list, and closes a dialog", async (t) => {
  const page = await openConsole(t, "/cars", { viewport: { width: 1280, height: 800 } });
  await button(page, "Next").click();
  await seen(page, "Page 2");
  await page.getByRole("row").nth(3).getByRole("link").click();
  await field(page, "VIN").waitFor();
  await page.goBack();
  await seen(page, "Page 2");

  await goTo(page, "Lots");
  await button(page, "Add a lot").click();
  await dialog(page).waitFor();
  await page.goBack();
  await dialog(page).waitFor({ state: "hidden" });

  await keepPicture(page, "console-laptop");
  const { y, height } = await button(page, "Sign out").boundingBox();
  assert.ok(y + height <= 800);
});
