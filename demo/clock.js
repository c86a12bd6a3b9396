import pg from "pg";
import { invalid } from "../server/errors.js";

const CHANNEL = "demo_clock";
const RECONNECT_MS = 250;

// Servers that share a PostgreSQL hear of each move at once.
function followMoves(databaseUrl, onMove, refresh) {
  let client;
  let closed = false;
  async function listen() {
    if (closed) return;
    client = new pg.Client(databaseUrl);
    client.on("notification", ({ payload }) => onMove(Number(payload)));
    client.on("error", () => {});
    client.once("end", () => setTimeout(listen, RECONNECT_MS).unref());
    const current = client;
    await current
      .connect()
      .then(() => current.query(`listen ${CHANNEL}`))
      .then(refresh)
      .catch(() => current.end());
  }
  const stop = () => {
    closed = true;
    return client.end();
  };
  return listen().then(() => stop);
}

/** Real time plus an offset that is stored in the database and only ever grows. */
export async function openDemoClock(db, databaseUrl) {
  let offset = -Infinity;
  const onMove = (moved) => (offset = Math.max(offset, moved));
  async function refresh() {
    const state = await db
      .selectFrom("demoState")
      .select("clockOffsetMs")
      .executeTakeFirstOrThrow();
    onMove(state.clockOffsetMs);
  }
  await refresh();
  const close = databaseUrl ? await followMoves(databaseUrl, onMove, refresh) : () => {};

  async function moveTo(instant) {
    const wanted = instant - Date.now();
    if (wanted <= offset) return;
    await db
      .updateTable("demoState")
      .set(({ fn, val }) => ({ clockOffsetMs: fn("greatest", ["clockOffsetMs", val(wanted)]) }))
      .returning(({ fn, val }) => fn("pg_notify", [val(CHANNEL), val(String(wanted))]).as("told"))
      .execute();
    onMove(wanted);
  }

  return { now: () => new Date(Date.now() + offset), wall: () => new Date(), moveTo, close };
}

const LATEST = new Date("2900-01-01");

/** Moves to `target` one due time after another, so that each piece of work runs as of its own. */
export const advanceClock = ({ clock, sweeper }, targetFrom) =>
  sweeper.exclusively(async (drain) => {
    const target = targetFrom(clock.now());
    if (target > LATEST) throw invalid("now", "That is too far ahead.");
    for (let next = await drain(); next && next <= target; next = await drain()) {
      await clock.moveTo(next);
    }
    await clock.moveTo(target);
    await drain();
    return clock.now();
  });
