// Few matches are best found in the index, and many by going down the list. The planner cannot tell
// which a search has, and the index tells only by reading them all, so a sample is asked first.
import { sql } from "kysely";

const SAMPLE_SIZE = 200;
const COMMON_SHARE = 0.04;
const MOST_NAMED = 1000;

// Each `indexed` is the expression of an index in 006-console.sql, and equals the table's `words`.
const USERS = { table: "users", key: "id", indexed: sql`customer_words(name, email)` };
const VEHICLES = { table: "vehicles", indexed: sql`vehicle_words(vin, year, make, model)` };
const PARTNER_ACCOUNTS = {
  table: "driverLinks",
  key: "userId",
  indexed: sql`customer_words(account_name, account_id)`,
};

const unionOf = (sources, select) => sql.join(sources.map(select), sql` union all `);

// Ids are random, so the first few are a fair sample.
const sampleOf = ({ table }) =>
  sql`(select words from ${sql.table(table)} order by id limit ${SAMPLE_SIZE})`;

/** The keys of the rows that have `allWords`, of which only `rareWords` are looked up. */
const matchesIn = (sources, { allWords, rareWords }) =>
  unionOf(
    sources,
    ({ table, key, indexed }) => sql`select ${sql.ref(key)} as key from ${sql.table(table)}
      where ${indexed} @@ ${rareWords} and words @@ ${allWords}`,
  );

/**
 * Answers whether what was typed is `common`, and if not the `count` and `keys` of its first
 * matches. Looking up only `rareWords` keeps the "com" of an email from reading every customer.
 */
async function survey(db, sources, typed) {
  const isCommon = (words) => sql`(select count(*) from sample where words @@ ${words})
    >= ${Math.round(COMMON_SHARE * SAMPLE_SIZE * sources.length)}`;
  const matches = matchesIn(sources, { allWords: sql`all_words`, rareWords: sql`rare_words` });
  const { rows } = await sql`
    with sample as materialized (${unionOf(sources, sampleOf)}),
    search as materialized (
      select all_words, ${isCommon(sql`all_words`)} as common,
        (select coalesce(string_agg(word, ' & ')::tsquery, all_words)
          from string_to_table(all_words::text, ' & ') as word
          where not ${isCommon(sql`word::tsquery`)}) as rare_words
      from search_for(${typed}) as all_words)
    select * from search, lateral (
      select count(*), coalesce(array_agg(key), '{}')::text as keys
      from (${matches} limit ${MOST_NAMED + 1}) as matches where not common) as found`.execute(db);
  return rows[0];
}

/**
 * Makes `search(db, typed)`, which answers a function for `query.$call`. The list's `column` holds
 * a key of `sources`. `test(allWords)` tests one of its rows; `joins` says that this reads a second.
 */
const searching =
  ({ column, sources, test, joins }) =>
  async (db, typed) => {
    if (!typed?.trim()) return (query) => query;
    const { common, count, keys, ...words } = await survey(db, sources, typed);
    const key = sql.ref(column);
    const where = (condition) => (query) => query.where(condition);
    if (!common && count <= MOST_NAMED) return where(sql`${key} = any(${keys})`);
    // "is true" keeps the matches a set to check rows against, where a join would sort them all.
    if (!common && joins) return where(sql`(${key} in (${matchesIn(sources, words)})) is true`);
    return where(test(words.allWords));
  };

// As a subquery, so that the planner does not guess that hardly any row passes.
const has = ({ table }, words) => sql`(select ${sql.ref(`${table}.words`)} @@ ${words})`;

// `seq` is also the list's order, so only one page of the named rows is read.
const searchingOwnRows = (source) =>
  searching({
    column: "seq",
    sources: [{ ...source, key: "seq" }],
    test: (words) => has(source, words),
  });

/** Narrow users, or vehicles, to those with words that start as typed. */
export const searchUsers = searchingOwnRows(USERS);
export const searchVehicles = searchingOwnRows(VEHICLES);

/** The same for any query with a `userId` column. */
export const searchByCustomer = searching({
  column: "userId",
  sources: [USERS],
  test: (words) => sql`(select users.words @@ ${words} from users where users.id = user_id)`,
  joins: true,
});

/** The same for driver links joined to their users. The partner account's name and id count too. */
export const searchByDriver = searching({
  column: "userId",
  sources: [USERS, PARTNER_ACCOUNTS],
  test: (words) => sql`(${has(PARTNER_ACCOUNTS, words)} or ${has(USERS, words)})`,
  joins: true,
});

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
