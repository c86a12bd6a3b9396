import { sql } from "kysely";
import { offerTerms } from "../../../rules/price.js";
import { mapPage, pageOf } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import {
  availableVehicles,
  countVehicles,
  HAS_OFFER,
  presentVehicle,
  SAVING,
  withDetails,
} from "../catalog/vehicles.js";
import { findOpenSubscription } from "../subscriptions/subscriptions.js";

const withOffer = ({ marketId, maxCents }) => ({ marketId, maxCents, driverOffer: true });

const presentOffer = (vehicle, user) => ({
  ...presentVehicle(vehicle, true),
  ...offerTerms(vehicle, user.approvedMonthlyLimitCents),
});

export const countOffers = (db, filters, driverLinked) =>
  countVehicles(db, withOffer(filters), driverLinked);

/** A page of a market's offers: those within the limit, then the rest, each best saving first. */
export async function listOffers(db, { id, driverLinked }, query) {
  const user = await findRow(db, "users", id);
  const fits = sql`coalesce(linked_monthly_cents <= ${user.approvedMonthlyLimitCents}, true)::integer`;
  const offers = withDetails(availableVehicles(db, withOffer(query), driverLinked))
    .select([fits.as("fits"), SAVING.as("saving")])
    .as("offers");
  const by = ["fits", "saving", "seq"];
  const page = await pageOf(db.selectFrom(offers).selectAll(), query, { by });
  return mapPage(page, (vehicle) => presentOffer(vehicle, user));
}

const savedOffers = (db, userId) =>
  withDetails(db.selectFrom("vehicles"))
    .innerJoin("savedVehicles", "savedVehicles.vehicleId", "vehicles.id")
    .where("userId", "=", userId)
    .where("status", "=", "available")
    .where(HAS_OFFER)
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
