import { sql } from "kysely";
import pMap from "p-map";
import { later, MINUTE } from "./clock.js";

const BATCH = 100;
const CONCURRENCY = 10;
const LEASE_MS = MINUTE;

// Claiming pushes the due time ahead, so work that a crash interrupts falls due again.
async function claim({ db, clock }, { table, column }) {
  const now = clock.now();
  const due = db
    .selectFrom(table)
    .select("id")
    .where(column, "<=", now)
    .orderBy(column)
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable(table)
    .set(column, later(now, LEASE_MS))
    .where(sql`id = any(array(${due}))`)
    .returning("id")
    .execute();
}

/**
 * Runs timed work. A job is `{ table, column, run(ctx, id) }`: a row is due once its column has
 * passed. `run` must be safe to repeat, and must leave the column empty or at its next time.
 */
export function createSweeper(ctx, jobs) {
  let turn = Promise.resolve();
  let timer;
  let stopped = false;

  async function dueTimes() {
    const times = jobs.map(
      ({ table, column }) => sql`(select min(${sql.ref(column)}) from ${sql.table(table)})`,
    );
    const { rows } = await sql`select array[${sql.join(times)}] as times`.execute(ctx.db);
    return rows[0].times;
  }

  async function runBatch(job) {
    const rows = await claim(ctx, job);
    const run = ({ id }) =>
      job.run(ctx, id).catch((err) => ctx.log.error({ err, table: job.table, id }, "job failed"));
    await pMap(rows, run, { concurrency: CONCURRENCY });
    return rows.length;
  }

  /** Finishes all that is due, and answers when the next work falls due. */
  async function drain() {
    while (!stopped) {
      const times = await dueTimes();
      const now = ctx.clock.now();
      let claimed = 0;
      for (const [index, job] of jobs.entries()) {
        if (times[index] && times[index] <= now && !stopped) claimed += await runBatch(job);
      }
      if (claimed === 0) return times.filter(Boolean).sort((a, b) => a - b)[0];
    }
  }

  /** Gives `work` the sweep to itself. */
  function exclusively(work) {
    const result = turn.then(() => work(drain));
    turn = result.catch(() => {});
    return result;
  }

  function start(everyMs) {
    timer = setTimeout(async () => {
      await exclusively(drain).catch((err) => ctx.log.error({ err }, "sweep failed"));
      if (!stopped) start(everyMs);
    }, everyMs);
  }

  async function stop() {
    stopped = true;
    clearTimeout(timer);
    await turn;
  }

  return { exclusively, start, stop };
}
