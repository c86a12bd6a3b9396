import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { outsideCases, WITH_OUTSIDE_CASES } from "../server/testing/outside-cases.js";
import { chargeDate, nextBill, prorate, remainingBills } from "./billing.js";
import { addDays, daysBetween, isDay } from "./days.js";

test("charge days clamp to short months without drifting", () => {
  const days = [1, 2, 3, 13].map((months) => chargeDate("2027-01-31", months));
  assert.deepEqual(days, ["2027-02-28", "2027-03-31", "2027-04-30", "2028-02-29"]);
});

test("the handover day is billed and the return day is not", () => {
  const bills = remainingBills({
    startDate: "2027-01-31",
    returnDate: "2027-03-04",
    monthlyCents: 500_00,
  });
  assert.deepEqual(
    bills.map(({ dueDate, daysUsed, amountCents }) => [dueDate, daysUsed, amountCents]),
    [
      ["2027-02-28", 28, 500_00],
      ["2027-03-31", 4, 64_52],
    ],
  );
});

test("no days, no charge", () => {
  const subscription = { startDate: "2027-01-10", billedUntil: "2027-02-10", monthlyCents: 500_00 };
  assert.equal(nextBill({ ...subscription, returnDate: "2027-02-10" }), null);
});

test("half a cent rounds up", () => assert.equal(prorate(1001, 14, 28), 501));

test("only real days are days", () => {
  assert.deepEqual(["2028-02-29", "2027-02-29", "2027-13-01", "0000-01-01", "1/2/27"].map(isDay), [
    true,
    false,
    false,
    false,
    false,
  ]);
});

test("a return date that moves later bills the same cents as if it had been set at once", () => {
  const days = fc.integer({ min: 1, max: 400 });
  const property = fc.property(
    fc.nat(1500),
    days,
    days,
    fc.integer({ min: 1, max: 2000_00 }),
    (offset, first, extra, monthlyCents) => {
      const startDate = addDays("2027-01-01", offset);
      const early = addDays(startDate, first);
      const returnDate = addDays(early, extra);
      const inTwoGoes = [
        ...remainingBills({ startDate, monthlyCents, returnDate: early }),
        ...remainingBills({ startDate, monthlyCents, returnDate, billedUntil: early }),
      ];
      const total = (bills, field) => bills.reduce((sum, bill) => sum + bill[field], 0);
      assert.equal(total(inTwoGoes, "daysUsed"), daysBetween(startDate, returnDate));
      assert.equal(
        total(inTwoGoes, "amountCents"),
        total(remainingBills({ startDate, monthlyCents, returnDate }), "amountCents"),
      );
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test("outside billing cases", WITH_OUTSIDE_CASES, () => {
  for (const expected of outsideCases("billing.jsonl")) {
    const { id, startDate, chargeDates, monthlyCents } = expected;
    if (chargeDates) {
      assert.deepEqual(
        chargeDates.map((_, index) => chargeDate(startDate, index + 1)),
        chargeDates,
        id,
      );
      continue;
    }
    const bills = remainingBills(expected);
    const { daysUsed, daysInPeriod, amountCents, dueDate } = bills.pop();
    assert.deepEqual(
      bills.map((bill) => bill.amountCents),
      Array(expected.wholeMonths).fill(monthlyCents),
      id,
    );
    assert.deepEqual(
      [daysUsed, daysInPeriod, amountCents, dueDate],
      [expected.daysUsed, expected.daysInPeriod, expected.finalCents, expected.finalChargeDate],
      id,
    );
  }
});
