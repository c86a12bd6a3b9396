import assert from "node:assert/strict";
import { test } from "node:test";
import { formatMoney } from "../rules/money.js";
import { vehicleName } from "../rules/vehicle.js";
import { startWebsite } from "./support/browser.js";
import { acceptButton, sign } from "./support/checkout.js";
import * as offers from "./support/offers.js";
import { button, shown, tab } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const cars = await offers.offeredCars(server);
const unlocked = cars.find((car) => car.monthlyCents > 500_00 && car.driverMonthlyCents <= 500_00);
const savingOf = (car) => formatMoney(car.monthlyCents - car.driverMonthlyCents);

test("Offers lists savings best first, and every screen with a price shows the badge", async (t) => {
  const customer = await server.linked();
  await customer.put(`/saved-vehicles/${unlocked.id}`);
  const listed = await customer.all("/driver-offers?marketId=chicago");
  const page = await open(t, "/offers", { customer, viewport: { width: 1440, height: 2400 } });
  await shown(page, "This offer brings it within your $500 limit").waitFor();
  const first = page.getByRole("link", { name: /Driver offer/ }).first();
  assert.match(await first.getAttribute("href"), new RegExp(listed[0].id));
  await first.getByText(`Saves ${savingOf(listed[0])} a month`).waitFor();
  await first.getByText(`Costs ${formatMoney(listed[0].weeklyCents)} a week`).waitFor();
  await shown(page, /Last verified/).waitFor();
  await review(page, "offers-linked");
  await page.getByRole("checkbox", { name: "Within my limit" }).click();
  const affordable = listed.filter((offer) => offer.driverMonthlyCents <= 500_00);
  await page.getByRole("heading", { name: `${affordable.length} offers` }).waitFor();

  for (const [name, url, car] of [
    ["browse", "/cars?market=chicago&offers=1", cars[0]],
    ["saved", "/saved", unlocked],
    ["car", `/cars/${unlocked.id}`, unlocked],
  ]) {
    await page.goto(url);
    await offers.driverPrice(page, car).waitFor();
    await offers.badge(page).waitFor();
    await review(page, `badge-${name}`);
  }
  assert.equal(await button(page, "Start").isDisabled(), false);
});

test("the dialog before unlinking says what goes up and what stays", async (t) => {
  const customer = await server.linked();
  await server.reach("active", { customer, vehicle: cars[0] });
  for (const { id } of [unlocked, cars[1]]) await customer.put(`/saved-vehicles/${id}`);
  const page = await open(t, "/offers", { customer });
  await button(page, "Unlink").click();

  const dialog = page.getByRole("dialog");
  const kept = `${vehicleName(cars[0])} keeps its driver price of ${formatMoney(cars[0].driverMonthlyCents)}`;
  await dialog.getByText(`You lose ${cars.length - 1} driver offers`).waitFor();
  await dialog.getByText(`+${savingOf(unlocked)}/mo`).waitFor();
  await dialog
    .getByText(`${formatMoney(unlocked.monthlyCents)}, which is over your limit`)
    .waitFor();
  await dialog.getByText(kept).waitFor();
  await review(page, "unlink-dialog");
  await button(page, "Keep it linked").click();
  assert.equal((await customer.get("/me")).driverLinked, true);

  await offers.unlink(page);
  await shown(page, kept).waitFor();
  await review(page, "offers-unlinked");
  await button(page, "History").click();
  await shown(page, "Signed in with the Ride Partner email and password.").waitFor();
  await review(page, "link-history");
  await button(page, "Close").click();

  await tab(page, "My Car").click();
  await shown(page, /driver price.* locked/i).waitFor();
  await page
    .getByRole("main")
    .filter({ visible: true })
    .getByText(savingOf(cars[0]))
    .first()
    .waitFor();
  await review(page, "badge-my-car");
});

test("linking during a signed hold offers a restart, with a new signature", async (t) => {
  const car = cars[2];
  const { customer, subscription } = await server.reach("signed", { vehicle: car });
  const page = await open(t, "/offers", { customer });
  await offers.LINK_WAYS.password(page, await server.partnerAccount());
  const restart = button(page, `Restart at ${formatMoney(car.driverMonthlyCents)}/mo`);
  await restart.waitFor();
  const held = await customer.get(`/subscriptions/${subscription.id}`);
  assert.equal(held.monthlyCents, car.monthlyCents);
  await review(page, "offers-restart");

  await restart.click();
  await button(page, "Restart and sign").click();
  await acceptButton(page).waitFor();
  await shown(page, "Driver price locked").waitFor();
  await shown(page, "Locked for the life of this subscription").waitFor();
  await review(page, "badge-review");
  await sign(page);
  const [signed] = await customer.all("/subscriptions");
  assert.deepEqual([signed.state, signed.monthlyCents], ["signed", car.driverMonthlyCents]);
});

test("an outage warns, then pauses the link, and a good check brings it back", async (t) => {
  const customer = await server.linked();
  await server.setPartnerOutage(true);
  await server.advance({ days: 2 });
  const page = await open(t, "/offers", { customer });
  await shown(page, "Your driver prices still apply.").waitFor();
  await review(page, "offers-unreachable");

  await server.advance({ days: 6 });
  await offers.returnToForeground(page);
  await shown(page, "Ride Partner could not confirm the account for 7 days.").waitFor();
  await review(page, "offers-lapsed");

  await server.setPartnerOutage(false);
  await button(page, "Check now").click();
  await offers.badge(page).waitFor();
});

test("a subscriber learns before linking that their contract keeps its price", async (t) => {
  const { customer } = await server.reach("paid", {
    customer: await server.approved({ marketId: "denver" }),
  });
  const page = await open(t, "/offers", { customer });
  await button(page, "Link with Ride Partner").waitFor();
  await shown(page, "keeps its standard price").waitFor();
});
