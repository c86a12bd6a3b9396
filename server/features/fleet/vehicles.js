import { driverPriceMessage, STAFF_STATUSES } from "../../../rules/fleet.js";
import { formatMoney } from "../../../rules/money.js";
import { isValidDriverPrice } from "../../../rules/price.js";
import { mapPage, pageOf } from "../../db/paging.js";
import { insertRow, lockRow, updateRow } from "../../db/rows.js";
import { matching, searchVehicles } from "../../db/search.js";
import { requireUnchanged } from "../../db/stale.js";
import { isDuplicate, transaction } from "../../db/transaction.js";
import { conflict, found, invalid, wrongState } from "../../errors.js";
import { recordAudit } from "../audit/audit.js";
import { findVehicle, presentToStaff, withDetails } from "../catalog/vehicles.js";

const NEW_CAR = { status: "available", driverMonthlyCents: null };
const VIN_TAKEN = "Another car has this VIN.";

const belowOwnOffer = (cents) =>
  `This car's driver price is ${formatMoney(cents)}. Lower or clear that too, or keep the monthly price above it.`;

/** Retired cars come only when asked for, by status or by a search. */
const fleetVehicles = (db, { q, driverOffer, marketId, status, bodyType }) =>
  db
    .selectFrom("vehicles")
    .$call(matching({ marketId, status, bodyType }))
    .$call(searchVehicles(q))
    .$if(!q && !status, (cars) => cars.where("status", "<>", "retired"))
    .$if(driverOffer !== undefined, (cars) =>
      cars.where("driverMonthlyCents", driverOffer ? "is not" : "is", null),
    );

export const listFleet = async (db, query) =>
  mapPage(await pageOf(withDetails(fleetVehicles(db, query)), query), presentToStaff);

/** The entries of `wanted` that differ from the record's. */
export const changesTo = (record, wanted) =>
  Object.fromEntries(
    Object.entries(wanted).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );

async function checkedValues(trx, vehicle, given) {
  const { status, lotId, monthlyCents, driverMonthlyCents } = { ...vehicle, ...given };
  if (status !== vehicle.status) {
    if (!STAFF_STATUSES.includes(status))
      throw invalid("status", "Choose available, in_service or retired.");
    if (!STAFF_STATUSES.includes(vehicle.status)) {
      throw wrongState(`This car is ${vehicle.status}, so its status follows its subscription.`);
    }
  }
  if (driverMonthlyCents !== null && !isValidDriverPrice(driverMonthlyCents, monthlyCents)) {
    throw driverMonthlyCents === vehicle.driverMonthlyCents
      ? invalid("monthlyCents", belowOwnOffer(driverMonthlyCents))
      : invalid("driverMonthlyCents", driverPriceMessage(monthlyCents));
  }
  // Holding the lot keeps it from being retired meanwhile.
  const arrives = given.lotId || (vehicle.status === "retired" && status !== "retired");
  const lot = arrives && (await lockRow(trx, "lots", lotId));
  if (arrives && !lot) throw invalid("lotId", "There is no such lot.");
  if (lot?.retired && status !== "retired")
    throw invalid("lotId", `${lot.name} is retired. Choose another lot.`);
  return {
    ...given,
    ...(given.vin && { vin: given.vin.toUpperCase() }),
    ...(lot && { marketId: lot.marketId }),
  };
}

// Its contract names the VIN, and its handover and return are booked in its market.
function requireSameCarForItsDriver({ status }, { vin, marketId }) {
  if (STAFF_STATUSES.includes(status) || !(vin || marketId)) return;
  const message = `This car is ${status}, so ${vin ? "its VIN cannot change" : "it cannot move to another market"}.`;
  throw conflict("wrong_state", message, { fields: { [vin ? "vin" : "lotId"]: message } });
}

const saveVehicle = (ctx, write) =>
  transaction(ctx.db, async (trx) =>
    presentToStaff(await findVehicle(trx, await write(trx))),
  ).catch((error) => {
    if (!isDuplicate(error, "vehicles_vin_key")) throw error;
    throw conflict("vin_taken", VIN_TAKEN, { fields: { vin: VIN_TAKEN } });
  });

export const addVehicle = (ctx, staff, given) =>
  saveVehicle(ctx, async (trx) => {
    const { id } = await insertRow(trx, "vehicles", await checkedValues(trx, NEW_CAR, given));
    await recordAudit(ctx, trx, staff, "vehicle_added", ["vehicle", id]);
    return id;
  });

export const changeVehicle = (ctx, staff, id, { seen, ...given }) =>
  saveVehicle(ctx, async (trx) => {
    const vehicle = found(await lockRow(trx, "vehicles", id), "car");
    requireUnchanged(vehicle, seen);
    const changes = changesTo(vehicle, await checkedValues(trx, vehicle, given));
    requireSameCarForItsDriver(vehicle, changes);
    if (Object.keys(changes).length > 0) {
      await updateRow(trx, "vehicles", id, changes);
      await recordAudit(ctx, trx, staff, "vehicle_changed", ["vehicle", id], changes);
    }
    return id;
  });
