import { reversePayment } from "../server/testing/faults.js";
import { METHODS } from "../server/testing/journeys.js";

const STEPS_A_DAY = 14;
const { good, declined, failsMonthly, goodBank, failingBank } = METHODS;
const METHOD_MIX = [good, good, good, good, good, declined, failsMonthly, goodBank, failingBank];

/**
 * One customer's year. Each step reads where the subscription stands and takes the next action, as
 * the app does, so any call may fail or be lost and the story still goes on.
 */
export function createCustomer({ account, dice, days, cluster, anyServer, confirm }) {
  const leavesOn = Math.floor(days * 0.6) + dice.below(days * 0.6);
  let wakesOn = dice.below(days / 6);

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
    async paid({ server, me, path, subscription }) {
      if (dice.chance(0.05)) await server.staff.post(`/staff${path}/cancel`);
      else await server.schedule(me, subscription);
    },
    async scheduled({ server, path }) {
      await server.staff.post(`/staff${path}/handover`);
    },
    async active({ me, path, subscription, day }) {
      if (day >= leavesOn) {
        await me.post(`${path}/return`, { returnDate: subscription.earliestReturnDate });
        return 1 + dice.below(12);
      }
      await meddle(me, subscription);
      return 1 + dice.below(45);
    },
    async returning({ server, me, path }) {
      if (dice.chance(0.1)) await me.delete(`${path}/return`);
      else await server.staff.post(`/staff${path}/return`);
    },
    async returned({ me }) {
      if (dice.chance(0.5)) await me.post("/billing/pay");
      return Infinity;
    },
  };

  async function meddle(me, { balanceDueCents }) {
    if (balanceDueCents > 0) {
      const { clientSecret } = await me.post("/payment-method-setups");
      await Promise.all([confirm(clientSecret, dice.pick(METHOD_MIX)), me.post("/billing/pay")]);
    } else if (dice.chance(0.02)) {
      const [latest] = (await me.get("/payments?limit=1")).items;
      await reversePayment({ ctx: cluster }, latest);
    } else if (account.partner && dice.chance(0.3)) {
      const url = `${cluster.standInOrigins.partner}/partner-accounts/${account.partner.email}`;
      const headers = { "content-type": "application/json" };
      await fetch(url, { method: "POST", headers, body: JSON.stringify({ status: "revoked" }) });
    }
  }

  async function step(day) {
    const server = anyServer();
    const me = server.callerFor(account.token);
    const [subscription] = (await me.get("/subscriptions?limit=1")).items;
    const act = STEPS[subscription?.state] ?? STEPS.none;
    return act({ server, me, subscription, day, path: `/subscriptions/${subscription?.id}` });
  }

  return {
    isAwake: (day) => wakesOn <= day,
    async live(day) {
      for (let steps = 0; steps < STEPS_A_DAY; steps += 1) {
        const sleep = await step(day).catch(() => undefined);
        if (sleep) return void (wakesOn = day + sleep);
      }
    },
  };
}
