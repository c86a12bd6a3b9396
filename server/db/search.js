import { sql } from "kysely";

const MANY_MATCHES = 1000;

// Each `words` is the expression of an index in 006-console.sql.
const USERS = { table: "users", id: "id", words: sql`customer_words(users.name, users.email)` };
const VEHICLES = { table: "vehicles", id: "id", words: sql`vehicle_words(vin, year, make, model)` };
const PARTNER_ACCOUNTS = {
  table: "driverLinks",
  id: "userId",
  words: sql`customer_words(account_name, account_id)`,
};

const hasWords = ({ words }, typed) => sql`${words} @@ search_for(${typed})`;

const userHasWords = (typed) =>
  sql`(select ${hasWords(USERS, typed)} from users where users.id = user_id)`;

/**
 * Makes `search(db, typed)`, which answers a function for `query.$call`. The planner cannot tell a
 * rare start of a word from a common one, and would read a whole table to fill a page with a rare
 * one. So the index is asked first: few matches are named by id, and many are met soon enough by
 * going down the list with `test`.
 */
const searching = (column, sources, test) => async (db, typed) => {
  if (!typed?.trim()) return (query) => query;
  const matches = sources.map(
    (source) =>
      sql`select ${sql.ref(source.id)} as id from ${sql.table(source.table)} where ${hasWords(source, typed)}`,
  );
  const { rows } = await sql`with matches as materialized (${sql.join(matches, sql` union all `)})
    select count(*), coalesce(array_agg(id), '{}')::text as ids
    from (select id from matches limit ${MANY_MATCHES}) as some_matches`.execute(db);
  const [{ count, ids }] = rows;
  const named = sql`${sql.ref(column)} = any(${ids}::uuid[])`;
  return (query) => query.where(count < MANY_MATCHES ? named : test(typed));
};

/** Narrow users, or vehicles, to those with words that start as typed. */
export const searchUsers = searching("id", [USERS], (typed) => hasWords(USERS, typed));
export const searchVehicles = searching("id", [VEHICLES], (typed) => hasWords(VEHICLES, typed));

/** The same for any query with a `userId` column. */
export const searchByCustomer = searching("userId", [USERS], userHasWords);

/** The same for driver links, whose partner account's name and id count too. */
export const searchByDriver = searching(
  "userId",
  [USERS, PARTNER_ACCOUNTS],
  (typed) => sql`(${hasWords(PARTNER_ACCOUNTS, typed)} or ${userHasWords(typed)})`,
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
