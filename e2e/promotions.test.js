import assert from "node:assert/strict";
import { test } from "node:test";
import { formatMoney } from "../rules/money.js";
import { vehicleName } from "../rules/vehicle.js";
import { NARROW, PHONE, startWebsite, WIDE } from "./support/browser.js";
import { button, shown, tab } from "./support/locators.js";
import * as offers from "./support/offers.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const PROMISED = { timeout: 30_000 };
const terms = {
  name: "Spring hybrids",
  marketId: "denver",
  fuel: "hybrid",
  amountOffCents: 120_00,
};

test("open screens follow a promotion from its start to its end, and a hold keeps it", async (t) => {
  const customer = await server.linked();
  const guest = await open(t, "/cars?market=denver");
  const page = await open(t, "/cars?market=denver&fuel=hybrid", { customer });
  await shown(guest, "Drivers save up to $90 a month in Denver").waitFor();
  await offers.badge(page).waitFor();

  const { id } = await server.staff.post("/staff/promotions", { ...terms, endsOn: "2090-03-31" });
  await Promise.all([
    shown(guest, "Drivers save up to $120 a month in Denver").waitFor(PROMISED),
    shown(page, "Start by Mar 31 to keep this price").waitFor(PROMISED),
  ]);
  await review(guest, "promotion-guest");
  await review(page, "promotion-browse");
  await tab(page, "Offers").click();
  await shown(page, "Driver prices in Denver").waitFor();
  await shown(page, terms.name).waitFor();
  for (const viewport of [WIDE, NARROW, PHONE]) await review(page, "promotion-offers", viewport);

  const [car, other] = await customer.all("/vehicles?marketId=denver&fuel=hybrid");
  await page
    .getByRole("link", { name: vehicleName(car) })
    .first()
    .click();
  await shown(page, /^Its last day is Mar 31, 2090/).waitFor();
  await review(page, "promotion-car");
  await button(page, "Start").click();
  await shown(page, /even if the promotion or your driver link ends/).waitFor();
  await review(page, "promotion-review");

  const second = await open(t, `/cars/${other.id}`, { customer });
  await offers.driverPrice(second, other).waitFor();
  await server.staff.post(`/staff/promotions/${id}/end`);
  await shown(second, terms.name).waitFor({ state: "hidden", ...PROMISED });
  await page.reload();
  await shown(page, terms.name).waitFor();
  await shown(page, formatMoney(car.shownMonthlyCents)).waitFor();
});

test("a restart after a silent revocation keeps the signed hold", async (t) => {
  const [vehicle] = await offers.offeredCars(server);
  const { customer, subscription } = await server.reach("signed", { vehicle });
  const { partner } = await server.linked(customer);
  await server.setPartnerAccount(partner.email, { status: "revoked", notify: false });
  const page = await open(t, "/offers", { customer });
  await button(page, `Restart at ${formatMoney(vehicle.driverMonthlyCents)}/mo`).click();
  await button(page, "Restart and sign").click();
  await shown(page, /^Your driver link has ended, so/).waitFor();
  await review(page, "restart-kept");
  const held = await customer.all("/subscriptions");
  assert.deepEqual(
    held.map(({ id, state }) => [id, state]),
    [[subscription.id, "signed"]],
  );
});
