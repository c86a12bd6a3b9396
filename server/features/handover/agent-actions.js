import { formatDay } from "../../../rules/days.js";
import { formatMiles, vehicleName } from "../../../rules/vehicle.js";
import { updateRow } from "../../db/rows.js";
import { invalid } from "../../errors.js";
import { closeAppointments } from "../appointments/appointments.js";
import { HANDOVER_KINDS } from "../appointments/slots.js";
import { requireFitForHandover } from "../approval/standing.js";
import { billingSchedule } from "../billing/bills.js";
import { notify } from "../notifications/notify.js";
import {
  amend,
  moveTo,
  requireState,
  todayFor,
  withoutFlag,
  withStaffAction,
} from "../subscriptions/subscriptions.js";
import { requireWithinAYear, returnSchedule } from "./notice.js";

const recordOdometer = (trx, subscription, mileage) =>
  updateRow(trx, "vehicles", subscription.vehicleId, { mileage });

export const markReady = (ctx, staff, id) =>
  withStaffAction(ctx, staff, id, "marked_ready", {}, async (trx, subscription, user) => {
    requireState(subscription, ["scheduled"], "mark the car ready");
    if (subscription.readyAt) return;
    await amend(trx, subscription, { readyAt: ctx.clock.now() });
    await notify(ctx, trx, user, {
      kind: "car_ready",
      title: `Your ${vehicleName(subscription.vehicle)} is ready`,
      body: "Bring your driver's license to the handover.",
    });
  });

export const confirmHandover = (ctx, staff, id, details) =>
  withStaffAction(ctx, staff, id, "handed_over", details, async (trx, subscription, user) => {
    requireState(subscription, ["scheduled"], "hand over the car");
    await requireFitForHandover(ctx, trx, user);
    const { odometer = subscription.odometer } = details;
    const startDate = todayFor(ctx, subscription);
    const schedule = billingSchedule({ ...subscription, startDate });
    await moveTo(ctx, trx, subscription, "active", { startDate, odometer, ...schedule });
    await recordOdometer(trx, subscription, odometer);
    await closeAppointments(trx, subscription, HANDOVER_KINDS, "done");
    await notify(ctx, trx, user, {
      kind: "car_active",
      title: `Enjoy your ${vehicleName(subscription.vehicle)}`,
      body: `Your first monthly payment is on ${formatDay(schedule.nextChargeDate)}.`,
    });
  });

export const confirmReturn = (ctx, staff, id, details) =>
  withStaffAction(ctx, staff, id, "returned", details, async (trx, subscription, user) => {
    requireState(subscription, ["returning"], "confirm the return");
    const today = todayFor(ctx, subscription);
    const { returnedOn = today, odometer = subscription.odometer } = details;
    if (returnedOn > today || returnedOn < subscription.startDate) {
      throw invalid(
        "returnedOn",
        `Choose a day from ${formatDay(subscription.startDate)} to today.`,
      );
    }
    if (odometer < subscription.odometer) {
      throw invalid(
        "odometer",
        `The odometer read ${formatMiles(subscription.odometer)} at handover.`,
      );
    }
    // A car back early is billed to the return date, and a late one for its extra days.
    const billedTo = returnedOn > subscription.returnDate ? returnedOn : subscription.returnDate;
    const returned = await moveTo(ctx, trx, subscription, "returned", {
      ...returnSchedule(subscription, billedTo),
      overdueAt: null,
      flags: withoutFlag("overdue"),
      returnedOn,
      odometer,
    });
    await recordOdometer(trx, subscription, odometer);
    await closeAppointments(trx, subscription, ["return"], "done");
    await closeAppointments(trx, subscription, ["maintenance"], "cancelled");
    await notify(ctx, trx, user, {
      kind: "car_returned",
      title: `We have the ${vehicleName(subscription.vehicle)} back`,
      body: returned.nextChargeDate
        ? "Thank you. You can see your last bill in Payments."
        : "Thank you. There are no more days to bill.",
    });
  });

export const extendReturn = (ctx, staff, id, { returnDate }) =>
  withStaffAction(
    ctx,
    staff,
    id,
    "return_extended",
    { returnDate },
    async (trx, subscription, user) => {
      requireState(subscription, ["returning"], "extend the return date");
      if (returnDate <= subscription.returnDate || returnDate < todayFor(ctx, subscription)) {
        const current = formatDay(subscription.returnDate);
        throw invalid("returnDate", `Choose a day after ${current} that has not passed.`);
      }
      requireWithinAYear(ctx, subscription, returnDate);
      await amend(trx, subscription, {
        ...returnSchedule(subscription, returnDate),
        flags: withoutFlag("overdue"),
      });
      await closeAppointments(trx, subscription, ["return"], "cancelled");
      await notify(ctx, trx, user, {
        kind: "return_extended",
        title: `Your return date is now ${formatDay(returnDate)}`,
        body: "The extra days are billed by the day. Please book a new return time.",
      });
    },
  );

export const clearFlags = (ctx, staff, id) =>
  withStaffAction(ctx, staff, id, "flag_cleared", {}, (trx, subscription) =>
    amend(trx, subscription, { flags: [] }),
  );
