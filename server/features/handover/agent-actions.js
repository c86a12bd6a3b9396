import { formatDay } from "../../../rules/days.js";
import { DRIVING_STATES } from "../../../rules/subscription-states.js";
import { formatMiles, vehicleName } from "../../../rules/vehicle.js";
import { updateRow } from "../../db/rows.js";
import { invalid } from "../../errors.js";
import { closeAppointments } from "../appointments/appointments.js";
import { HANDOVER_KINDS } from "../appointments/slots.js";
import { requireFitForHandover } from "../approval/standing.js";
import { requireNoDebt } from "../billing/balance.js";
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

async function requireGoodStanding(ctx, trx, user) {
  await requireFitForHandover(ctx, trx, user);
  await requireNoDebt(
    ctx,
    trx,
    user.id,
    (owed) =>
      `This customer owes ${owed}, from a reversed or unpaid payment. It must be paid or waived first.`,
  );
}

export const markReady = (ctx, staff, id) =>
  withStaffAction(ctx, staff, id, "marked_ready", {}, async (trx, subscription, user) => {
    requireState(subscription, ["scheduled"], "mark the car ready");
    await requireGoodStanding(ctx, trx, user);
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
    await requireGoodStanding(ctx, trx, user);
    const { odometer = subscription.odometer } = details;
    const startDate = todayFor(ctx, subscription);
    const schedule = billingSchedule({ ...subscription, startDate });
    await moveTo(ctx, trx, subscription, "active", { startDate, odometer, ...schedule });
    await updateRow(trx, "vehicles", subscription.vehicleId, { mileage: odometer });
    await closeAppointments(trx, subscription, HANDOVER_KINDS, "done");
    await notify(ctx, trx, user, {
      kind: "car_active",
      title: `Enjoy your ${vehicleName(subscription.vehicle)}`,
      body: `Your first monthly payment is on ${formatDay(schedule.nextChargeDate)}.`,
    });
  });

export const correctOdometer = (ctx, staff, id, details) =>
  withStaffAction(
    ctx,
    staff,
    id,
    "odometer_corrected",
    details,
    async (trx, subscription, user) => {
      requireState(subscription, [...DRIVING_STATES, "returned"], "correct the odometer");
      const { odometer, reason } = details;
      if (odometer === subscription.odometer)
        throw invalid("odometer", "That is the reading on record.");
      await amend(trx, subscription, { odometer });
      // A car that has been read again since keeps that later reading.
      await trx
        .updateTable("vehicles")
        .set({ mileage: odometer })
        .where("id", "=", subscription.vehicleId)
        .where("mileage", "=", subscription.odometer)
        .execute();
      await notify(ctx, trx, user, {
        kind: "odometer_corrected",
        title: `We corrected the ${vehicleName(subscription.vehicle)}'s odometer reading`,
        body: `It is ${formatMiles(odometer)}, not ${formatMiles(subscription.odometer)}. Reason: ${reason.trim()}`,
      });
    },
  );

export const extendReturn = (ctx, staff, id, { returnDate, seen }) =>
  withStaffAction(
    ctx,
    staff,
    id,
    "return_extended",
    { returnDate, seen },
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

export const clearFlags = (ctx, staff, id, details) =>
  withStaffAction(ctx, staff, id, "flag_cleared", details, (trx, subscription) =>
    amend(trx, subscription, { flags: [] }),
  );
