// Tells a driver of a saved car's new offer, and of its end. The database makes a saved car due
// whenever its offer changes. No notice holds a price: it could be read after the link has gone.
import { formatDay, addDays } from "../../../rules/days.js";
import { vehicleName } from "../../../rules/vehicle.js";
import { HOUR, later, midnightIn } from "../../clock.js";
import { findRow, lockRow, updateRow } from "../../db/rows.js";
import { withUserLock } from "../accounts/lock.js";
import { notify } from "../notifications/notify.js";

const OWN_OFFER = "own";
// Noon on the eve of the last day; or on that day, for an offer that came after the first.
const WARNING_HOURS = [36, 12];

const gained = (car) => ({
  kind: "offer_started",
  title: "A car you saved has a driver offer",
  body: `The ${vehicleName(car)} now costs you less each month${
    car.promotionEndsOn ? `, if you start it by ${formatDay(car.promotionEndsOn)}` : ""
  }.`,
});

const ending = (car) => ({
  kind: "offer_ending",
  title: "A saved car's offer ends soon",
  body: `The last day of the offer on the ${vehicleName(car)} is ${formatDay(car.promotionEndsOn)}. Sign by then, and the price stays for as long as you keep the car.`,
});

/** The notice that is due, if any, and what the saved car's row then holds. */
function newsOf(saved, car, timeZone, now) {
  const knownSavingCents = car.monthlyCents - car.linkedMonthlyCents;
  const known = new Set(saved.knownNews);
  if (car.driverMonthlyCents === null) known.delete(OWN_OFFER);
  const offer = knownSavingCents > 0 && (car.promotionId ?? OWN_OFFER);
  // The next best price coming back is no gain.
  const isGain = offer && !known.has(offer) && knownSavingCents > saved.knownSavingCents;
  if (offer) known.add(offer);

  let notice = isGain && gained(car);
  let newsAt = null;
  const lastDay = `${offer} ends ${car.promotionEndsOn}`;
  if (car.promotionEndsOn && !known.has(lastDay)) {
    const endsAt = midnightIn(timeZone, addDays(car.promotionEndsOn, 1));
    const warnings = WARNING_HOURS.map((hours) => later(endsAt, -hours * HOUR));
    if (isGain || now < warnings[0]) {
      newsAt = warnings.find((time) => time > now) ?? null;
    } else if (now < endsAt) {
      notice = ending(car);
      known.add(lastDay);
    }
  }
  return { notice, columns: { knownSavingCents, knownNews: [...known], newsAt } };
}

export async function sendOfferNews(ctx, id) {
  const { userId } = (await findRow(ctx.db, "savedVehicles", id)) ?? {};
  if (!userId) return;
  await withUserLock(ctx, userId, async (trx, user) => {
    // Locked before the car is read, so that a change to the car meanwhile makes it due again.
    const saved = await lockRow(trx, "savedVehicles", id);
    if (!saved) return;
    const car = await findRow(trx, "vehicles", saved.vehicleId);
    if (car.status !== "available") return updateRow(trx, "savedVehicles", id, { newsAt: null });
    const { timeZone } = await findRow(trx, "markets", car.marketId);
    const { notice, columns } = newsOf(saved, car, timeZone, ctx.clock.now());
    if (notice && user.driverLinked) await notify(ctx, trx, user, notice);
    await updateRow(trx, "savedVehicles", id, columns);
  });
}
