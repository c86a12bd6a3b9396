import { sql } from "kysely";
import { DateTime } from "luxon";
import { addDays } from "../../../rules/days.js";
import { isOpenOn } from "../../../rules/lot-hours.js";
import { AWAITING_HANDOVER_STATES, DRIVING_STATES } from "../../../rules/subscription-states.js";
import { HOUR, later } from "../../clock.js";
import { requireState, todayFor } from "../subscriptions/subscriptions.js";

const DAYS_AHEAD = 14;
const LEAD_MS = 2 * HOUR;
export const SLOT_MS = HOUR;
const DELIVERY_HOURS = { opensHour: 9, closesHour: 17 };

export const HANDOVER_KINDS = ["pickup", "delivery"];

const STATES_FOR = {
  pickup: AWAITING_HANDOVER_STATES,
  delivery: AWAITING_HANDOVER_STATES,
  maintenance: DRIVING_STATES,
  return: ["returning"],
};

function daysFor(ctx, subscription, kind, place) {
  const today = todayFor(ctx, subscription);
  const { returnDate } = subscription;
  const openDays = (first, count) =>
    Array.from({ length: count }, (_, ahead) => addDays(first, ahead)).filter(
      (day) => day >= today && isOpenOn(place, day),
    );
  // A lot that is closed on the return date takes the car on its last open day before.
  const lastInTime = kind === "return" && openDays(addDays(returnDate, -6), 7).at(-1);
  if (lastInTime) return [lastInTime];
  const days = openDays(today, DAYS_AHEAD);
  return kind === "maintenance" && returnDate ? days.filter((day) => day < returnDate) : days;
}

async function placesFor(db, { vehicle: { marketId } }, kind, lotId) {
  if (kind === "delivery") return [{ place: marketId, lotId: null, ...DELIVERY_HOURS }];
  const lots = await db
    .selectFrom("lots")
    .selectAll()
    .where("marketId", "=", marketId)
    .where("retired", "=", false)
    .$if(Boolean(lotId), (all) => all.where("id", "=", lotId))
    .orderBy("name")
    .execute();
  return lots.map((lot) => ({ ...lot, place: lot.id, lotId: lot.id }));
}

export const bookedAppointments = (db) =>
  db.selectFrom("appointments").where("status", "=", sql.lit("booked"));

const keyOf = ({ place, slotStart }) => `${place} ${slotStart.getTime()}`;

/** The slots that a subscription holds. They stay open to it, however full or soon they are. */
async function ownSlots(db, { id }, kind) {
  const own = await bookedAppointments(db)
    .select(["place", "slotStart"])
    .where("subscriptionId", "=", id)
    .where("kind", "=", kind)
    .execute();
  return new Set(own.map(keyOf));
}

/** Every hourly slot that this subscription could book, taken or not, soonest first. */
export async function offeredSlots(ctx, db, subscription, { kind, lotId }) {
  requireState(subscription, STATES_FOR[kind], `book a ${kind} time`);
  const places = (await placesFor(db, subscription, kind, lotId)).map((place) => ({
    ...place,
    days: daysFor(ctx, subscription, kind, place),
  }));
  const own = await ownSlots(db, subscription, kind);
  const now = ctx.clock.now();
  const earliest = later(now, LEAD_MS);
  const slots = [];
  for (const day of [...new Set(places.flatMap(({ days }) => days))].sort()) {
    const midnight = DateTime.fromISO(day, { zone: subscription.timeZone });
    for (let hour = 0; hour < 24; hour += 1) {
      const open = places.filter(
        ({ days, opensHour, closesHour }) =>
          days.includes(day) && opensHour <= hour && hour < closesHour,
      );
      if (open.length === 0) continue;
      const local = midnight.set({ hour });
      const slotStart = local.toJSDate();
      // The hour that daylight saving skips is no slot.
      if (local.hour !== hour || slotStart < now) continue;
      const time = `${hour % 12 || 12}:00 ${hour < 12 ? "AM" : "PM"}`;
      for (const { place, lotId } of open) {
        const isOwn = own.has(keyOf({ place, slotStart }));
        if (isOwn || slotStart >= earliest)
          slots.push({ slotStart, day, time, place, lotId, isOwn });
      }
    }
  }
  return slots;
}

export async function freeSlots(ctx, subscription, choice) {
  const slots = await offeredSlots(ctx, ctx.db, subscription, choice);
  if (slots.length === 0) return [];
  const full = await bookedAppointments(ctx.db)
    .select(["place", "slotStart"])
    .where("place", "in", [...new Set(slots.map(({ place }) => place))])
    .where("slotStart", ">=", slots[0].slotStart)
    .groupBy(["place", "slotStart"])
    .having(sql`count(*)`, ">=", ctx.config.slotCapacity)
    .execute();
  const taken = new Set(full.map(keyOf));
  return slots.filter((slot) => slot.isOwn || !taken.has(keyOf(slot)));
}
