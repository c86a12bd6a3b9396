import { sql } from "kysely";

let statementCount = 0;

/** Runs `{ name, text }`, which each connection parses and plans only once. Answers the rows. */
export async function runPrepared(pool, statement, values) {
  const client = await pool.connect();
  try {
    return (await client.query({ ...statement, values })).rows;
  } finally {
    client.release();
  }
}

function compile(db, build, shape, given) {
  const slots = Object.fromEntries(given.map((slot) => [slot, sql.val({ slot })]));
  const { sql: text, parameters } = build(db, shape, slots).compile();
  statementCount += 1;
  return { statement: { name: `prepared ${statementCount}`, text }, parameters };
}

/**
 * Makes `run(ctx, shape, values)` for a query too hot to build on every call. `build(db, shape,
 * slots)` runs once for each shape and set of given values, with a placeholder for each of those.
 * So a shape must have few forms. Column names come back as the database has them.
 */
export function preparedQuery(build) {
  const compiled = new Map();
  return function run({ db, pool }, shape, values) {
    const given = Object.keys(values).filter((name) => values[name] !== undefined);
    const key = `${Object.values(shape)} ${given}`;
    if (!compiled.has(key)) compiled.set(key, compile(db, build, shape, given));
    const { statement, parameters } = compiled.get(key);
    const filled = parameters.map((value) => (value?.slot ? values[value.slot] : value));
    return runPrepared(pool, statement, filled);
  };
}
