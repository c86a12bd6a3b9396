import { sql } from "kysely";
import { WAITLIST_COUNT_CAP } from "../../../rules/count-caps.js";
import { formatHour } from "../../../rules/fleet.js";
import { findRow, insertRow, lockRow, updateRow } from "../../db/rows.js";
import { countUpTo } from "../../db/search.js";
import { requireUnchanged } from "../../db/stale.js";
import { isDuplicate, transaction } from "../../db/transaction.js";
import { conflict, found, invalid, wrongState } from "../../errors.js";
import { recordAudit } from "../audit/audit.js";
import { notifyEach } from "../notifications/notify.js";
import { changesTo } from "./vehicles.js";

const NAME_TAKEN = "This market already has a lot of that name.";

function lotValues(lot, given) {
  const { name, opensHour, closesHour } = { ...lot, ...given };
  if (closesHour <= opensHour) throw invalid("closesHour", "A lot closes after it opens.");
  const hours = `Daily ${formatHour(opensHour)} – ${formatHour(closesHour)}`;
  return { ...given, name: name.trim(), hours };
}

const saveLot = (ctx, write) =>
  transaction(ctx.db, write).catch((error) => {
    if (!isDuplicate(error, "lots_name_key")) throw error;
    throw conflict("lot_name_taken", NAME_TAKEN, { fields: { name: NAME_TAKEN } });
  });

export const addLot = (ctx, staff, given) =>
  saveLot(ctx, async (trx) => {
    if (!(await findRow(trx, "markets", given.marketId)))
      throw invalid("marketId", "Choose a market.");
    const lot = await insertRow(trx, "lots", lotValues({}, given));
    await recordAudit(ctx, trx, staff, "lot_added", ["lot", lot.id]);
    return lot;
  });

export const changeLot = (ctx, staff, id, { seen, ...given }) =>
  saveLot(ctx, async (trx) => {
    const lot = found(await lockRow(trx, "lots", id), "lot");
    requireUnchanged(lot, seen);
    const changes = changesTo(lot, lotValues(lot, given));
    if (Object.keys(changes).length === 0) return lot;
    const { opensHour, closesHour, ...detail } = changes;
    await recordAudit(ctx, trx, staff, "lot_changed", ["lot", id], detail);
    return updateRow(trx, "lots", id, changes);
  });

export function marketRecords(db) {
  const inMarket = (table) => db.selectFrom(table).where(sql`market_id = markets.id`);
  return db
    .selectFrom("markets")
    .selectAll()
    .select([
      sql`(select count(*) from lots where market_id = markets.id)`.as("lotCount"),
      countUpTo(WAITLIST_COUNT_CAP, inMarket("waitlistEntries")).as("waitlistCount"),
    ]);
}

/** Opens a market to shoppers, and tells its waitlist once. */
export const launchMarket = (ctx, staff, id) =>
  transaction(ctx.db, async (trx) => {
    const locked = marketRecords(trx).where("id", "=", id).forNoKeyUpdate();
    const market = found(await locked.executeTakeFirst(), "market");
    if (market.status === "live") throw wrongState(`${market.name} is already live.`);
    if (market.lotCount === 0) throw wrongState(`Add a lot in ${market.name} before it goes live.`);
    const waiting = trx.selectFrom("waitlistEntries").select("userId").where("marketId", "=", id);
    const notified = await notifyEach(ctx, trx, waiting, {
      kind: "market_live",
      title: `We are now in ${market.name}`,
      body: "You asked us to tell you. Open Browse to see the cars.",
    });
    await trx.deleteFrom("waitlistEntries").where("marketId", "=", id).execute();
    await recordAudit(ctx, trx, staff, "market_launched", ["market", id], {
      marketId: id,
      notified,
    });
    return { ...(await updateRow(trx, "markets", id, { status: "live" })), notified };
  });
