const format = (instant, options) => new Date(instant).toLocaleString("en-US", options);

const WEEKDAY = { weekday: "short", month: "short", day: "numeric" };
const CLOCK = { hour: "numeric", minute: "2-digit", timeZoneName: "short" };

/** "Thu, Mar 4", for a calendar day. */
export const formatWeekday = (day) => format(day, { ...WEEKDAY, timeZone: "UTC" });

/** "March 2027", for a calendar day. */
export const formatMonth = (day) =>
  format(day, { month: "long", year: "numeric", timeZone: "UTC" });

/** "Mar 4, 2027": the day on which an instant falls in a market. */
export const formatDayOf = (instant, timeZone) =>
  format(instant, { dateStyle: "medium", timeZone });

/** "9:30 AM CST". */
export const formatClock = (instant, timeZone) => format(instant, { ...CLOCK, timeZone });

/** "Thu, Mar 4, 9:00 AM CST", for a time that the user has to keep. */
export const formatMeeting = (instant, timeZone) =>
  format(instant, { ...WEEKDAY, ...CLOCK, timeZone });
