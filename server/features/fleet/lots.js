import { describeHours } from "../../../rules/lot-hours.js";
import { kilometresTo } from "../../../rules/markets.js";
import { findRow, insertRow, lockRow, updateRow } from "../../db/rows.js";
import { requireUnchanged } from "../../db/stale.js";
import { isDuplicate, transaction } from "../../db/transaction.js";
import { conflict, found, invalid, wrongState } from "../../errors.js";
import { bookedAppointments } from "../appointments/slots.js";
import { recordAudit } from "../audit/audit.js";
import { changesTo } from "./vehicles.js";

const NAME_TAKEN = "This market already has a lot of that name.";
const MAX_KM_FROM_MARKET = 322;

function lotValues(lot, given) {
  const wanted = { closedDays: [], ...lot, ...given };
  if (wanted.closesHour <= wanted.opensHour) {
    throw invalid("closesHour", "A lot closes after it opens.");
  }
  const closedDays = wanted.closedDays.toSorted();
  const hours = describeHours({ ...wanted, closedDays });
  return { ...given, name: wanted.name.trim(), closedDays, hours };
}

function requireNear(market, { lat, lng }) {
  const isNear = (position) => kilometresTo(market, position) <= MAX_KM_FROM_MARKET;
  if (isNear({ lat, lng })) return;
  if (isNear({ lat, lng: -lng }))
    throw invalid("lng", `Check the sign. In ${market.name} it is ${-lng}.`);
  const field = isNear({ lat: market.centerLat, lng }) ? "lat" : "lng";
  const centre = `${market.centerLat}, ${market.centerLng}`;
  throw invalid(field, `That is over 200 miles from ${market.name}, which is at ${centre}.`);
}

async function requireUnused(trx, { id, name }) {
  const cars = trx.selectFrom("vehicles").where("status", "<>", "retired");
  const any = (rows) => rows.select("id").where("lotId", "=", id).limit(1).executeTakeFirst();
  if (await any(cars)) throw wrongState(`${name} still has cars. Move or retire them first.`);
  if (await any(bookedAppointments(trx))) throw wrongState(`${name} still has booked visits.`);
}

const saveLot = (ctx, write) =>
  transaction(ctx.db, write).catch((error) => {
    if (!isDuplicate(error, "lots_name_key")) throw error;
    throw conflict("lot_name_taken", NAME_TAKEN, { fields: { name: NAME_TAKEN } });
  });

export const addLot = (ctx, staff, given) =>
  saveLot(ctx, async (trx) => {
    const market = await findRow(trx, "markets", given.marketId);
    if (!market) throw invalid("marketId", "Choose a market.");
    const values = lotValues({}, given);
    requireNear(market, values);
    const lot = await insertRow(trx, "lots", values);
    await recordAudit(ctx, trx, staff, "lot_added", ["lot", lot.id]);
    return lot;
  });

export const changeLot = (ctx, staff, id, { seen, ...given }) =>
  saveLot(ctx, async (trx) => {
    const lot = found(await lockRow(trx, "lots", id), "lot");
    requireUnchanged(lot, seen);
    const changes = changesTo(lot, lotValues(lot, given));
    if (Object.keys(changes).length === 0) return lot;
    if ("lat" in changes || "lng" in changes) {
      requireNear(await findRow(trx, "markets", lot.marketId), { ...lot, ...changes });
    }
    if (changes.retired) await requireUnused(trx, lot);
    const { opensHour, closesHour, closedDays, ...detail } = changes;
    await recordAudit(ctx, trx, staff, "lot_changed", ["lot", id], detail);
    return updateRow(trx, "lots", id, changes);
  });
