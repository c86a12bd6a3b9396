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
  processing: pill("waiting", "Processing"),
  unanswered: pill("waiting", "Unanswered"),
  answered: pill("finished", "Answered"),
  today: pill("accepted", "Today"),
  overdue: pill("failed", "Overdue"),
  unpaid: pill("failed", "Unpaid"),
  reversed: pill("failed", "Reversed"),
  slow_debit: pill("failed", "Slow debit"),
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
  slow_debit: "The upfront bank debit has been processing for over seven days.",
  overdue: "The car was not back by its return date.",
};

/** Options for a select, from a table whose entries have a `label`. */
export const optionsFrom = (table, values = Object.keys(table)) =>
  values.map((value) => ({ value, label: table[value].label }));
