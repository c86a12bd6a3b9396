import { sql } from "kysely";
import { IANAZone } from "luxon";
import { WAITLIST_COUNT_CAP } from "../../../rules/count-caps.js";
import { namesMarket, placeWords } from "../../../rules/markets.js";
import { simplify } from "../../../rules/typed-values.js";
import { insertRow, lockRow, updateRow } from "../../db/rows.js";
import { countUpTo } from "../../db/search.js";
import { requireUnchanged } from "../../db/stale.js";
import { lockName, transaction } from "../../db/transaction.js";
import { conflict, found, invalid, wrongState } from "../../errors.js";
import { MAX_PAGE_SIZE } from "../../http/schema.js";
import { recordAudit } from "../audit/audit.js";
import { notifyEach } from "../notifications/notify.js";

const NAME_TAKEN = "There is already a market of that name.";
const DEGREES_AN_HOUR = 15;
// Western Alaska's clocks are three hours from its sun.
const MAX_HOURS_FROM_SUN = 4;

export function marketRecords(db) {
  const inMarket = (table) => db.selectFrom(table).where(sql`market_id = markets.id`);
  return db
    .selectFrom("markets")
    .selectAll()
    .select([
      sql`(select count(*) from lots where market_id = markets.id and not retired)`.as("lotCount"),
      countUpTo(WAITLIST_COUNT_CAP, inMarket("waitlistEntries")).as("waitlistCount"),
    ]);
}

/** The places outside every market that most people wait for. */
export const wantedAreas = (db) =>
  db
    .selectFrom("waitlistEntries")
    .select([
      sql`mode() within group (order by area)`.as("area"),
      sql`count(*)`.as("waitlistCount"),
    ])
    .where("marketId", "is", null)
    .groupBy(sql`lower(area)`)
    .orderBy("waitlistCount", "desc")
    .orderBy(sql`lower(area)`)
    .limit(MAX_PAGE_SIZE)
    .execute();

function requireFittingZone(ctx, { timeZone, centerLng }) {
  if (!IANAZone.isValidZone(timeZone)) throw invalid("timeZone", "Choose a time zone.");
  const hours = IANAZone.create(timeZone).offset(ctx.clock.now().getTime()) / 60;
  if (Math.abs(centerLng / DEGREES_AN_HOUR - hours) > MAX_HOURS_FROM_SUN) {
    throw invalid("centerLng", "That is far from this time zone. West is negative, like -87.63.");
  }
}

/** Checks a market as it would be stored, and answers all that there are. */
async function checkMarket(ctx, trx, market) {
  requireFittingZone(ctx, market);
  await lockName(trx, "markets");
  const all = await trx.selectFrom("markets").selectAll().execute();
  if (all.some(({ id, name }) => id !== market.id && simplify(name) === simplify(market.name))) {
    throw conflict("market_name_taken", NAME_TAKEN, { fields: { name: NAME_TAKEN } });
  }
  return all;
}

/** A new market is coming soon until it is launched. Its id comes from its first name. */
export const addMarket = (ctx, staff, given) =>
  transaction(ctx.db, async (trx) => {
    const market = { ...given, name: given.name.trim(), status: "coming_soon" };
    const others = await checkMarket(ctx, trx, market);
    // The app and the console read the markets as one page.
    if (others.length >= MAX_PAGE_SIZE) {
      throw conflict("list_full", `There can be at most ${MAX_PAGE_SIZE} markets.`);
    }
    const slug = placeWords(market.name).join("-").slice(0, 56);
    const id = others.some((other) => other.id === slug) ? `${slug}-${others.length}` : slug;
    await recordAudit(ctx, trx, staff, "market_added", ["market", id]);
    return insertRow(trx, "markets", { ...market, id });
  });

export const changeMarket = (ctx, staff, id, { seen, ...given }) =>
  transaction(ctx.db, async (trx) => {
    const market = found(await lockRow(trx, "markets", id), "market");
    requireUnchanged(market, seen);
    if (Object.keys(given).length === 0) return market;
    const changes = { ...given, ...(given.name && { name: given.name.trim() }) };
    await checkMarket(ctx, trx, { ...market, ...changes });
    await recordAudit(ctx, trx, staff, "market_changed", ["market", id], changes);
    return updateRow(trx, "markets", id, changes);
  });

/** A condition for the waitlist entries that chose this market, or typed its name. */
async function waitingFor(trx, market) {
  const typed = await trx
    .selectFrom("waitlistEntries")
    .select("area")
    .distinct()
    .where("marketId", "is", null)
    .execute();
  const areas = typed.map(({ area }) => area).filter((area) => namesMarket(area, market));
  return sql`(market_id = ${market.id} or area = any(${areas}::text[]))`;
}

/** Opens a market to shoppers, and tells its waitlist once. */
export const launchMarket = (ctx, staff, id) =>
  transaction(ctx.db, async (trx) => {
    const locked = marketRecords(trx).where("id", "=", id).forNoKeyUpdate();
    const market = found(await locked.executeTakeFirst(), "market");
    if (market.status === "live") throw wrongState(`${market.name} is already live.`);
    if (market.lotCount === 0) throw wrongState(`Add a lot in ${market.name} before it goes live.`);
    const isWaiting = await waitingFor(trx, market);
    const waiting = trx.selectFrom("waitlistEntries").select("userId").where(isWaiting);
    const notified = await notifyEach(ctx, trx, waiting, {
      kind: "market_live",
      title: `We are now in ${market.name}`,
      body: "You asked us to tell you. Choose it as your city to see the cars.",
    });
    await trx.deleteFrom("waitlistEntries").where(isWaiting).execute();
    await recordAudit(ctx, trx, staff, "market_launched", ["market", id], { notified });
    return { ...(await updateRow(trx, "markets", id, { status: "live" })), notified };
  });

/** Takes a market's cars off sale. Its holds and subscriptions carry on. */
export const pauseMarket = (ctx, staff, id) =>
  transaction(ctx.db, async (trx) => {
    const market = found(await lockRow(trx, "markets", id), "market");
    if (market.status !== "live") throw wrongState(`${market.name} is not live.`);
    await recordAudit(ctx, trx, staff, "market_paused", ["market", id]);
    return updateRow(trx, "markets", id, { status: "coming_soon" });
  });
