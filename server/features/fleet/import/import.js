import { sql } from "kysely";
import { carFieldNames, mapCarFields, MAX_IMPORT_ROWS } from "../../../../rules/fleet.js";
import { requireUnchanged } from "../../../db/stale.js";
import { lockName, transaction } from "../../../db/transaction.js";
import { invalid, tooLarge } from "../../../errors.js";
import { recordAudit, recordAuditForEach } from "../../audit/audit.js";
import { presentToStaff } from "../../catalog/vehicles.js";
import { inBatches, plan, rowsWith, versionOf } from "./plan.js";

// A small workbook can describe billions of empty cells.
const READER_LIMITS = { maxOldGenerationSizeMb: 1024 };

// All that an import writes. A car's status is not among them.
const TYPES = {
  ...mapCarFields(carFieldNames(), ({ rule }) => (rule.type === "string" ? "text" : "integer")),
  marketId: "text",
  lotId: "uuid",
  photos: "text[]",
};

const columnsOf = (names, table = "") => sql.join(names.map((name) => sql.ref(table + name)));

function asTable(planned, names) {
  const cars = JSON.stringify(
    planned.map(({ car }) => car),
    names,
  );
  const columns = sql.raw(names.map((name) => `"${name}" ${TYPES[name]}`).join());
  return sql`json_to_recordset(${cars}::text::json) as given (${columns})`;
}

async function addCars(trx, planned) {
  if (planned.length === 0) return;
  const names = Object.keys(TYPES);
  const { rows } = await sql`
    insert into vehicles (${columnsOf(names)}) select * from ${asTable(planned, names)}
    on conflict (vin) do update set (${columnsOf(names)}) = (${columnsOf(names, "excluded.")})
    returning vin, id`.execute(trx);
  const ids = new Map(rows.map(({ vin, id }) => [vin, id]));
  for (const { car } of planned) car.id = ids.get(car.vin);
}

// Writing only the columns that change spares working out each car's search words again.
async function changeCars(trx, planned) {
  if (planned.length === 0) return;
  const names = [...new Set(planned.flatMap(({ changes }) => Object.keys(changes)))];
  const values = sql.join(names.map((name) => sql.raw(`given."${name}"`)));
  await sql`update vehicles set (${columnsOf(names)}) = row(${values})
    from ${asTable(planned, ["vin", ...names])} where vehicles.vin = given.vin`.execute(trx);
}

async function write(ctx, trx, staff, batch) {
  const touched = batch.filter(({ outcome }) => outcome !== "unchanged");
  if (touched.length === 0) return batch;
  await addCars(
    trx,
    batch.filter(({ outcome }) => outcome === "new"),
  );
  await changeCars(
    trx,
    batch.filter(({ outcome }) => outcome === "changed"),
  );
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

const apply = (ctx, staff, file, version) =>
  transaction(ctx.db, async (trx) => {
    await lockName(trx, "fleet import");
    const planned = await plan(trx, file);
    if (version) requireUnchanged({ version: versionOf(planned) }, { version });
    await inBatches(planned, (batch) => write(ctx, trx, staff, batch));
    await recordAudit(ctx, trx, staff, "fleet_imported", ["fleet", "imports"], tally(planned));
    return planned;
  });

async function readFile(task) {
  const { Piscina } = await import("piscina");
  const filename = new URL("read-file.js", import.meta.url).href;
  const worker = new Piscina({
    filename,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: READER_LIMITS,
  });
  return worker
    .run(task)
    .catch((error) => {
      if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
      return { tooMany: true };
    })
    .finally(() => worker.destroy());
}

function placeOf(lots, lotId) {
  const lot = lots.find(({ id }) => id === lotId);
  if (!lot) throw invalid("lotId", "There is no such lot.");
  return { marketId: lot.marketId, lotId };
}

/**
 * Imports all of a file or none of it. A dry run answers the same and writes nothing. Given that
 * answer's `version`, the import does only what the dry run showed.
 */
export async function importFleet(ctx, staff, bytes, { dryRun, version, choices = {} }) {
  const lots = await ctx.db
    .selectFrom("lots")
    .selectAll()
    .where("retired", "=", false)
    .orderBy("name")
    .execute();
  const markets = (await ctx.db.selectFrom("markets").selectAll().execute()).map((market) => ({
    ...market,
    lots: lots.filter(({ marketId }) => marketId === market.id),
  }));
  const place = choices.lotId && placeOf(lots, choices.lotId);
  const file = await readFile({ bytes, markets, choices: { ...choices, place } });
  if (file.tooMany) {
    const limit = MAX_IMPORT_ROWS.toLocaleString("en-US");
    throw tooLarge(`A file holds at most ${limit} cars. Split it and import each part.`);
  }
  const planned = await (dryRun ? plan(ctx.db, file) : apply(ctx, staff, file, version));
  const lotNames = new Map(lots.map(({ id, name }) => [id, name]));
  const vehicles = await inBatches(planned, (batch) =>
    batch.map(({ car, outcome, before }) => ({
      ...presentToStaff(car),
      lotName: lotNames.get(car.lotId),
      outcome,
      before: before?.lotId ? { ...before, lotName: lotNames.get(before.lotId) } : before,
    })),
  );
  return {
    ...tally(planned),
    vehicles,
    version: versionOf(planned),
    warnings: rowsWith(planned, "warning"),
    ignoredColumns: file.ignoredColumns,
  };
}
