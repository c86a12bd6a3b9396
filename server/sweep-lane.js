import { sql } from "kysely";
import PQueue from "p-queue";
import { later, MINUTE } from "./clock.js";

const BATCH = 20;
const CONCURRENCY = 10;
const LEASE_MS = MINUTE;
const RENEW_EVERY_MS = LEASE_MS / 3;
const STUCK_MS = 10 * MINUTE;

// Pushes the due time ahead, so work that a crash interrupts falls due again.
async function lease({ db, clock }, { table, column }, choose) {
  const until = later(clock.now(), LEASE_MS);
  const chosen = choose(db.selectFrom(table).select("id")).forUpdate().skipLocked();
  const rows = await db
    .updateTable(table)
    .set(column, until)
    .where(sql`id = any(array(${chosen}))`)
    .returning("id")
    .execute();
  return { ids: rows.map(({ id }) => id), until };
}

const claim = (ctx, job, dueBy) =>
  lease(ctx, job, (rows) => rows.where(job.column, "<=", dueBy).orderBy(job.column).limit(BATCH));

// A row that is done has another time by now, and is left alone.
const renew = (ctx, job, { ids, until }) =>
  lease(ctx, job, (rows) => rows.where(sql`id = any(${ids})`).where(job.column, "=", until));

/** Works through one job's due rows, oldest first and a few at a time. */
export function createLane(ctx, job) {
  const { clock, log } = ctx;
  const queue = new PQueue({ concurrency: CONCURRENCY });
  const batches = new Set();
  let dueBy;
  let taking;
  let claimingSince;
  let closed = false;

  const isStuck = ({ claimedAt }) => clock.wall() - claimedAt > STUCK_MS;

  async function run(id) {
    try {
      if (!closed) await job.run(ctx, id);
    } catch (err) {
      log.error({ err, table: job.table, id }, "job failed");
    }
  }

  // Slow work keeps its lease, so that it is not done twice. Stuck work is let go.
  async function runBatch(leased) {
    const batch = { claimedAt: clock.wall() };
    const renewing = setInterval(async () => {
      if (isStuck(batch)) return log.error({ table: job.table, ids: leased.ids }, "a job is stuck");
      await renew(ctx, job, leased).then(
        (renewed) => (leased = renewed),
        (err) => log.error({ err, table: job.table }, "a lease was not renewed"),
      );
    }, RENEW_EVERY_MS);
    batches.add(batch);
    await queue.addAll(leased.ids.map((id) => () => run(id)));
    batches.delete(batch);
    clearInterval(renewing);
  }

  async function takeAll() {
    for (let taken = 0; ;) {
      await queue.onEmpty();
      if (closed) return taken;
      claimingSince ??= clock.wall();
      const leased = await claim(ctx, job, dueBy);
      claimingSince = undefined;
      if (leased.ids.length === 0) return taken;
      taken += leased.ids.length;
      runBatch(leased);
    }
  }

  return {
    /**
     * Starts the rows that are due now, the first of which is due at `firstDue`, and answers how
     * many. Later ones wait for the next call, or the lane would chase the rows that others are
     * making and working on themselves.
     */
    take(firstDue) {
      dueBy = clock.now();
      if (firstDue && firstDue <= dueBy) taking ??= takeAll().finally(() => (taking = undefined));
      else if (!taking) claimingSince = undefined;
      return taking;
    },
    async finish() {
      await Promise.allSettled([taking]);
      await queue.onIdle();
    },
    /** Rows that have not begun fall due again when their lease ends. */
    close: () => (closed = true),
    claimingSince: () => claimingSince,
    isStuck: () => [...batches].some(isStuck),
  };
}
