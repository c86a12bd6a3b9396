import { sql } from "kysely";
import { invalid } from "../errors.js";

// A cursor is the whole-number sort keys of the last row sent, so a deep page costs what the first does.
function readCursor(cursor, length) {
  const keys = cursor.split("_").map(Number);
  if (keys.length !== length || !keys.every(Number.isSafeInteger)) {
    throw invalid("cursor", "This cursor is not one that the list gave out.");
  }
  return keys;
}

/** One page of a query, ordered by whole-number columns that it selects. Newest first by default. */
export async function pageOf(query, { limit, cursor }, { by = ["seq"], direction = "desc" } = {}) {
  let page = by.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const keys = readCursor(cursor, by.length).map((key) => sql`${key}::bigint`);
    const beyond = sql.raw(direction === "desc" ? "<" : ">");
    page = page.where(sql`(${sql.join(by.map(sql.ref))}) ${beyond} (${sql.join(keys)})`);
  }
  const rows = await page.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const keysOf = (row) => by.map((column) => row[column.split(".").at(-1)]).join("_");
  return { items, nextCursor: rows.length > limit ? keysOf(items.at(-1)) : null };
}

/** One page of a short list that is already in memory. */
export function pageOfArray(all, { limit, cursor }) {
  const [start] = cursor ? readCursor(cursor, 1) : [0];
  const end = start + limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
}

export const mapPage = (page, present) => ({ ...page, items: page.items.map(present) });
