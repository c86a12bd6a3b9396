import { isDay } from "../../rules/days";

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

/** "04/17/1990", as a license prints it. */
export const toTypedDay = (day) => `${day.slice(5, 7)}/${day.slice(8)}/${day.slice(0, 4)}`;

/** `[month, date, year]` as typed. */
function partsOf(text) {
  const numbers = text.match(/\d+/g) ?? [];
  const monthName = MONTHS.findIndex((name) => text.toLowerCase().includes(name));
  if (monthName >= 0) return [monthName + 1, ...numbers];
  // A phone's number pad has no slash, so the digits may come in one run.
  const run = /^(\d\d)(\d\d)(\d{4})$/.exec(numbers.join(""))?.slice(1) ?? [];
  const parts = numbers.length === 3 ? numbers : run;
  return parts[0]?.length === 4 ? [parts[1], parts[2], parts[0]] : parts;
}

/**
 * The day meant by "4/17/1990", "04171990", "1990-04-17" or "April 17, 1990", or null.
 * The year needs four digits: on a license, "30" could be a birth or an expiry.
 */
export function parseTypedDay(text) {
  const [month, date, year] = partsOf(text).map((part) => String(part).padStart(2, "0"));
  const day = `${year}-${month}-${date}`;
  return isDay(day) ? day : null;
}
