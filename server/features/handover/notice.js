import { remainingBills } from "../../../rules/billing.js";
import { addDays, formatDay } from "../../../rules/days.js";
import { earliestReturnDate, latestReturnDate, NOTICE_DAYS } from "../../../rules/notice.js";
import { overdueOf } from "../../../rules/standing.js";
import { midnightIn } from "../../clock.js";
import { conflict, invalid, unprocessable } from "../../errors.js";
import { cancelServiceFrom, closeAppointments } from "../appointments/appointments.js";
import { billingSchedule } from "../billing/bills.js";
import { noticeCancelDeadline } from "../overview/present.js";
import {
  moveTo,
  requireState,
  todayFor,
  withOwnSubscription,
} from "../subscriptions/subscriptions.js";

/** The columns that follow from a return date, or from having none. */
export const returnSchedule = (subscription, returnDate) => ({
  returnDate,
  overdueAt: returnDate && midnightIn(subscription.timeZone, addDays(returnDate, 1)),
  ...billingSchedule({ ...subscription, returnDate }),
});

export function requireWithinAYear(ctx, subscription, returnDate) {
  const latest = latestReturnDate(todayFor(ctx, subscription));
  if (returnDate > latest) throw invalid("returnDate", `Choose a date up to ${formatDay(latest)}.`);
}

function requireEnoughNotice(ctx, subscription, returnDate) {
  requireState(subscription, ["active"], "give return notice");
  const earliest = earliestReturnDate(todayFor(ctx, subscription));
  if (returnDate < earliest) {
    throw unprocessable(
      "notice_too_short",
      `We need ${NOTICE_DAYS} days' notice. The earliest return date is ${formatDay(earliest)}.`,
    );
  }
  requireWithinAYear(ctx, subscription, returnDate);
}

export function quoteReturn(ctx, subscription, returnDate) {
  const alreadySet = subscription.startDate && returnDate === subscription.returnDate;
  if (!alreadySet) requireEnoughNotice(ctx, subscription, returnDate);
  // An overdue car is quoted as if it came back today.
  const today = todayFor(ctx, subscription);
  const billedTo = overdueOf(subscription, today) ? today : returnDate;
  return { returnDate, bills: remainingBills({ ...subscription, returnDate: billedTo }) };
}

export const giveNotice = (ctx, userId, id, returnDate) =>
  withOwnSubscription(ctx, userId, id, async (trx, subscription, user) => {
    requireEnoughNotice(ctx, subscription, returnDate);
    await cancelServiceFrom(
      ctx,
      trx,
      user,
      subscription,
      midnightIn(subscription.timeZone, returnDate),
    );
    return moveTo(ctx, trx, subscription, "returning", {
      noticeGivenAt: ctx.clock.now(),
      ...returnSchedule(subscription, returnDate),
    });
  });

export const cancelNotice = (ctx, userId, id) =>
  withOwnSubscription(ctx, userId, id, async (trx, subscription) => {
    requireState(subscription, ["returning"], "cancel return notice");
    if (ctx.clock.now() >= noticeCancelDeadline(subscription)) {
      throw conflict(
        "too_late",
        "It is too close to the return date to cancel. Please chat with us.",
      );
    }
    await closeAppointments(trx, subscription, ["return"], "cancelled");
    return moveTo(ctx, trx, subscription, "active", {
      noticeGivenAt: null,
      ...returnSchedule(subscription, null),
    });
  });
