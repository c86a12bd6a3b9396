// The two ways in which a car stops being its driver's: it comes back, or staff end its subscription.
import { formatDay } from "../../../rules/days.js";
import { DRIVING_STATES } from "../../../rules/subscription-states.js";
import { formatMiles, vehicleName } from "../../../rules/vehicle.js";
import { findRow, updateRow } from "../../db/rows.js";
import { invalid } from "../../errors.js";
import { closeAppointments } from "../appointments/appointments.js";
import { bookedAppointments } from "../appointments/slots.js";
import { notify } from "../notifications/notify.js";
import {
  moveTo,
  requireState,
  todayFor,
  withoutFlag,
  withStaffAction,
} from "../subscriptions/subscriptions.js";
import { returnSchedule } from "./notice.js";

function requireDayOfUse(ctx, subscription, field, day) {
  if (day > todayFor(ctx, subscription) || day < subscription.startDate) {
    throw invalid(field, `Choose a day from ${formatDay(subscription.startDate)} to today.`);
  }
}

async function finish(ctx, trx, subscription, billedTo, changes) {
  await closeAppointments(trx, subscription, ["return", "maintenance"], "cancelled");
  return moveTo(ctx, trx, subscription, "returned", {
    ...returnSchedule(subscription, billedTo),
    overdueAt: null,
    flags: withoutFlag("overdue"),
    ...changes,
  });
}

const lastBillNews = ({ nextChargeDate }) =>
  nextChargeDate ? "You can see your last bill in Payments." : "There are no more days to bill.";

/** The lot that the agent names, or else the one that the customer booked, if any. */
async function lotOfReturn(trx, subscription, lotId) {
  if (!lotId) {
    const booking = await bookedAppointments(trx)
      .select("lotId")
      .where("subscriptionId", "=", subscription.id)
      .where("kind", "=", "return")
      .executeTakeFirst();
    lotId = booking?.lotId;
  }
  if (!lotId) return {};
  const lot = await findRow(trx, "lots", lotId);
  if (!lot || lot.retired) throw invalid("lotId", "Choose a lot that is in use.");
  return { lotId, marketId: lot.marketId };
}

export const confirmReturn = (ctx, staff, id, details) =>
  withStaffAction(ctx, staff, id, "returned", details, async (trx, subscription, user) => {
    requireState(subscription, ["returning"], "confirm the return");
    const { returnedOn = todayFor(ctx, subscription), odometer = subscription.odometer } = details;
    requireDayOfUse(ctx, subscription, "returnedOn", returnedOn);
    if (odometer < subscription.odometer) {
      throw invalid(
        "odometer",
        `The odometer read ${formatMiles(subscription.odometer)} at handover. If that was wrong, correct it first.`,
      );
    }
    const place = await lotOfReturn(trx, subscription, details.lotId);
    await closeAppointments(trx, subscription, ["return"], "done");
    // A car back early is billed to the return date, and a late one for its extra days.
    const billedTo = returnedOn > subscription.returnDate ? returnedOn : subscription.returnDate;
    const returned = await finish(ctx, trx, subscription, billedTo, { returnedOn, odometer });
    await updateRow(trx, "vehicles", subscription.vehicleId, { mileage: odometer, ...place });
    await notify(ctx, trx, user, {
      kind: "car_returned",
      title: `We have the ${vehicleName(subscription.vehicle)} back`,
      body: `Thank you. ${lastBillNews(returned)}`,
    });
  });

/** For a stolen, wrecked or recovered car. It needs no notice, and is billed up to `endedOn`. */
export const endSubscription = (ctx, staff, id, details) =>
  withStaffAction(ctx, staff, id, "ended", details, async (trx, subscription, user) => {
    requireState(subscription, DRIVING_STATES, "end it");
    const { endedOn = todayFor(ctx, subscription) } = details;
    requireDayOfUse(ctx, subscription, "endedOn", endedOn);
    if (subscription.billedUntil && endedOn < subscription.billedUntil) {
      throw invalid(
        "endedOn",
        `The days before ${formatDay(subscription.billedUntil)} are already billed. Choose that day or a later one, then refund or waive what should not be paid.`,
      );
    }
    const endReason = details.reason.trim();
    const ended = await finish(ctx, trx, subscription, endedOn, { returnedOn: endedOn, endReason });
    await notify(ctx, trx, user, {
      kind: "subscription_ended",
      title: `Your ${vehicleName(subscription.vehicle)} subscription has ended`,
      body: `Support ended it on ${formatDay(endedOn)}. ${lastBillNews(ended)} Reason: ${endReason}`,
    });
  });
