import { simplify } from "../../../../rules/typed-values.js";
import { COLUMNS, REQUIRED_COLUMNS, tidy } from "./cells.js";
import { HEADERS, PHOTO_HEADER } from "./spellings.js";

export const HEADER_WITHIN_ROWS = 100;
export const MAX_HEADER_LENGTH = 100;

const CHOSEN = -1;
const SPELLINGS = new Map(
  Object.keys(COLUMNS).flatMap((name) =>
    [name, ...(HEADERS[name] ?? [])].map((spelling, rank) => [simplify(spelling), { name, rank }]),
  ),
);

function guess(header) {
  const plain = simplify(header.slice(0, MAX_HEADER_LENGTH));
  return PHOTO_HEADER.test(plain) ? { name: "photos" } : SPELLINGS.get(plain);
}

export const knownColumns = (cells) =>
  new Set(cells.map((cell) => guess(cell)?.name).filter(Boolean)).size;

export const mostBy = (items, score) =>
  items.reduce((a, b) => (score(b) > score(a) ? b : a), items[0]);

/** The row near the top that names the most columns. */
export const findHeader = (rows) =>
  mostBy(rows.slice(0, HEADER_WITHIN_ROWS), ({ cells }) => knownColumns(cells)) ?? {
    row: 1,
    cells: [],
  };

/**
 * Each header as `{ header, index, name }`, with no name where it is not read. Of two spellings of
 * one column the better is read. `chosen` is the agent's word: `{ header, name }`.
 */
export function nameColumns(cells, chosen = [], skipped = []) {
  const all = cells.map((cell, index) => {
    const header = tidy(cell).slice(0, MAX_HEADER_LENGTH);
    const choice = chosen.find((it) => it.header === header);
    return { header, index, ...(choice ? { name: choice.name, rank: CHOSEN } : guess(header)) };
  });
  const best = {};
  for (const { name, rank } of all) best[name] = Math.min(best[name] ?? Infinity, rank);
  return all.map(({ rank, name, ...column }) => {
    const isRead = !skipped.includes(name) && (name === "photos" || rank === best[name]);
    return { ...column, name: isRead ? name : undefined };
  });
}

export const missingColumns = (columns, skipped) =>
  REQUIRED_COLUMNS.filter(
    (it) => !skipped.includes(it) && !columns.some(({ name }) => name === it),
  );

export function headerProblem(columns, missing) {
  const names = columns.map(({ name }) => name).filter(Boolean);
  if (names.length < 2) {
    return `No header was found. The sheet needs the columns ${REQUIRED_COLUMNS.join(", ")}.`;
  }
  if (missing.length > 0) return `The header lacks ${missing.join(", ")}.`;
  const twice = names.find((name, index) => name !== "photos" && names.indexOf(name) !== index);
  return twice && `The header has the column ${twice} twice.`;
}
