import assert from "node:assert/strict";
import { test } from "node:test";
import { inspect, startWebsite } from "./support/browser.js";
import { card, confirm, consoleOpener, dialog, goTo } from "./support/console.js";
import { review, reviewAndConfirm } from "./support/console-review.js";
import { button, field, seen, tile } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

test("a wanted place becomes a market, and a market goes back to coming soon", async (t) => {
  await (await server.signUp()).post("/waitlist", { marketId: null, area: "Boise" });
  const page = await openConsole(t, "/markets");
  await seen(card(page, "Somewhere else"), "Boise");
  await button(page, "Add a market").click();
  await field(page, "Name").fill("Boise");
  await field(page, "Center's latitude").fill("43,615");
  await field(page, "Center's longitude").fill("116.2");
  await field(page, "Time zone").selectOption("Mountain");
  await button(page, "Add market").click();
  await seen(dialog(page), "West is negative");
  await field(page, "Center's longitude").fill("−116.2");
  await reviewAndConfirm(page, "Add market");
  await button(page, "Pause Boston").click();
  await confirm(page, "Stop listing");
  await review(page, "markets-changed");

  const soon = (await server.guest.all("/markets")).filter(({ status }) => status !== "live");
  assert.deepEqual(
    soon.map(({ id, centerLat }) => `${id} ${Math.trunc(centerLat)}`),
    ["austin 30", "boise 43", "boston 42"],
  );

  const app = await open(t, "/market");
  await field(app, "Your city").fill("san francisco, ca");
  await tile(app, "We're already in San Francisco").scrollIntoViewIfNeeded();
  await inspect(app, "market-typed-live");
  await tile(app, "We're already in San Francisco").click();
  await app.waitForURL(/market=san-francisco-bay-area/);
});

test("a lot closes on Sundays, and a car is retired before its lot can be", async (t) => {
  const [car] = (await server.staff.get("/staff/vehicles?marketId=denver&limit=1")).items;
  const page = await openConsole(t, `/cars/${car.id}`);
  await button(page, "Retire").click();
  await button(page, "Restore").waitFor();

  await goTo(page, "Lots");
  await field(page, "Market").selectOption("Denver");
  await button(page, `Edit ${car.lotName}`).click();
  await field(page, "Sun").check();
  await review(page, "lot-closed-days");
  await confirm(page, "Save changes");
  await seen(page, "closed Sun");
  await button(page, `Retire ${car.lotName}`).click();
  await button(page, "Retire lot").click();
  await seen(dialog(page), "still has cars");
});
