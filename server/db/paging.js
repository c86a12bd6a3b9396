import { sql } from "kysely";
import { invalid } from "../errors.js";

// A cursor is the whole-number sort keys of the last row sent, so a deep page costs what the first does.
export function readCursor(cursor, length) {
  const keys = cursor.split("_").map(Number);
  if (keys.length !== length || !keys.every(Number.isSafeInteger)) {
    throw invalid("cursor", "This cursor is not one that the list gave out.");
  }
  return keys;
}

/** At most `count` rows of a query in order, from beyond the sort keys `after` if there are any. */
export function rowsAfter(query, { after, count, by, direction }) {
  const sorted = by.reduce((rows, column) => rows.orderBy(column, direction), query).limit(count);
  if (!after) return sorted;
  const keys = after.map((key) => sql`${key}::bigint`);
  const beyond = sql.raw(direction === "desc" ? "<" : ">");
  return sorted.where(sql`(${sql.join(by.map(sql.ref))}) ${beyond} (${sql.join(keys)})`);
}

/** Makes a page of rows that were asked for with one to spare, which tells whether more follow. */
export function cutPage(rows, limit, keysOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? keysOf(items.at(-1)).join("_") : null };
}

/** One page of a query, ordered by whole-number columns that it selects. Newest first by default. */
export async function pageOf(query, { limit, cursor }, { by = ["seq"], direction = "desc" } = {}) {
  const after = cursor && readCursor(cursor, by.length);
  const rows = await rowsAfter(query, { after, count: limit + 1, by, direction }).execute();
  return cutPage(rows, limit, (row) => by.map((column) => row[column.split(".").at(-1)]));
}

/** One page of a short list that is already in memory. */
export function pageOfArray(all, { limit, cursor }) {
  const [start] = cursor ? readCursor(cursor, 1) : [0];
  const end = start + limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
}

export const mapPage = (page, present) => ({ ...page, items: page.items.map(present) });
