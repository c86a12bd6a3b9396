import { hasFilters, parseDollars, readFilters, toQuery } from "./browseFilters";

const APPROVED = { approvalStatus: "approved", approvedMonthlyLimitCents: 500_00 };

test.each([
  ["450", 450_00],
  [" $1,200.5 ", 1200_50],
  ["0", 0],
  ["19.99", 19_99],
  ["4,50", undefined],
  ["-5", undefined],
  ["1e3", undefined],
  ["999999999", undefined],
  [["1", "2"], undefined],
])("parseDollars(%j) is %j", (text, cents) => {
  expect(parseDollars(text)).toBe(cents);
});

test("a mangled or borrowed link filters nothing for a guest", () => {
  const params = { body: "tank", min: "abc", offers: "1", within: "1", sort: "best" };
  expect(hasFilters(readFilters(params, undefined))).toBe(false);
});

test("the lower of the typed maximum and the limit applies", () => {
  const maxFor = (max) => toQuery("chicago", readFilters({ max, within: "1" }, APPROVED)).maxCents;
  expect([maxFor("400"), maxFor("700"), maxFor(undefined)]).toEqual([400_00, 500_00, 500_00]);
});
