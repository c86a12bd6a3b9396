import { inZone } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { lockName } from "../../db/transaction.js";
import { conflict, found, invalid, wrongState } from "../../errors.js";
import * as s from "../../http/schema.js";
import { notify } from "../notifications/notify.js";
import { amend, moveTo, withOwnSubscription } from "../subscriptions/subscriptions.js";
import { bookedAppointments, HANDOVER_KINDS, offeredSlots } from "./slots.js";

/** Ends a subscription's booked appointments of some kinds, as "done" or "cancelled". */
export const closeAppointments = (trx, subscription, kinds, status) =>
  trx
    .updateTable("appointments")
    .set({ status })
    .where("subscriptionId", "=", subscription.id)
    .where("kind", "in", kinds)
    .where("status", "=", "booked")
    .execute();

/** Tells a customer that we called off their service visit. `advice` is what to do about it. */
export const tellServiceCancelled = (ctx, trx, user, { timeZone }, { slotStart }, advice) =>
  notify(ctx, trx, user, {
    kind: "service_cancelled",
    title: "Your service visit is cancelled",
    body: `It was for ${inZone(slotStart, timeZone).toFormat("MMM d 'at' h:mm a ZZZZ")}. ${advice}`,
  });

/** Calls off a service visit that the car will no longer be there for. */
export async function cancelServiceFrom(ctx, trx, user, subscription, instant) {
  const visit = await trx
    .updateTable("appointments")
    .set({ status: "cancelled" })
    .where("subscriptionId", "=", subscription.id)
    .where("kind", "=", "maintenance")
    .where("status", "=", "booked")
    .where("slotStart", ">=", instant)
    .returningAll()
    .executeTakeFirst();
  if (!visit) return;
  const advice = "You return the car by then. You can book an earlier time in My Car.";
  await tellServiceCancelled(ctx, trx, user, subscription, visit, advice);
}

async function freeSeat(ctx, trx, { place, slotStart }) {
  await lockName(trx, `slot ${place} ${slotStart.toISOString()}`);
  const taken = await bookedAppointments(trx)
    .select("seat")
    .where("place", "=", place)
    .where("slotStart", "=", slotStart)
    .execute();
  if (taken.length >= ctx.config.slotCapacity) {
    throw conflict("slot_taken", "Someone has just booked that time. Please choose another.");
  }
  return Math.max(0, ...taken.map(({ seat }) => seat)) + 1;
}

/** Books a slot, in place of any earlier booking for the same purpose. */
export const book = (ctx, userId, { subscriptionId, kind, slotStart, lotId, address }) =>
  withOwnSubscription(ctx, userId, subscriptionId, async (trx, subscription) => {
    const choice = { kind, lotId: lotId ?? subscription.vehicle.lotId };
    const offered = await offeredSlots(ctx, trx, subscription, choice);
    const slot = offered.find((open) => open.slotStart.getTime() === Date.parse(slotStart));
    if (!slot)
      throw invalid("slotStart", "That time is not on offer there. Please choose another.");
    if (kind === "delivery" && !address) throw invalid("address", s.field("address").description);

    const forHandover = HANDOVER_KINDS.includes(kind);
    await closeAppointments(trx, subscription, forHandover ? HANDOVER_KINDS : [kind], "cancelled");
    const appointment = await insertRow(trx, "appointments", {
      subscriptionId,
      kind,
      slotStart: slot.slotStart,
      lotId: slot.lotId,
      place: slot.place,
      seat: await freeSeat(ctx, trx, slot),
      address: kind === "delivery" ? address.trim() : null,
      createdAt: ctx.clock.now(),
    });
    if (subscription.state === "paid") await moveTo(ctx, trx, subscription, "scheduled");
    // The car was made ready for another time or place.
    else if (forHandover) await amend(trx, subscription, { readyAt: null });
    const lot = slot.lotId && (await findRow(trx, "lots", slot.lotId));
    return {
      ...appointment,
      lotName: lot?.name ?? null,
      address: appointment.address ?? lot.address,
    };
  });

export async function cancelAppointment(ctx, userId, id) {
  const { subscriptionId } = found(await findRow(ctx.db, "appointments", id), "appointment");
  await withOwnSubscription(ctx, userId, subscriptionId, async (trx) => {
    const { kind, status } = await findRow(trx, "appointments", id);
    if (status === "done") throw wrongState("This appointment has already taken place.");
    if (HANDOVER_KINDS.includes(kind)) throw wrongState("Book another time to move your handover.");
    await updateRow(trx, "appointments", id, { status: "cancelled" });
  });
}
