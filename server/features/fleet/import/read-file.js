// Runs in a worker thread, so that reading a big file holds up no other request.
import { MAX_IMPORT_ROWS } from "../../../../rules/fleet.js";
import { cellProblem, readCells } from "./cells.js";
import { readTable } from "./table.js";
import { simplify } from "../../../../rules/typed-values.js";

const LINE_WITH_VIN = /^(?:.*?[,;\t])?"?[a-z\d]{17}"?(?=[,;\t]|$)/gim;
const TOO_WIDE =
  "This row has more cells than the header. Put quotation marks around a value such as 1,299.";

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

/** Answers `{ tooMany }`, or `{ rows: [{ row, values, problems }], ignoredColumns }`. */
export default function readFleetFile({ bytes, markets }) {
  const file = Buffer.from(bytes);
  // Decoding megabytes of accented text takes seconds, so a file that is plainly too long skips it.
  if (file.toString("latin1").match(LINE_WITH_VIN)?.length > MAX_IMPORT_ROWS)
    return { tooMany: true };
  const { header, columns, ignoredColumns, rows } = readTable(file);
  if (rows.length > MAX_IMPORT_ROWS) return { tooMany: true };
  const refusal = header.problem ?? (rows.length === 0 && "There are no cars below the header.");
  if (refusal) return { rows: [{ row: header.row, values: {}, problems: [refusal] }] };

  const findPlace = placeFinder(markets);
  const firstRowOf = new Map();
  // Some programs end every row with a separator. One row that is wider has split a value.
  const narrowest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const isTooWide = (cells) =>
    cells.length > Math.max(columns.length, narrowest) ||
    cells.slice(columns.length).some((cell) => cell.trim());

  function readRow({ row, cells, problem }) {
    if (problem || isTooWide(cells)) return { row, values: {}, problems: [problem ?? TOO_WIDE] };
    const { values, problems } = readCells(columns, cells);
    const { problem: placeProblem, ...place } = findPlace(values);
    if (placeProblem) problems.push(placeProblem);
    const { market, lot, ...car } = values;
    if (firstRowOf.has(car.vin)) {
      problems.push(cellProblem("vin", car.vin, `Row ${firstRowOf.get(car.vin)} has it too.`));
    } else if (car.vin) firstRowOf.set(car.vin, row);
    return { row, values: { ...car, ...place }, problems };
  }
  return { rows: rows.map(readRow), ignoredColumns };
}
