import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import {
  carFieldNames,
  driverPriceMessage,
  mapCarFields,
  MAX_IMPORT_ROWS,
} from "../../../../rules/fleet.js";
import { formatMoney } from "../../../../rules/money.js";
import { isValidDriverPrice } from "../../../../rules/price.js";
import { lockName, transaction } from "../../../db/transaction.js";
import { tooLarge, unprocessable } from "../../../errors.js";
import { recordAudit, recordAuditForEach } from "../../audit/audit.js";
import { presentToStaff } from "../../catalog/vehicles.js";
import { changesTo } from "../vehicles.js";

const BATCH = 500;

// All that an import writes. A car's status is not among them.
const WRITTEN = Object.entries({
  ...mapCarFields(carFieldNames(), ({ rule }) => (rule.type === "string" ? "text" : "integer")),
  marketId: "text",
  lotId: "uuid",
  photos: "text[]",
});
const NAMES = WRITTEN.map(([name]) => name);
const COLUMN_LIST = sql.join(NAMES.map(sql.ref));
const RECORD_TYPE = sql.raw(WRITTEN.map(([name, type]) => `"${name}" ${type}`).join());
const NEW_VALUES = sql.join(NAMES.map((name) => sql.ref(`excluded.${name}`)));

const NEW_CAR = {
  ...Object.fromEntries(NAMES.map((name) => [name, null])),
  id: null,
  photos: [],
  status: "available",
};

/** Maps a batch at a time, and lets other requests in between. */
async function inBatches(items, work) {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH) {
    results.push(...(await work(items.slice(start, start + BATCH))));
    await setImmediate();
  }
  return results;
}

function offerProblem({ monthlyCents, driverMonthlyCents }, values) {
  if (!values.monthlyCents || driverMonthlyCents === null) return [];
  if (isValidDriverPrice(driverMonthlyCents, monthlyCents)) return [];
  const source = "driverMonthlyCents" in values ? "driver_monthly" : "This car's driver offer";
  return `${source} is ${formatMoney(driverMonthlyCents)}. ${driverPriceMessage(monthlyCents)}`;
}

/** Sets each row beside the car that has its VIN, if one does. */
async function compare(db, rows) {
  const stored = await db
    .selectFrom("vehicles")
    .selectAll()
    .where(sql`vin = any(${rows.map(({ values }) => values.vin ?? "")}::text[])`)
    .$if(db.isTransaction, (cars) => cars.forNoKeyUpdate())
    .execute();
  const byVin = new Map(stored.map((car) => [car.vin, car]));
  return rows.map(({ row, values, problems }) => {
    const before = byVin.get(values.vin);
    const car = { ...(before ?? NEW_CAR), ...values };
    const changes = before ? changesTo(before, values) : {};
    const changed = Object.keys(changes).length > 0 ? "changed" : "unchanged";
    const message = problems.concat(offerProblem(car, values)).join(" ");
    return { row, message, car, changes, outcome: before ? changed : "new" };
  });
}

async function plan(db, rows) {
  const planned = await inBatches(rows, (batch) => compare(db, batch));
  const bad = planned.filter(({ message }) => message);
  if (bad.length === 0) return planned;
  const count =
    bad.length === 1 ? "1 row needs" : `${bad.length.toLocaleString("en-US")} rows need`;
  throw unprocessable("import_failed", `Nothing was imported: ${count} fixing.`, {
    rows: bad.map(({ row, message }) => ({ row, message })),
  });
}

async function write(ctx, trx, staff, batch) {
  const touched = batch.filter(({ outcome }) => outcome !== "unchanged");
  if (touched.length === 0) return batch;
  const cars = JSON.stringify(touched.map(({ car }) => car));
  const { rows } = await sql`
    insert into vehicles (${COLUMN_LIST})
    select * from json_to_recordset(${cars}::text::json) as cars (${RECORD_TYPE})
    on conflict (vin) do update set (${COLUMN_LIST}) = (${NEW_VALUES})
    returning vin, id`.execute(trx);
  const ids = new Map(rows.map(({ vin, id }) => [vin, id]));
  for (const { car } of touched) car.id = ids.get(car.vin);
  const details = JSON.stringify(touched.map(({ car, changes }) => [car.id, changes]));
  const entries = sql`select entry ->> 0 as id, entry -> 1 as detail
    from jsonb_array_elements(${details}::text::jsonb) as entry`;
  await recordAuditForEach(ctx, trx, staff, "vehicle_imported", "vehicle", entries);
  return batch;
}

function tally(planned) {
  const count = (wanted) => planned.filter(({ outcome }) => outcome === wanted).length;
  const created = count("new");
  return { created, updated: planned.length - created, unchanged: count("unchanged") };
}

const apply = (ctx, staff, rows) =>
  transaction(ctx.db, async (trx) => {
    await lockName(trx, "fleet import");
    const planned = await plan(trx, rows);
    await inBatches(planned, (batch) => write(ctx, trx, staff, batch));
    await recordAudit(ctx, trx, staff, "fleet_imported", ["fleet", "imports"], tally(planned));
    return planned;
  });

async function readFile(bytes, markets) {
  const { Piscina } = await import("piscina");
  const filename = new URL("read-file.js", import.meta.url).href;
  const worker = new Piscina({ filename, minThreads: 1, maxThreads: 1 });
  return worker.run({ bytes, markets }).finally(() => worker.destroy());
}

/** Imports all of a file or none of it. A dry run answers the same and writes nothing. */
export async function importFleet(ctx, staff, bytes, dryRun) {
  const lots = await ctx.db.selectFrom("lots").selectAll().orderBy("name").execute();
  const markets = (await ctx.db.selectFrom("markets").selectAll().execute()).map((market) => ({
    ...market,
    lots: lots.filter(({ marketId }) => marketId === market.id),
  }));
  const { tooMany, rows, ignoredColumns } = await readFile(bytes, markets);
  if (tooMany) {
    const limit = MAX_IMPORT_ROWS.toLocaleString("en-US");
    throw tooLarge(`A file holds at most ${limit} cars. Split it and import each part.`);
  }
  const planned = await (dryRun ? plan(ctx.db, rows) : apply(ctx, staff, rows));
  const lotNames = new Map(lots.map(({ id, name }) => [id, name]));
  const vehicles = await inBatches(planned, (batch) =>
    batch.map(({ car, outcome }) => ({
      ...presentToStaff(car),
      lotName: lotNames.get(car.lotId),
      outcome,
    })),
  );
  return { ...tally(planned), vehicles, ignoredColumns };
}
