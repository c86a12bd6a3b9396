import assert from "node:assert/strict";
import { test } from "node:test";
import { overdueOf, subscriptionsInView, upfrontStatusOf } from "./standing.js";

test("the upfront fee's status follows all its payments, not only the last", () => {
  const cases = [
    ["due", "signed", ["cancelled", "refunded", "failed", "open"]],
    ["checking", "signed", ["failed", "checking"]],
    ["paid", "active", ["succeeded", "refunded"], "paid"],
    ["owed", "paid", ["reversed", "failed"], "owed"],
    ["processing", "paid", ["reversed", "processing"], "owed"],
    ["waived", "active", ["reversed"], "waived"],
    ["refunded", "active", ["refunded"]],
    ["none", "cancelled", ["reversed"], "void"],
    ["checking", "cancelled", ["checking"]],
    ["refund_failed", "cancelled", ["refunded", "refund_failed"]],
  ];
  for (const [expected, ...facts] of cases) assert.equal(upfrontStatusOf(...facts), expected);
});

test("an ending that the customer did not ask for is news for a week", () => {
  const endedOn = (day, cancelReason) => {
    const cancelled = { state: "cancelled", cancelReason, cancelledAt: "2027-03-01" };
    return Boolean(subscriptionsInView([cancelled], new Date(day)).ended);
  };
  assert.equal(endedOn("2027-03-07", "expired"), true);
  assert.equal(endedOn("2027-03-08", "expired"), false);
  assert.equal(endedOn("2027-03-01", "user"), false);
});

test("an overdue car's extra days cost what their months do", () => {
  const car = {
    state: "returning",
    startDate: "2027-01-31",
    returnDate: "2027-02-27",
    monthlyCents: 500_00,
  };
  assert.equal(overdueOf(car, "2027-02-27"), null);
  assert.deepEqual(overdueOf(car, "2027-03-04"), { days: 5, cents: 17_86 + 64_52 });
});
