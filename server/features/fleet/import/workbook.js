import { unzipSync } from "fflate";
import readWorkbook from "read-excel-file/universal";
import { MAX_IMPORT_BYTES } from "../../../../rules/fleet.js";
import { findHeader, knownColumns, mostBy } from "./header.js";

// A sheet's XML takes about five times the room of the same cells as CSV.
const MAX_UNPACKED_BYTES = 5 * MAX_IMPORT_BYTES;
const ZIP = "504b0304";
const OLD_EXCEL = "d0cf11e0";

export const isWorkbook = (file) => [ZIP, OLD_EXCEL].includes(file.toString("hex", 0, 4));

function unpackedBytes(file) {
  let total = 0;
  unzipSync(file, { filter: ({ originalSize }) => void (total += originalSize) });
  return total;
}

const filledRows = ({ data }) =>
  data
    .map((cells, index) => ({ row: index + 1, cells: cells.map((cell) => String(cell ?? "")) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim()));

/** The rows of the sheet that looks most like a fleet, as `{ rows }`, `{ tooMany }` or `{ problem }`. */
export async function workbookRows(file) {
  try {
    if (unpackedBytes(file) > MAX_UNPACKED_BYTES) return { tooMany: true };
    const sheets = (await readWorkbook(new Blob([file]))).map(filledRows);
    return { rows: mostBy(sheets, (rows) => knownColumns(findHeader(rows).cells)) ?? [] };
  } catch {
    return {
      problem: "This workbook cannot be read. Save it as .xlsx with no password, or as CSV.",
    };
  }
}
