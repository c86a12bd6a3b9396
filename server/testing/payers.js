import { addDays } from "../../rules/days.js";

// Spread out, so that one test file does not run out of cars.
const MARKETS = ["chicago", "dallas", "denver", "boston"];

/** Makes `reach(state, method)`: a new customer in that state, with ways to read and upset their money. */
export function createPayers(server) {
  const { staff } = server;
  let customers = 0;
  return async function reach(state, method) {
    const approved = await server.approved({
      marketId: MARKETS[(customers += 1) % MARKETS.length],
    });
    const { customer, subscription } = await server.reach(state, { customer: approved, method });
    const path = `/subscriptions/${subscription.id}`;
    const payments = async () => (await customer.all("/payments")).reverse();
    return {
      customer,
      subscription,
      path,
      payments,
      stages: async () => (await payments()).map(({ stage }) => stage),
      flags: async () => (await staff.get(`/staff${path}`)).flags,
      told: async () => (await customer.all("/notifications")).map(({ kind }) => kind),
      owed: async () => (await customer.get("/billing")).balanceDueCents,
      toChargeDay: (days = 0) =>
        server.moveClock(`${addDays(subscription.nextChargeDate, days)}T18:00:00Z`),
      async dispute(status, index = 0) {
        const { providerRef } = (await payments())[index];
        await staff.put(`/demo/provider-charges/${providerRef}`, { status });
      },
      async decline() {
        const [scan] = await customer.all("/license-scans");
        await staff.post(`/staff/license-scans/${scan.id}/decision`, { decision: "declined" });
      },
    };
  };
}
