import { sql } from "kysely";

const DEADLOCK = "40P01";
const TRIES = 3;

/** Runs `work` in a transaction, again if PostgreSQL chose it to break a deadlock. */
export async function transaction(db, work) {
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (error.code !== DEADLOCK || tries === TRIES) throw error;
    }
  }
}

/** Makes transactions that name the same thing take turns, where no row exists to lock. */
export const lockName = (trx, name) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);

export const isDuplicate = (error, constraint) =>
  error.code === "23505" && error.constraint === constraint;
