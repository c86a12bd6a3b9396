import { detachMethod, reversePayment, winDispute } from "../server/testing/faults.js";
import { postJson } from "./cluster.js";

const reason = "For the fault run";

/** What banks, the partner and staff do to one customer, unasked. */
export function createMishaps({ account, dice, cluster }) {
  const bank = { ctx: cluster };
  const disputes = [];

  async function lastPaid(me) {
    const { items } = await me.get("/payments?limit=5");
    return items.find(({ stage }) => stage === "succeeded");
  }

  async function dispute({ me }) {
    const payment = await lastPaid(me);
    disputes.push(payment);
    await reversePayment(bank, payment);
    cluster.count("disputes");
  }

  /** Ends the open disputes, half of them in the operator's favour. */
  async function decideDisputes() {
    for (const payment of disputes.splice(0).filter(() => dice.chance(0.5))) {
      await winDispute(bank, payment);
      cluster.count("disputes won");
    }
  }

  async function killMethod({ me }) {
    await detachMethod(bank, await lastPaid(me));
    cluster.count("methods detached");
  }

  async function refund({ server, me }) {
    const { items } = await me.get("/payments?limit=5");
    const { id } = items.find(({ stage }) => ["succeeded", "refund_failed"].includes(stage));
    await server.staff.post(`/staff/payments/${id}/refund`, { reason });
  }

  async function waive({ server, subscription }) {
    const { items } = await server.staff.get(`/staff/bills?subscriptionId=${subscription.id}`);
    await server.staff.post(`/staff/bills/${items[0].id}/waive`, { reason });
  }

  const end = ({ server, path }) => server.staff.post(`/staff${path}/end`, { reason });

  const revokeLink = () =>
    account.partner &&
    postJson(`${cluster.standInOrigins.partner}/partner-accounts/${account.partner.email}`, {
      status: "revoked",
    });

  const ODDS = [
    [0.1, dispute],
    [0.05, killMethod],
    [0.06, refund],
    [0.02, end],
    [0.3, revokeLink],
  ];

  const any = (step) => ODDS.find(([odds]) => dice.chance(odds))?.[1](step);
  return { any, dispute, decideDisputes, waive };
}
