import { sql } from "kysely";

// Each expression is that of an index in 006-console.sql.
const CUSTOMER_WORDS = sql`customer_words(users.name, users.email)`;
const PARTNER_ACCOUNT_WORDS = sql`customer_words(account_name, account_id)`;
const VEHICLE_WORDS = sql`vehicle_words(vehicles.vin, vehicles.year, vehicles.make, vehicles.model)`;

const searching = (condition) => (typed) => (query) =>
  typed?.trim() ? query.where(condition(sql`search_for(${typed})`)) : query;

/** For `query.$call`: narrows users, or vehicles, to those with words that start as typed. */
export const searchUsers = searching((wanted) => sql`${CUSTOMER_WORDS} @@ ${wanted}`);
export const searchVehicles = searching((wanted) => sql`${VEHICLE_WORDS} @@ ${wanted}`);

/** The same for any query with a `userId` column. */
export const searchByCustomer = searching(
  (wanted) => sql`user_id in (select id from users where ${CUSTOMER_WORDS} @@ ${wanted})`,
);

/** The same for driver links, whose partner account's name and id count too. */
export const searchByDriver = searching(
  (wanted) => sql`user_id in (select id from users where ${CUSTOMER_WORDS} @@ ${wanted}
    union select user_id from driver_links where ${PARTNER_ACCOUNT_WORDS} @@ ${wanted})`,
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
