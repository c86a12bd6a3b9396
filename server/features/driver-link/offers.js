import { sql } from "kysely";
import { offerTerms } from "../../../rules/price.js";
import { mapPage, pageOf } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import {
  availableVehicles,
  countVehicles,
  presentVehicle,
  withDetails,
} from "../catalog/vehicles.js";
import { findOpenSubscription } from "../subscriptions/subscriptions.js";

// The expression of the index offers_by_saving.
const SAVING = sql`monthly_cents - driver_monthly_cents`;

const withOffer = ({ marketId, maxCents }) => ({ marketId, maxCents, driverOffer: true });

const presentOffer = (vehicle, user) => ({
  ...presentVehicle(vehicle, true),
  ...offerTerms(vehicle, user.approvedMonthlyLimitCents),
});

export const countOffers = (db, filters, driverLinked) =>
  countVehicles(db, withOffer(filters), driverLinked);

/** A page of a market's offers, best saving first. Whoever is not linked gets none. */
export async function listOffers(db, { id, driverLinked }, query) {
  const offers = withDetails(availableVehicles(db, withOffer(query), driverLinked))
    .select(SAVING.as("saving"))
    .as("offers");
  const [user, page] = await Promise.all([
    findRow(db, "users", id),
    pageOf(db.selectFrom(offers).selectAll(), query, { by: ["saving", "seq"] }),
  ]);
  return mapPage(page, (vehicle) => presentOffer(vehicle, user));
}

const savedOffers = (db, userId) =>
  withDetails(db.selectFrom("vehicles"))
    .innerJoin("savedVehicles", "savedVehicles.vehicleId", "vehicles.id")
    .where("userId", "=", userId)
    .where("status", "=", "available")
    .where("driverMonthlyCents", "is not", null)
    .orderBy(SAVING, "desc")
    .execute();

/** What unlinking now would change, and the subscription that it would leave alone. */
export async function previewUnlink(db, userId) {
  const user = await findRow(db, "users", userId);
  const saved = user.driverLinked ? await savedOffers(db, userId) : [];
  return {
    offerCount: await countOffers(db, { marketId: user.marketId }, user.driverLinked),
    savedOffers: saved.map((vehicle) => presentOffer(vehicle, user)),
    subscription: (await findOpenSubscription(db, userId)) ?? null,
  };
}
