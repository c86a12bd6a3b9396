// These share the server's clock, which only moves forward, so their order matters.
import assert from "node:assert/strict";
import { test } from "node:test";
import { formatExactMoney } from "../rules/money.js";
import { METHODS } from "../server/testing/journeys.js";
import { startWebsite } from "./support/browser.js";
import { fillSheet } from "./support/checkout.js";
import { button, seen, tile } from "./support/locators.js";
import { review } from "./support/review.js";

// It is 11 PM on 1 March in Chicago, and already the 2nd in UTC and on the device.
const { server, open } = await startWebsite({ DEMO_NOW: "2027-03-02T05:00:00Z" });

const day = (page, name) => page.getByRole("radio", { name, exact: true });

test("Acceptance check 9: active on day 1, the earliest selectable return is day 6", async (t) => {
  const { customer, subscription } = await server.reach("active");
  assert.equal(subscription.startDate, "2027-03-01");
  const page = await open(t, "/my-car", { customer, timezoneId: "Europe/Berlin" });
  await tile(page, "Return Car").click();
  await seen(page, "Earliest return: Mar 6, 2027");
  const selectable = page.getByRole("radio", { disabled: false });
  assert.equal(await selectable.first().getAttribute("aria-label"), "Mar 6, 2027");
  assert.ok(await day(page, "Mar 5, 2027").isDisabled());
  assert.ok(await button(page, "Previous month").isDisabled());
  await seen(page, "5 of 31 days: Mar 1 to Mar 5, 2027");
  await review(page, "return");
});

test("notice shows the last bill first, takes a drop-off, and can be cancelled", async (t) => {
  const { customer, subscription } = await server.reach("active");
  const reread = () => customer.get(`/subscriptions/${subscription.id}`);
  const page = await open(t, "/return", { customer });
  await button(page, "Next month").click();
  await day(page, "Apr 11, 2027").click();
  await seen(page, "Last bill, May 1, 2027");
  await seen(page, formatExactMoney(Math.round((subscription.monthlyCents * 10) / 30)));
  await button(page, "Give notice").click();
  await review(page, "return-confirm");
  await button(page, "Confirm return").click();

  await tile(page, "Book a drop-off time").click();
  await button(page, "Book drop-off").click();
  await button(page, "Done").click();
  await button(page, "Change drop-off").waitFor();
  await seen(page, /until Sat, Apr 10, 12:00\sAM CDT/);
  const { state, returnDate, appointments } = await reread();
  assert.deepEqual(
    [state, returnDate, appointments[0].kind],
    ["returning", "2027-04-11", "return"],
  );
  await review(page, "return-given");

  await button(page, "Cancel notice").click();
  await button(page, "Keep the car").click();
  await button(page, "Give notice").waitFor();
  assert.equal((await reread()).state, "active");
});

test("a returned car keeps its contract, and Pay now settles its last bill", async (t) => {
  const { customer, subscription } = await server.reach("returning");
  await server.advance({ days: 4 });
  const page = await open(t, "/return", { customer });
  await seen(page, "too late to cancel");
  assert.equal(await button(page, "Cancel notice").count(), 0);
  await page.goto("/my-car");
  await seen(page, "Due back Mar 6, 2027");
  await review(page, "my-car-returning");

  await server.staff.post(`/staff/subscriptions/${subscription.id}/return`);
  await button(page, "Find your next car").waitFor();
  await seen(page, "Last bill");
  await review(page, "my-car-returned");
  await tile(page, "Payments").click();
  await tile(page, `${subscription.vehicle.year} .*signed Mar 1, 2027`).waitFor();
  await button(page, "Pay now").click();
  await seen(page, "You're all paid up");
  await seen(page, "For Mar 1 to Mar 5, 2027");
  assert.equal((await customer.get("/billing")).balanceDueCents, 0);
});

test("a failed charge is shown, and a new method pays it", async (t) => {
  const { customer } = await server.reach("active", { method: METHODS.failsMonthly });
  await server.advance({ days: 31 });
  const page = await open(t, "/my-car", { customer });
  await tile(page, ".* is unpaid").waitFor();
  await review(page, "my-car-unpaid");
  await tile(page, ".* is unpaid").click();
  await button(page, "Pay now").click();
  await seen(page, "That payment didn't go through");
  await review(page, "payments-owed");

  await button(page, "Change method").click();
  await fillSheet(page, METHODS.declined);
  await seen(page, "Your method is unchanged");
  await button(page, "Change method").click();
  await fillSheet(page, METHODS.good);
  await seen(page, "Your new method is saved");
  await button(page, "Pay now").waitFor({ state: "detached" });
  await seen(page, "Visa ending in 4242");
  assert.equal((await customer.get("/billing")).balanceDueCents, 0);
  await review(page, "payments-paid");
});
