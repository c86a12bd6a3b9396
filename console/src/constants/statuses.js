import { LINK_PILLS as APP_LINK_PILLS } from "../../../app/components/driver-link/linkStatuses.js";
import { STATUSES as APP_STATUSES } from "../../../app/constants/statuses.js";

const pill = (tone, label) => ({ tone, label });

export const STATUSES = {
  ...APP_STATUSES,
  available: pill("live", "Available"),
  held: pill("waiting", "Held"),
  subscribed: pill("planned", "Subscribed"),
  in_service: pill("finished", "In service"),
  retired: pill("finished", "Retired"),
  ended: pill("finished", "Ended"),
  live: pill("live", "Live"),
  open: pill("finished", "Not paid yet"),
  unanswered: pill("waiting", "Unanswered"),
  answered: pill("finished", "Answered"),
  today: pill("accepted", "Today"),
  overdue: pill("failed", "Overdue"),
  unpaid: pill("failed", "Unpaid"),
  slow_debit: pill("failed", "Slow debit"),
  unsettled: pill("failed", "Unsettled"),
  unrecorded: pill("failed", "Unrecorded"),
  new: pill("live", "New"),
  changed: pill("accepted", "Changed"),
  unchanged: pill("finished", "Unchanged"),
  ineligible: pill("waiting", "Ineligible"),
  revoked: APP_LINK_PILLS.revoked,
};

/** What a subscription's pill says: its state, or the mark on it that tells more. */
export function statusOf({ state, readyAt, endReason }) {
  if (endReason) return "ended";
  return state === "scheduled" && readyAt ? "ready" : state;
}

export const LINK_PILLS = { none: pill("finished", "Not linked"), ...APP_LINK_PILLS };

export const FLAG_CAUSES = {
  unpaid: "A monthly charge failed three times.",
  reversed: "A payment was reversed after it succeeded, and is owed again.",
  slow_debit: "A bank debit has been processing for over seven days.",
  unsettled: "A payment or refund should have settled over a day ago. Look it up at the provider.",
  refund_failed:
    "A refund failed, and the customer is still owed it. Refund it again, or pay it another way and clear the flag.",
  unrecorded:
    "The provider had a payment or refund that our records lacked, as after a restore. It is now listed. Check that the subscription is up to date.",
  overdue: "The car was not back by its return date.",
};

/** Options for a select, from a table whose entries have a `label`. */
export const optionsFrom = (table, values = Object.keys(table)) =>
  values.map((value) => ({ value, label: table[value].label }));
