import { DateTime } from "luxon";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * `now` decides every rule, and the demo can move it. `wall` never moves: sessions use it, so
 * that moving the demo's clock signs nobody out.
 */
export const systemClock = { now: () => new Date(), wall: () => new Date() };

export const later = (instant, milliseconds) => new Date(instant.getTime() + milliseconds);

export const inZone = (instant, zone) => DateTime.fromJSDate(instant, { zone, locale: "en-US" });

export const dayIn = (zone, instant) => inZone(instant, zone).toISODate();

export const midnightIn = (zone, day) => DateTime.fromISO(day, { zone }).toJSDate();
