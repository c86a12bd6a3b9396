import { sql } from "kysely";

/** Whether a row of `table` has words that start as `typed`. Its `words` column is indexed. */
export const hasWords = (table, typed) => sql`${sql.ref(`${table}.words`)} @@ search_for(${typed})`;

/** Makes `search(typed)`, for `query.$call`. With nothing typed it narrows nothing. */
const searching = (condition) => (typed) => (query) =>
  typed?.trim() ? query.where(condition(typed)) : query;

const usersWith = (typed) => sql`select id from users where ${hasWords("users", typed)}`;

export const searchUsers = searching((typed) => hasWords("users", typed));
export const searchVehicles = searching(
  (typed) =>
    sql`(name_words || private_words) @@ (search_for(${typed}) || plate_word(${typed})::tsquery)`,
);

/** For any query with a `userId` column. */
export const searchByCustomer = searching((typed) => sql`user_id in (${usersWith(typed)})`);

/** For driver links. The partner account's name and id count too. */
export const searchByDriver = searching(
  (typed) => sql`user_id in (${usersWith(typed)}
    union select user_id from driver_links where ${hasWords("driverLinks", typed)})`,
);

/** For `query.$call`: one equality for each filter that was given. */
export const matching = (filters) => (query) =>
  Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce((narrowed, [column, value]) => narrowed.where(column, "=", value), query);

/** A count that stops at `cap`, so that it costs the same however many rows there are. */
export const countUpTo = (cap, query) =>
  sql`(select count(*) from ${query
    .clearSelect()
    .select(sql`1`.as("one"))
    .limit(cap)} as capped)`;
