import { setTimeout } from "node:timers/promises";
import DataLoader from "dataloader";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import PQueue from "p-queue";
import { MINUTE } from "../../clock.js";
import { pendingPayments } from "../payments/marks.js";
import { expireHold } from "./holds.js";

const WAIT_MS = 2000;
const QUICK_PROVIDER_MS = 250;
const CONCURRENCY = 8;

const atMost = (milliseconds, work) =>
  Promise.race([work, setTimeout(milliseconds, null, { ref: false })]);

const findOverdue = ({ db, clock }) =>
  db
    .selectFrom("subscriptions")
    .select(({ exists }) => [
      "id",
      "userId",
      "vehicleId",
      sql`vehicle ->> 'marketId'`.as("marketId"),
      exists(pendingPayments(db).whereRef("subscriptionId", "=", "subscriptions.id")).as("paying"),
    ])
    .where(sql`state in ('draft', 'signed') and debit_since is null`)
    .where("holdExpiresAt", "<=", clock.now())
    .execute();

function isAbout({ user, params, query, body }, { id, userId, vehicleId }) {
  const named = [user?.id, ...Object.values(params), query.subscriptionId, body?.vehicleId];
  return named.some((name) => [id, userId, vehicleId].includes(name));
}

// A hold with no open payment needs only the database, so any call can afford to end it.
const mayShow = ({ query }, hold) =>
  query.marketId ? query.marketId === hold.marketId : !hold.paying;

/**
 * Makes `endOverdueHolds(request)`, which ends the overdue holds that could change a call's answer.
 * A call about the car or its holder waits each time. One that might merely list the car waits only
 * while the ending is new, so a slow provider or a locked row does not slow call after call.
 */
export function createHoldEnder(ctx) {
  const finder = new DataLoader(async (calls) => Array(calls.length).fill(await findOverdue(ctx)), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
  const [paying, plain] = [1, 2].map(() => new PQueue({ concurrency: CONCURRENCY }));
  // One that failed stays for a while, so that calls do not start it again and again.
  const endings = new LRUCache({ ttl: MINUTE, ttlAutopurge: true });

  function end(hold) {
    if (endings.has(hold.id)) return endings.get(hold.id);
    const whole = (hold.paying ? paying : plain)
      .add(() => expireHold(ctx, hold.id))
      .then(() => endings.delete(hold.id))
      .catch((err) => ctx.log.error({ err, id: hold.id }, "ending a hold failed"));
    const ending = { whole, whileNew: atMost(hold.paying ? QUICK_PROVIDER_MS : WAIT_MS, whole) };
    endings.set(hold.id, ending);
    return ending;
  }

  function waitFor(request, hold) {
    if (isAbout(request, hold)) return atMost(WAIT_MS, end(hold).whole);
    if (mayShow(request, hold)) return end(hold).whileNew;
  }

  return async function endOverdueHolds(request) {
    const overdue = await finder.load("overdue");
    await Promise.all(overdue.map((hold) => waitFor(request, hold)));
  };
}
