import iconv from "iconv-lite";
import jschardet from "jschardet";
import Papa from "papaparse";
import { MAX_IMPORT_ROWS } from "../../../../rules/fleet.js";
import { HEADER_WITHIN_ROWS, knownColumns, mostBy } from "./header.js";

// Given every encoding to choose from, the detector reads "Cañón" as Cyrillic.
const SPREADSHEET_ENCODINGS = {
  detectEncodings: ["UTF-8", "windows-1252", "UTF-16LE", "UTF-16BE"],
};
const SEPARATORS = [",", ";", "\t", "|"];
const QUOTE_PROBLEM = "A quotation mark in this row is not closed, or has text right after it.";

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

/** The file's filled rows, `{ row, cells, problem }`, numbered as a spreadsheet shows them. */
export function csvRows(bytes) {
  const encoding = jschardet.detect(bytes, SPREADSHEET_ENCODINGS).encoding ?? "UTF-8";
  return filledRows(iconv.decode(bytes, encoding).replace(/\r\n?/g, "\n"));
}
