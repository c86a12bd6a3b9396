import { sql } from "kysely";
import { MINUTE } from "./clock.js";
import { createLane } from "./sweep-lane.js";

const UNANSWERED_MS = MINUTE;

/**
 * Runs timed work. A job is `{ table, column, run(ctx, id) }`: a row is due once its column has
 * passed. `run` must be safe to repeat, and must leave the column empty or at its next time.
 * The sweep only starts work: each job has a lane of its own, and lanes run side by side.
 */
export function createSweeper(ctx, jobs) {
  const lanes = jobs.map((job) => createLane(ctx, job));
  let turn = Promise.resolve();
  let timer;
  let stopped = false;
  let askingSince;

  async function dueTimes() {
    const times = jobs.map(
      ({ table, column }) => sql`(select min(${sql.ref(column)}) from ${sql.table(table)})`,
    );
    askingSince ??= ctx.clock.wall();
    const { rows } = await sql`select array[${sql.join(times)}] as times`.execute(ctx.db);
    askingSince = undefined;
    return rows[0].times;
  }

  const takeDue = (times) => Promise.all(lanes.map((lane, index) => lane.take(times[index])));
  const finishWorkInHand = () => Promise.all(lanes.map((lane) => lane.finish()));

  /** Finishes all that is due, and answers when the next work falls due. */
  async function drain() {
    await finishWorkInHand();
    while (!stopped) {
      const times = await dueTimes();
      const taken = await takeDue(times).finally(finishWorkInHand);
      if (!taken.some(Boolean)) return times.filter(Boolean).sort((a, b) => a - b)[0];
    }
  }

  /** Gives `work` the sweep to itself. */
  function exclusively(work) {
    const result = turn.then(() => work(drain));
    turn = result.catch(() => {});
    return result;
  }

  function start(everyMs) {
    const report = (err) => ctx.log.error({ err }, "sweep failed");
    timer = setTimeout(async () => {
      await exclusively(async () => void takeDue(await dueTimes()).catch(report)).catch(report);
      if (!stopped) start(everyMs);
    }, everyMs);
  }

  async function stop() {
    stopped = true;
    clearTimeout(timer);
    for (const lane of lanes) lane.close();
    await turn;
    await finishWorkInHand();
  }

  /** Whether work cannot be found, taken or ended. A backlog that moves is not a stall. */
  const isStalled = () =>
    [askingSince, ...lanes.map((lane) => lane.claimingSince())].some(
      (since) => since && ctx.clock.wall() - since > UNANSWERED_MS,
    ) || lanes.some((lane) => lane.isStuck());

  return { exclusively, start, stop, isStalled };
}
