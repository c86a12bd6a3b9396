import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);

for (const state of ["paid", "scheduled", "active", "returning"]) {
  test(`deletion is refused while ${state}`, async () => {
    const { customer } = await server.reach(state);
    const { message } = await customer.refused("409 subscription_active", "DELETE", "/me");
    assert.match(message, /active subscription/);
  });
}

async function tablesHolding(text) {
  const { db } = server.ctx;
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } =
      await sql`select 1 from ${sql.table(name)} t where t::text ilike ${`%${text}%`}`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding.sort();
}

test("deletion releases a hold and erases all but the contract, payments and the license's hash", async () => {
  const customer = await server.approved(
    { name: "Quillon", email: "quillon@example.com", phone: "312 555 0177" },
    { lastName: "QUILLON", licenseNumber: "QUILLON77" },
  );
  const { subscription } = await server.reach("signed", { customer });
  const { clientSecret } = await customer.post(`/subscriptions/${subscription.id}/payment-intent`);
  await customer.post("/chat", { clientId: "a", body: "Quillon here" });
  await customer.post("/waitlist", { marketId: null, area: "Quillonville" });
  await customer.put(`/saved-vehicles/${subscription.vehicleId}`);

  await customer.delete("/me");
  assert.equal((await server.guest.get(`/vehicles/${subscription.vehicleId}`)).status, "available");
  assert.equal((await server.confirm(clientSecret)).status, 409);
  assert.deepEqual(await tablesHolding("quillon"), ["signatures"]);
  assert.deepEqual(await tablesHolding("555 0177"), []);
  assert.deepEqual(await tablesHolding(customer.id), [
    "former_licenses",
    "payments",
    "provider_intents",
    "subscriptions",
    "users",
  ]);
  assert.notEqual((await server.signUp({ email: customer.email })).id, customer.id);
});
