// Sets a file's rows beside the stored cars, and works out what importing them would do.
import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { carFieldNames, driverPriceMessage, mapCarFields } from "../../../../rules/fleet.js";
import { formatMoney } from "../../../../rules/money.js";
import { isValidDriverPrice } from "../../../../rules/price.js";
import { formatMiles } from "../../../../rules/vehicle.js";
import { unprocessable } from "../../../errors.js";
import { sha256 } from "../../../secrets.js";
import { changesTo } from "../vehicles.js";

const BATCH = 500;
const TAKEN = ["held", "subscribed"];

const NEW_CAR = {
  ...mapCarFields(carFieldNames(), () => null),
  id: null,
  photos: [],
  status: "available",
};

/** Maps a batch at a time, and lets other requests in between. */
export async function inBatches(items, work) {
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

/** What the stored car keeps whatever the file says, since the file may be an old one. */
function* keptBy(stored, { mileage, marketId }) {
  if (mileage < stored.mileage) {
    yield {
      values: { mileage: stored.mileage },
      warning: `Kept ${formatMiles(stored.mileage)}, since the file's ${formatMiles(mileage)} is lower. If the file is right, correct it on the car's page.`,
    };
  }
  if (marketId && marketId !== stored.marketId && TAKEN.includes(stored.status)) {
    yield {
      values: { marketId: stored.marketId, lotId: stored.lotId },
      warning: `Kept its market and lot, since this car is ${stored.status}.`,
    };
  }
}

function planRow({ row, values: read, problems, warnings }, stored) {
  const kept = stored ? [...keptBy(stored, read)] : [];
  const values = Object.assign(read, ...kept.map((it) => it.values));
  const car = { ...(stored ?? NEW_CAR), ...values };
  const changes = stored ? changesTo(stored, values) : {};
  const changed = Object.keys(changes);
  return {
    row,
    problem: problems.concat(offerProblem(car, values)).join(" "),
    warning: warnings.concat(kept.map((it) => it.warning)).join(" "),
    car,
    changes,
    before:
      changed.length > 0 ? Object.fromEntries(changed.map((it) => [it, stored[it]])) : undefined,
    outcome: !stored ? "new" : changed.length > 0 ? "changed" : "unchanged",
  };
}

async function compare(db, rows) {
  const stored = await db
    .selectFrom("vehicles")
    .selectAll()
    .where(sql`vin = any(${rows.map(({ values }) => values.vin ?? "")}::text[])`)
    .$if(db.isTransaction, (cars) => cars.forNoKeyUpdate())
    .execute();
  const byVin = new Map(stored.map((car) => [car.vin, car]));
  return rows.map((row) => planRow(row, byVin.get(row.values.vin)));
}

/** The rows that have a "problem" or a "warning", as `{ row, message }`. */
export const rowsWith = (planned, note) =>
  planned.filter((it) => it[note]).map((it) => ({ row: it.row, message: it[note] }));

/** Changes whenever the plan would overwrite anything else. */
export const versionOf = (planned) =>
  sha256(JSON.stringify(planned.map(({ outcome, before }) => before ?? outcome)));

export async function plan(db, { rows, ...unexplained }) {
  const planned = await inBatches(rows, (batch) => compare(db, batch));
  const bad = rowsWith(planned, "problem");
  if (bad.length === 0) return planned;
  const count =
    bad.length === 1 ? "1 row needs" : `${bad.length.toLocaleString("en-US")} rows need`;
  throw unprocessable("import_failed", `Nothing was imported: ${count} fixing.`, {
    rows: bad,
    ...unexplained,
  });
}
