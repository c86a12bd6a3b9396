import { METHODS } from "../server/testing/journeys.js";
import { createMishaps } from "./mishaps.js";

const STEPS_A_DAY = 14;
const METHOD_MIX = [...Array(5).fill(METHODS.good), ...Object.values(METHODS)];

/**
 * One customer's year. Each step reads where the subscription stands and takes the next action, as
 * the app does, so any call may fail or be lost and the story still goes on.
 */
export function createCustomer({ account, dice, days, cluster, anyServer, confirm }) {
  const leavesOn = Math.floor(days * 0.6) + dice.below(days * 0.6);
  // Some come late, so that a restore loses whole subscriptions too.
  let wakesOn = dice.below(dice.chance(0.25) ? days * 0.7 : days / 6);
  const mishaps = createMishaps({ account, dice, cluster });

  // Each answers for how many days to sleep, or nothing to go on at once.
  const STEPS = {
    async none({ me }) {
      // Everyone goes for the same few cars, so that they collide.
      const { items } = await me.get(`/vehicles?marketId=${account.user.marketId}&limit=2`);
      await me.post("/subscriptions", { vehicleId: dice.pick(items).id, replace: true });
    },
    async draft(step) {
      if (dice.chance(0.1)) return STEPS.none(step);
      await step.server.sign(step.me, step.subscription);
    },
    async signed(step) {
      const { me, path, subscription } = step;
      if (subscription.upfrontPayment?.processing) return 1;
      const ask = () => me.post(`${path}/payment-intent`);
      const [{ clientSecret }] = await Promise.all([ask(), ask()]);
      if (dice.chance(0.05)) return 1;
      const rival = dice.pick([() => me.post(`${path}/cancel`), () => STEPS.none(step)]);
      await Promise.all([
        confirm(clientSecret, dice.pick(METHOD_MIX)),
        dice.chance(0.15) && rival(),
      ]);
    },
    async paid(step) {
      const { server, me, path, subscription } = step;
      if (dice.chance(0.08)) await mishaps.dispute(step);
      if (dice.chance(0.1)) await server.staff.post(`/staff${path}/cancel`);
      else await server.schedule(me, subscription);
    },
    async scheduled(step) {
      const { server, path, subscription } = step;
      if (subscription.balanceDueCents > 0) return settleUp(step).then(() => 1);
      await server.staff.post(`/staff${path}/handover`);
    },
    async active(step) {
      const { me, path, subscription, day } = step;
      if (day >= leavesOn) {
        await me.post(`${path}/return`, { returnDate: subscription.earliestReturnDate });
        return 1 + dice.below(12);
      }
      await (subscription.balanceDueCents > 0 ? settleUp(step) : mishaps.any(step));
      await mishaps.decideDisputes();
      return 1 + dice.below(45);
    },
    async returning({ server, me, path }) {
      if (dice.chance(0.1)) await me.delete(`${path}/return`);
      else await server.staff.post(`/staff${path}/return`);
    },
    async returned({ me }) {
      if (dice.chance(0.5)) await me.post("/billing/pay");
      await mishaps.decideDisputes();
      return Infinity;
    },
  };

  // Each way of paying races Pay now, and often the end of a dispute too.
  async function settleUp(step) {
    const { me } = step;
    if (dice.chance(0.1)) return mishaps.waive(step);
    const sheet = dice.pick(["/payment-method-setups", "/billing/payment-intent"]);
    const { clientSecret } = await me.post(sheet);
    await Promise.all([
      confirm(clientSecret, dice.pick(METHOD_MIX)),
      dice.chance(0.5) && me.post("/billing/pay"),
      dice.chance(0.3) && mishaps.decideDisputes(),
    ]);
  }

  async function step(day) {
    const server = anyServer();
    const me = server.callerFor(account.token);
    const [subscription] = (await me.get("/subscriptions?limit=1")).items;
    if (subscription?.state === "cancelled") await mishaps.decideDisputes();
    const act = STEPS[subscription?.state] ?? STEPS.none;
    return act({ server, me, subscription, day, path: `/subscriptions/${subscription?.id}` });
  }

  return {
    isAwake: (day) => wakesOn <= day,
    /** A restore can undo a return, which is then made again. */
    wakeIfGone: () => wakesOn === Infinity && (wakesOn = 0),
    async live(day) {
      for (let steps = 0; steps < STEPS_A_DAY; steps += 1) {
        const sleep = await step(day).catch(() => undefined);
        if (sleep) return void (wakesOn = day + sleep);
      }
    },
  };
}
