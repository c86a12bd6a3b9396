import { sql } from "kysely";
import { priceFor } from "../../../rules/price.js";
import { found } from "../../errors.js";

const SIMILAR_COUNT = 4;

/** The column that holds what `priceFor` answers. A test holds the two together. */
export const shownPriceColumn = (driverLinked) =>
  driverLinked ? "linkedMonthlyCents" : "monthlyCents";

/** A vehicle as this viewer may see it: only a linked driver learns of an offer. */
export function presentVehicle(vehicle, driverLinked) {
  const { monthlyCents, basis, offerName, offerEndsOn } = priceFor(vehicle, driverLinked);
  const driverOffer = basis === "driver";
  return {
    ...vehicle,
    shownMonthlyCents: monthlyCents,
    driverOffer,
    driverMonthlyCents: driverOffer ? monthlyCents : null,
    offerName,
    offerEndsOn,
  };
}

/** Staff see the standard price, the car's own offer and its promotion side by side. */
export const presentToStaff = (vehicle) => ({
  ...vehicle,
  shownMonthlyCents: vehicle.monthlyCents,
  driverOffer: vehicle.driverMonthlyCents !== null,
});

/** The condition and the expression of the index offers_by_saving. */
export const HAS_OFFER = sql`linked_monthly_cents < monthly_cents`;
export const SAVING = sql`monthly_cents - linked_monthly_cents`;

/** Every market, with the most that a linked driver saves there on a car that can be started. */
export const listMarkets = (db) =>
  db
    .selectFrom("markets")
    .selectAll()
    .select(
      sql`(select max(${SAVING}) from vehicles where market_id = markets.id
        and markets.status = 'live' and vehicles.status = 'available' and ${HAS_OFFER})`.as(
        "maxDriverSavingCents",
      ),
    )
    .orderBy("name")
    .execute();

export const withDetails = (vehicles) =>
  vehicles
    .selectAll("vehicles")
    .select(sql`(select name from lots where lots.id = vehicles.lot_id)`.as("lotName"));

export const findVehicle = async (db, id) =>
  found(
    await withDetails(db.selectFrom("vehicles")).where("id", "=", id).executeTakeFirst(),
    "car",
  );

// The select has the words worked out once, not for every car.
const isNamed = (typed) => sql`vehicles.name_words @@ (select search_for(${typed}))`;

/** The cars that a viewer can start in a live market, narrowed by Browse's filters. */
export function availableVehicles(db, filters, driverLinked) {
  const { marketId, q, bodyType, fuel, minSeats, lotId, minCents, maxCents, driverOffer } = filters;
  const price = shownPriceColumn(driverLinked);
  const hasOffer = driverLinked ? HAS_OFFER : sql`false`;
  return db
    .selectFrom("vehicles")
    .where("vehicles.marketId", "=", marketId)
    .where("vehicles.status", "=", sql.lit("available"))
    .where(sql`exists (select from markets where id = ${marketId} and status = 'live')`)
    .$if(q !== undefined, (cars) => cars.where(isNamed(q)))
    .$if(fuel !== undefined, (cars) => cars.where("fuelKind", "=", fuel))
    .$if(minSeats !== undefined, (cars) => cars.where("seats", ">=", minSeats))
    .$if(bodyType !== undefined, (cars) => cars.where("bodyType", "=", bodyType))
    .$if(lotId !== undefined, (cars) => cars.where("lotId", "=", lotId))
    .$if(minCents !== undefined, (cars) => cars.where(price, ">=", minCents))
    .$if(maxCents !== undefined, (cars) => cars.where(price, "<=", maxCents))
    .$if(driverOffer === true, (cars) => cars.where(hasOffer));
}

export async function countVehicles(db, filters, driverLinked) {
  const { total } = await availableVehicles(db, filters, driverLinked)
    .select(sql`count(*)`.as("total"))
    .executeTakeFirstOrThrow();
  return total;
}

export function listLots(db, filters, driverLinked) {
  const stock = availableVehicles(db, filters, driverLinked)
    .select(["lotId", sql`count(*)`.as("count")])
    .select(({ fn }) => fn.min(shownPriceColumn(driverLinked)).as("fromCents"))
    .groupBy("lotId");
  return db
    .selectFrom("lots")
    .leftJoin(stock.as("stock"), "stock.lotId", "lots.id")
    .selectAll("lots")
    .select(["fromCents", sql`coalesce(stock.count, 0)`.as("vehicleCount")])
    .where("lots.marketId", "=", filters.marketId)
    .where("retired", "=", false)
    .orderBy("name")
    .execute();
}

/** Available cars near this one's price and within the limit, those of its body type first. */
export async function similarVehicles(db, vehicle, { driverLinked, limitCents }) {
  const price = shownPriceColumn(driverLinked);
  const target = Math.min(vehicle[price], limitCents ?? Infinity);
  const near = (operator, direction) =>
    withDetails(
      availableVehicles(db, { marketId: vehicle.marketId, maxCents: limitCents }, driverLinked),
    )
      .where("id", "<>", vehicle.id)
      .where(price, operator, target)
      .orderBy(price, direction)
      .limit(SIMILAR_COUNT * 5)
      .execute();
  const candidates = (await Promise.all([near("<=", "desc"), near(">", "asc")])).flat();
  const otherBody = (car) => car.bodyType !== vehicle.bodyType;
  const gap = (car) => Math.abs(car[price] - target);
  return candidates
    .sort((a, b) => otherBody(a) - otherBody(b) || gap(a) - gap(b))
    .slice(0, SIMILAR_COUNT)
    .map((car) => presentVehicle(car, driverLinked));
}
