// What each answer from the provider makes of a payment's row.
import { DAY, later } from "../../clock.js";
import { nextCheck } from "./provider.js";

// A payment never goes down the ranks. Once money has moved, disputes and refunds move it both ways.
const MONEY_MOVED = 4;
const PROVIDER_STATUSES = {
  new: { rank: 0, status: "pending" },
  open: { rank: 1, status: "pending" },
  processing: { rank: 2, status: "pending" },
  failed: { rank: 3, status: "failed", message: "The payment did not go through." },
  cancelled: { rank: 3, status: "failed", message: "Cancelled before it was paid." },
  succeeded: { rank: MONEY_MOVED, status: "succeeded" },
  refund_pending: { rank: MONEY_MOVED, status: "succeeded", goesBack: true },
  refund_failed: { rank: MONEY_MOVED, status: "succeeded", goesBack: true },
  refunded: { rank: MONEY_MOVED, status: "refunded", goesBack: true },
  reversed: { rank: MONEY_MOVED, status: "failed", message: "The bank reversed this payment." },
};

const NEEDS_CUSTOMER = "Your bank wants you to confirm this payment. Choose Pay another way.";

// A day more than each should take. Banks take up to six days to move money.
const FLAG_AFTER_MS = { answer: DAY, debit: 7 * DAY, refundAnswer: DAY, refund: 7 * DAY };

// A bank can take a payment back for about this long. One last look catches a missed webhook.
const REVERSAL_WINDOW_MS = 60 * DAY;

/** A charge that the bank would not take unattended, which `syncPayment` has cancelled. */
export const neededCustomer = ({ inSheet, providerStatus }) =>
  !inSheet && providerStatus === "cancelled";

/** The columns that the provider's answer changes, or undefined if it is no news. */
export function changesFor(payment, intent) {
  const next = PROVIDER_STATUSES[intent.status];
  const { rank } = PROVIDER_STATUSES[payment.providerStatus];
  const isNews = next.rank === MONEY_MOVED || next.rank > rank;
  if (!isNews || intent.status === payment.providerStatus) return undefined;
  const message = neededCustomer({ ...payment, providerStatus: intent.status })
    ? NEEDS_CUSTOMER
    : next.message && (intent.failureMessage ?? next.message);
  return {
    providerRef: intent.ref ?? null,
    providerStatus: intent.status,
    status: next.status,
    amountCents: intent.amountCents ?? payment.amountCents,
    failureMessage: message ?? null,
    methodLabel: intent.method?.label ?? payment.methodLabel,
    refundDue: payment.refundDue || Boolean(next.goesBack),
    revision: payment.revision + 1,
  };
}

/** What a payment waits for, or undefined once it has reached an end. */
export function waitOf({ status, providerStatus, refundDue }) {
  if (providerStatus === "processing") return "debit";
  if (status === "pending") return "answer";
  if (providerStatus === "refund_pending") return "refund";
  return providerStatus === "succeeded" && refundDue ? "refundAnswer" : undefined;
}

/** The columns that say when to ask again, and whether the wait has gone on too long. */
export function watchFor(ctx, before, after) {
  const now = ctx.clock.now();
  const wait = waitOf(after);
  if (!wait) {
    const windowEnd = later(after.createdAt, REVERSAL_WINDOW_MS);
    const lastLook = after.status === "succeeded" && windowEnd > now ? windowEnd : null;
    const checkAt = after.unanswered ? nextCheck(ctx, after.createdAt) : lastLook;
    return { waitingSince: null, flagged: false, checkAt };
  }
  const waitingSince = (wait === waitOf(before) && before.waitingSince) || now;
  const flagAt = later(waitingSince, FLAG_AFTER_MS[wait]);
  const flagged = flagAt <= now;
  const next = nextCheck(ctx, waitingSince);
  return { waitingSince, flagged, checkAt: !flagged && flagAt < next ? flagAt : next };
}
