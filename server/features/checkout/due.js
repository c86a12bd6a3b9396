import { expireHold } from "./holds.js";

export const checkoutJobs = [{ table: "subscriptions", column: "holdDueAt", run: expireHold }];
