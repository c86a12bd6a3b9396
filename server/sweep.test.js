import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { DAY, later, MINUTE } from "./clock.js";
import { findRow, insertRow, updateRow } from "./db/rows.js";
import { createSweeper } from "./sweep.js";
import { hangProvider } from "./testing/faults.js";
import { startServer } from "./testing/server.js";
import { until } from "./testing/until.js";

const server = await startServer({ SWEEP_EVERY_MS: "50", SMTP_URL: "smtp://127.0.0.1" });
after(server.close);
const { ctx, guest } = server;
ctx.providers.mail = { send: async () => {} };
await sql`create table chores (id serial primary key, due_at timestamptz)`.execute(ctx.db);

/** A job whose rows end when the test says, and sweepers for it on a clock that stands still. */
async function chores(t, count) {
  await sql`truncate chores`.execute(ctx.db);
  let now = new Date("2027-01-01");
  const clock = { now: () => now, wall: () => now };
  const ids = [];
  while (ids.length < count) ids.push((await insertRow(ctx.db, "chores", { dueAt: now })).id);
  const begun = [];
  const endings = new Map();
  let holding = true;
  async function run({ db }, id) {
    begun.push(id);
    if (holding) await new Promise((end) => endings.set(id, end));
    await updateRow(db, "chores", id, { dueAt: null });
  }
  function endAll() {
    holding = false;
    for (const end of endings.values()) end();
  }
  function newSweeper() {
    const job = { table: "chores", column: "dueAt", run };
    const sweeper = createSweeper({ ...ctx, clock, log: { error() {} } }, [job]);
    t.after(() => (endAll(), sweeper.stop()));
    return sweeper;
  }
  return { ids, begun, endings, endAll, newSweeper, clock, pass: (ms) => (now = later(now, ms)) };
}

test("bills go out while the partner and the mail server hang", async (t) => {
  const driver = await server.linked();
  const { customer, subscription } = await server.reach("active");
  const partner = hangProvider(t, ctx.providers.partner, ["profile"]);
  const mail = hangProvider(t, ctx.providers.mail, ["send"]);
  await server.staff.post(`/staff/chats/${driver.id}`, { body: "Hi" });
  await ctx.clock.moveTo(later(ctx.clock.now(), 2 * DAY));
  await until(() => partner.isAsked() && mail.isAsked());

  await ctx.clock.moveTo((await findRow(ctx.db, "subscriptions", subscription.id)).billDueAt);
  await until(async () => {
    const [{ kind, status }] = await customer.all("/payments");
    return kind === "monthly" && status === "succeeded";
  });
  assert.deepEqual(await guest.get("/health"), { status: "ok" });
});

test("one slow row holds up no other row of its job", async (t) => {
  const { ids, begun, endings, newSweeper } = await chores(t, 50);
  newSweeper().start(10);
  await until(() => {
    for (const id of begun.slice(1)) endings.get(id)();
    return begun.length >= ids.length;
  });
  assert.deepEqual(new Set(begun), new Set(ids));
});

test("work that outlasts a lease keeps it, so a second server does not do it too", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const { ids, begun, endAll, newSweeper, clock, pass } = await chores(t, 15);
  const draining = newSweeper().exclusively((drain) => drain());
  await until(() => begun.length > 0);
  for (let round = 0; round < 4; round += 1) {
    pass(40_000);
    const { dueAt } = await findRow(ctx.db, "chores", ids.at(-1));
    assert.ok(dueAt > clock.now());
    t.mock.timers.tick(20_000);
    const leasedUntil = later(clock.now(), MINUTE);
    await until(async () => +(await findRow(ctx.db, "chores", ids.at(-1))).dueAt === +leasedUntil);
  }
  await newSweeper().exclusively((drain) => drain());
  endAll();
  await draining;
  assert.deepEqual(begun.toSorted(), ids.toSorted());
});

test("a piece of work that never ends is a stall, and a slow one is not", async (t) => {
  const { begun, endAll, newSweeper, pass } = await chores(t, 1);
  const sweeper = newSweeper();
  const draining = sweeper.exclusively((drain) => drain());
  await until(() => begun.length > 0);
  pass(9 * MINUTE);
  await until(() => !sweeper.isStalled());
  pass(2 * MINUTE);
  assert.equal(sweeper.isStalled(), true);
  endAll();
  await draining;
  assert.equal(sweeper.isStalled(), false);
});

for (const [failure, breakIt, mendIt] of [
  ["found", "rename column due_at to lost", "rename column lost to due_at"],
  ["taken", "add constraint full_up check (false) not valid", "drop constraint full_up"],
]) {
  test(`health fails once due work cannot be ${failure} for a minute, and recovers`, async (t) => {
    const { endAll, newSweeper, pass } = await chores(t, 1);
    const sweeper = newSweeper();
    t.mock.method(ctx.sweeper, "isStalled", sweeper.isStalled);
    const sweep = () => sweeper.exclusively((drain) => drain());
    await sql.raw(`alter table chores ${breakIt}`).execute(ctx.db);
    await assert.rejects(sweep());
    await guest.get("/health");
    pass(MINUTE + 1);
    await assert.rejects(sweep());
    await guest.refused("503 timed_work_stalled", "GET", "/health");

    await sql.raw(`alter table chores ${mendIt}`).execute(ctx.db);
    endAll();
    await sweep();
    await guest.get("/health");
  });
}
