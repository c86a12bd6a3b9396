// Turns a fleet file's bytes into its header and its rows, numbered as a spreadsheet shows them.
import iconv from "iconv-lite";
import jschardet from "jschardet";
import Papa from "papaparse";
import { MAX_IMPORT_ROWS } from "../../../../rules/fleet.js";
import { COLUMNS, REQUIRED_COLUMNS } from "./cells.js";
import { simplify } from "../../../../rules/typed-values.js";

// Given every encoding to choose from, the detector reads "Cañón" as Cyrillic.
const SPREADSHEET_ENCODINGS = {
  detectEncodings: ["UTF-8", "windows-1252", "UTF-16LE", "UTF-16BE"],
};
const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 100;
const QUOTE_PROBLEM = "A quotation mark in this row is not closed, or has text right after it.";

const COLUMN_NAMES = new Map(Object.keys(COLUMNS).map((name) => [simplify(name), name]));
const columnNamed = (cell) => COLUMN_NAMES.get(simplify(cell.slice(0, 100)));
const knownColumns = (cells) => new Set(cells.map(columnNamed).filter(Boolean)).size;
const mostBy = (items, score) => items.reduce((a, b) => (score(b) > score(a) ? b : a), items[0]);

// The header says what the separator is. Papa's own guess is misled by a title above it.
function separatorOf(text) {
  const lines = text.slice(0, 2 ** 16).split("\n", HEADER_WITHIN_ROWS);
  return mostBy(SEPARATORS, (separator) =>
    Math.max(...lines.map((line) => knownColumns(line.split(separator)))),
  );
}

function filledRows(text) {
  const rows = [];
  // Excel hides a first line that names the separator.
  let row = /^"?sep=/i.test(text) ? -1 : 0;
  Papa.parse(text, {
    delimiter: separatorOf,
    newline: "\n",
    step({ data: cells, errors }, parser) {
      row += 1;
      if (cells.every((cell) => !cell.trim())) return;
      rows.push({ row, cells, problem: errors.length > 0 ? QUOTE_PROBLEM : undefined });
      if (rows.length > MAX_IMPORT_ROWS + HEADER_WITHIN_ROWS) parser.abort();
    },
  });
  return rows;
}

function headerProblem(columns) {
  const missing = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missing.length >= REQUIRED_COLUMNS.length - 1) {
    return `No header was found. Save the sheet as CSV, with the columns ${REQUIRED_COLUMNS.join(", ")}.`;
  }
  if (missing.length > 0) return `The header lacks ${missing.join(", ")}.`;
  const twice = columns.find((name, index) => name && columns.indexOf(name) !== index);
  return twice && `The header has the column ${twice} twice.`;
}

/** Answers `{ header: { row, problem }, columns, ignoredColumns, rows: [{ row, cells, problem }] }`. */
export function readTable(bytes) {
  const text = iconv.decode(
    bytes,
    jschardet.detect(bytes, SPREADSHEET_ENCODINGS).encoding ?? "UTF-8",
  );
  const filled = filledRows(text.replace(/\r\n?/g, "\n"));
  const top = filled.slice(0, HEADER_WITHIN_ROWS);
  const header = mostBy(top, ({ cells }) => knownColumns(cells)) ?? { row: 1, cells: [] };
  const columns = header.cells.map(columnNamed);
  return {
    header: { row: header.row, problem: headerProblem(columns) },
    columns,
    ignoredColumns: header.cells.filter((cell, index) => cell.trim() && !columns[index]),
    rows: filled.filter(({ row }) => row > header.row),
  };
}
