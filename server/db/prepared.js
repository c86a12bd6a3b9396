import DataLoader from "dataloader";
import { sql } from "kysely";

const BATCH_SIZE = 16;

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

function prepare({ db, pool }, types, build) {
  const names = Object.keys(types);
  const columns = names.map((name, at) =>
    sql.raw(`(given ->> ${at})::${types[name]} as value${at}`),
  );
  const slots = Object.fromEntries(names.map((name, at) => [name, sql.raw(`value${at}`)]));
  // The inner select hides the batch's size, or the database would plan anew for each. The offset
  // has each value read once, not again for every row that it is compared with.
  const { sql: text } = sql`select answer.*
    from (select place, ${sql.join(columns)}
      from unnest((select $1::jsonb[])) with ordinality as batch (given, place) offset 0) as asked,
      lateral ${build(slots)} as answer
    order by place`.compile(db);
  statementCount += 1;
  const statement = { name: `batch ${statementCount}`, text };
  const asJson = (values) => JSON.stringify(names.map((name) => values[name]));
  return new DataLoader((batch) => runPrepared(pool, statement, [batch.map(asJson)]), {
    cache: false,
    maxBatchSize: BATCH_SIZE,
  });
}

/**
 * Makes `run(shape, values)` for a one-row query that is too hot to build, plan and send for each
 * call. Calls that arrive together share one prepared statement. `build(shape, slots)` runs once for
 * each shape and set of given values, so a shape must have few forms; a slot stands for the value
 * of that name, whose SQL type is in `types`. The query may hold no other parameter, and
 * values must be checked first, since one that the database refuses fails its whole batch.
 */
export function batchedQuery(ctx, types, build) {
  const loaders = new Map();
  return function run(shape, values) {
    const given = Object.keys(types).filter((name) => values[name] !== undefined);
    const key = `${Object.values(shape)} ${given}`;
    if (!loaders.has(key)) {
      const givenTypes = Object.fromEntries(given.map((name) => [name, types[name]]));
      loaders.set(
        key,
        prepare(ctx, givenTypes, (slots) => build(shape, slots)),
      );
    }
    return loaders.get(key).load(values);
  };
}
