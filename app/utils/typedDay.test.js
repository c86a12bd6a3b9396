import { parseTypedDay, toTypedDay } from "./typedDay";

test.each([
  "04/07/1990",
  "4/7/1990",
  " 4-7-1990 ",
  "4.7.1990",
  "04071990",
  "0407/1990",
  "1990-04-07",
  "April 7th, 1990",
  "7 apr 1990",
])("reads %s", (text) => expect(parseTypedDay(text)).toBe("1990-04-07"));

test.each(["", "soon", "17/04/1990", "02/30/1990", "4/7/90", "4/1990", "471990", "April 1990"])(
  "does not guess at %j",
  (text) => expect(parseTypedDay(text)).toBeNull(),
);

test("writes a day as a license prints it", () => {
  expect(toTypedDay("1990-04-07")).toBe("04/07/1990");
});
