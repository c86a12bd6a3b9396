import { daysBetween } from "./days.js";

const MILES_BETWEEN_DRIVERS = 500;
const MILES_A_DAY = 250;

/** Whether a reading is below a subscription's last one, or more than its car is likely to have run. */
export function isFarReading({ odometer, startDate, today }, reading) {
  const days = startDate ? daysBetween(startDate, today) : 0;
  return reading < odometer || reading - odometer > MILES_BETWEEN_DRIVERS + MILES_A_DAY * days;
}
