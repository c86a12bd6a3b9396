// Runs in a worker thread, so that reading a big file holds up no other request.
import { MAX_IMPORT_ROWS } from "../../../../rules/fleet.js";
import { simplify } from "../../../../rules/typed-values.js";
import { cellProblem, cellReader, tidy } from "./cells.js";
import { csvRows } from "./csv.js";
import { findHeader, headerProblem, missingColumns, nameColumns } from "./header.js";
import { KILOMETERS } from "./spellings.js";
import { isWorkbook, workbookRows } from "./workbook.js";

const LINE_WITH_VIN = /^(?:.*?[,;\t])?"?[a-z\d]{17}"?(?=[,;\t]|$)/gim;
const TOO_WIDE =
  "This row has more cells than the header. Put quotation marks around a value such as 1,299.";

const TOTAL = /^(grand |sub-?)?(totals?|sum|count|average)\b/i;
const UNIT = /^[([]?(mi|miles|kms?|kilomet\w+|usd|dollars|\$)( ?(\/|per|a) ?mo(nth)?)?[)\]]?$/i;
const MAX_UNKNOWN_VALUES = 30;

/** Says what a row with no VIN is, where it is plainly not a car. */
function notACar(cells) {
  const texts = cells.map((cell) => tidy(cell));
  if (texts.some((text) => TOTAL.test(text))) return "This is a total row, not a car. Delete it.";
  if (!texts.some((text) => UNIT.test(text) || text === "-")) return undefined;
  const keepUnit = texts.some((text) => KILOMETERS.test(text));
  return `This is a row of units, not a car. Delete it${keepUnit ? ", and head the mileage “Mileage (km)”" : ""}.`;
}

function placeFinder(markets) {
  const byName = (places) => {
    const exact = new Map(places.map((place) => [place.name.toLowerCase(), place]));
    const loose = new Map();
    for (const place of places) {
      const key = simplify(place.name);
      loose.set(key, loose.has(key) ? undefined : place);
    }
    return (name) => exact.get(name.toLowerCase()) ?? loose.get(simplify(name));
  };
  const findMarket = byName(markets.map((market) => ({ ...market, findLot: byName(market.lots) })));

  return ({ market: marketName, lot: lotName }) => {
    if (!marketName) return {};
    const market = findMarket(marketName);
    if (!market) return { problem: cellProblem("market", marketName, "There is no such market.") };
    if (!lotName) return {};
    const lot = market.findLot(lotName);
    if (lot) return { marketId: market.id, lotId: lot.id };
    const some = market.lots.slice(0, 5).map(({ name }) => name);
    const hint = some.length > 0 ? `Its lots include ${some.join(", ")}.` : "Add the lot first.";
    return { problem: cellProblem("lot", lotName, `${market.name} has no such lot. ${hint}`) };
  };
}

const badRow = (row, problem) => ({ row, values: {}, problems: [problem], warnings: [] });

/**
 * Answers `{ tooMany }`, or `{ rows: [{ row, values, problems, warnings }] }` beside what the agent
 * could still explain: `ignoredColumns`, `missingColumns` and `unknownValues`. Their `choices` are
 * `columns` and `values` so explained, and one `place`, `{ marketId, lotId }`, for every car.
 */
export function readCars(filled, markets, choices = {}) {
  const header = findHeader(filled);
  const rows = filled.filter(({ row }) => row > header.row);
  if (rows.length > MAX_IMPORT_ROWS) return { tooMany: true };
  const skipped = choices.place ? ["market", "lot"] : [];
  const columns = nameColumns(header.cells, choices.columns, skipped);
  const unread = columns.filter(({ header, name }) => header && !name);
  const open = {
    ignoredColumns: unread.map(({ header }) => header),
    missingColumns: missingColumns(columns, skipped),
  };
  const refusal =
    headerProblem(columns, open.missingColumns) ??
    (rows.length === 0 && "There are no cars below the header.");
  if (refusal) return { ...open, rows: [badRow(header.row, refusal)] };

  const readCells = cellReader(columns, choices.values);
  const findPlace = placeFinder(markets);
  const firstRowOf = new Map();
  const unknownValues = new Map();
  // Some programs end every row with a separator. One row that is wider has split a value.
  const narrowest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const isTooWide = (cells) =>
    cells.length > Math.max(columns.length, narrowest) ||
    cells.slice(columns.length).some((cell) => cell.trim());

  function readRow({ row, cells, problem }) {
    if (problem || isTooWide(cells)) return badRow(row, problem ?? TOO_WIDE);
    const { values, problems, warnings, unknown } = readCells(cells);
    const { market, lot, ...car } = values;
    const other = !car.vin && !car.year && notACar(cells);
    if (other) return badRow(row, other);
    for (const value of unknown) unknownValues.set(`${value.column} ${value.text}`, value);
    const { problem: placeProblem, ...place } = choices.place ?? findPlace(values);
    if (placeProblem) problems.push(placeProblem);
    if (firstRowOf.has(car.vin)) {
      problems.push(cellProblem("vin", car.vin, `Row ${firstRowOf.get(car.vin)} has it too.`));
    } else if (car.vin) firstRowOf.set(car.vin, row);
    return { row, values: { ...car, ...place }, problems, warnings };
  }
  return {
    ...open,
    rows: rows.map(readRow),
    unknownValues: [...unknownValues.values()].slice(0, MAX_UNKNOWN_VALUES),
  };
}

export default async function readFleetFile({ bytes, markets, choices }) {
  const file = Buffer.from(bytes);
  if (isWorkbook(file)) {
    const { rows, tooMany, problem } = await workbookRows(file);
    if (problem) return { rows: [badRow(1, problem)] };
    return tooMany ? { tooMany } : readCars(rows, markets, choices);
  }
  // Decoding megabytes of accented text takes seconds, so a file that is plainly too long skips it.
  const tooMany = file.toString("latin1").match(LINE_WITH_VIN)?.length > MAX_IMPORT_ROWS;
  return tooMany ? { tooMany } : readCars(csvRows(file), markets, choices);
}
