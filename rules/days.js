// Calendar days are "YYYY-MM-DD" strings, which compare in order. They have no time zone, so the
// arithmetic runs in UTC, where every day is equally long.
export const DAY_MS = 86_400_000;

const toDay = (time) => new Date(time).toISOString().slice(0, 10);

export function isDay(text) {
  return (
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    toDay(Date.parse(text)) === text
  );
}

export const addDays = (day, count) => toDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Clamps to short months: 31 January plus one month is the last day of February. */
export function addMonths(day, count) {
  const [year, month, date] = day.split("-").map(Number);
  const lastOfMonth = Date.UTC(year, month + count, 0);
  return toDay(Math.min(Date.UTC(year, month - 1 + count, date), lastOfMonth));
}

const DAY_FORMAT = new Intl.DateTimeFormat("en-US", {
  year: "numeric",
  month: "short",
  day: "numeric",
  timeZone: "UTC",
});

/** "Mar 4, 2027". */
export const formatDay = (day) => DAY_FORMAT.format(Date.parse(day));
