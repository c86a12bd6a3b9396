import { addDays } from "./days.js";

export const NOTICE_DAYS = 5;
export const NOTICE_CANCEL_HOURS = 24;
const MAX_NOTICE_DAYS = 366;

export const earliestReturnDate = (today) => addDays(today, NOTICE_DAYS);

export const latestReturnDate = (today) => addDays(today, MAX_NOTICE_DAYS);
