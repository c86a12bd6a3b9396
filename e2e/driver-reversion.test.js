import assert from "node:assert/strict";
import { test } from "node:test";
import { formatMoney } from "../rules/money.js";
import { NARROW, PHONE, startWebsite, WIDE } from "./support/browser.js";
import * as offers from "./support/offers.js";
import { button, shown, tab } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const cars = await offers.offeredCars(server);
const unlocked = cars.find((car) => car.monthlyCents > 500_00 && car.driverMonthlyCents <= 500_00);

const DRIVER_PRICE = /"(driverMonthlyCents|restartMonthlyCents|savingCents)":\d/;
// The app asks every 15 seconds, on top of what a busy machine takes.
const AFTER_POLL = { timeout: 60_000 };
const ENDED = "Your driver link has ended";

const revoke = ({ partner }, notify) =>
  server.setPartnerAccount(partner.email, { status: "revoked", notify });

const cacheHoldsDriverPrice = (page, wanted) =>
  page.waitForFunction(
    ([pattern, wanted]) => new RegExp(pattern).test(localStorage.cache) === wanted,
    [DRIVER_PRICE.source, wanted],
  );

// Covered screens count too.
const assertNoDriverPrice = async (page) =>
  assert.equal(await page.locator('[aria-label^="driver price"]').count(), 0);

test("an idle app notices a revocation by itself, and keeps no driver price", async (t) => {
  const customer = await server.linked();
  await customer.put(`/saved-vehicles/${cars[0].id}`);
  const page = await open(t, "/offers", { customer });
  await offers.badge(page).waitFor();
  await tab(page, "Browse").click();
  await button(page, "Saved cars").click();
  await offers.driverPrice(page, cars[0]).waitFor();
  await cacheHoldsDriverPrice(page, true);

  await revoke(customer);
  await shown(page, "Ride Partner withdrew our access to the account.").waitFor(AFTER_POLL);
  await offers.standardPrice(page, cars[0]).waitFor();
  await assertNoDriverPrice(page);
  await cacheHoldsDriverPrice(page, false);

  await button(page, "Back").click();
  await shown(page, ENDED).waitFor();
  await review(page, "browse-revoked");
  await button(page, "Link again").click();
  await shown(page, /^Revoked$/).waitFor();
  for (const viewport of [PHONE, NARROW, WIDE]) await review(page, "offers-revoked", viewport);

  await page.route("**/api/**", (route) => route.abort());
  await page.goto(`/cars/${cars[0].id}`);
  await shown(page, /You're offline\. Last updated/).waitFor();
  await offers.standardPrice(page, cars[0]).waitFor();
  await assertNoDriverPrice(page);

  await button(page, "Dismiss").click();
  await page.goto("/cars?market=chicago");
  await page.getByRole("button", { name: /Drive for a living/ }).waitFor();
});

test("slow answers from before an unlink bring no driver price back", async (t) => {
  const customer = await server.linked();
  const page = await open(t, "/offers", { customer });
  await offers.badge(page).waitFor();

  // Each of these is answered by the server at once, and reaches the app only after the unlink.
  const delayed = [];
  const delay = (pattern) =>
    new Promise((answered) => {
      const hold = async (route) => {
        const response = await route.fetch();
        delayed.push(() => route.fulfill({ response }));
        answered();
      };
      page.route(pattern, hold, { times: 1 });
    });
  const answered = [delay("**/api/vehicles?*"), delay("**/api/me")];
  await tab(page, "Browse").click();
  await offers.returnToForeground(page);
  await Promise.all(answered);
  await tab(page, "Offers").click();
  await offers.unlink(page);

  const arrived = page.waitForEvent("requestfinished", (r) => r.url().endsWith("/api/me"));
  await Promise.all([arrived, ...delayed.map((deliver) => deliver())]);
  await tab(page, "Browse").click();
  await offers.standardPrice(page, cars[0]).waitFor();
  await page.getByRole("button", { name: /Drive for a living/ }).waitFor();
  await assertNoDriverPrice(page);
  await cacheHoldsDriverPrice(page, false);
});

test("unlinking clears a hold's restart price and other tabs, with no call after it", async (t) => {
  const { customer } = await server.reach("draft", { vehicle: cars[1] });
  await server.linked(customer);
  const page = await open(t, "/offers", { customer });
  await page.getByRole("button", { name: /^Restart at/ }).waitFor();
  const other = await page.context().newPage();
  await other.goto(`/cars/${cars[0].id}`);
  await offers.driverPrice(other, cars[0]).waitFor();
  await cacheHoldsDriverPrice(page, true);

  await button(page, "Unlink").click();
  await button(page, "Unlink my account").waitFor();
  await page.route("**/api/**", (route) =>
    route.request().method() === "DELETE" ? route.continue() : route.abort(),
  );
  await button(page, "Unlink my account").click();
  await shown(page, /^Unlinked$/).waitFor();
  await offers.standardPrice(other, cars[0]).waitFor();
  await cacheHoldsDriverPrice(page, false);
});

test("a silent revocation is found at Start, which shows both prices and holds nothing", async (t) => {
  const car = cars[2];
  const customer = await server.linked();
  const page = await open(t, `/cars/${car.id}`, { customer });
  await offers.driverPrice(page, car).waitFor();
  await revoke(customer, false);
  await button(page, "Start").click();

  await page.getByRole("dialog").getByText(formatMoney(car.driverMonthlyCents)).first().waitFor();
  assert.deepEqual(await customer.all("/subscriptions"), []);
  await review(page, "price-changed-revoked");
  await button(page, `Start at ${formatMoney(car.monthlyCents)}/mo`).click();
  await page.waitForURL(/checkout/);
  const [draft] = await customer.all("/subscriptions");
  assert.deepEqual([draft.priceBasis, draft.monthlyCents], ["standard", car.monthlyCents]);
});

test("when the standard price is over the limit, Start says so", async (t) => {
  const customer = await server.linked();
  const page = await open(t, `/cars/${unlocked.id}`, { customer });
  await offers.driverPrice(page, unlocked).waitFor();
  await revoke(customer, false);
  await button(page, "Start").click();
  await page
    .getByRole("dialog")
    .getByText(/over your.* limit/)
    .waitFor();
  await review(page, "price-changed-over-limit");
  await page.keyboard.press("Escape");
  await shown(page, ENDED).waitFor();
  await page.getByRole("button", { name: "Start", exact: true, disabled: true }).waitFor();
  await review(page, "car-revoked");
  assert.deepEqual(await customer.all("/subscriptions"), []);
});
