import assert from "node:assert/strict";
import { after, test } from "node:test";
import { dropWebhooks, providerStatus, reversePayment } from "../../testing/faults.js";
import { METHODS } from "../../testing/journeys.js";
import { createPayers } from "../../testing/payers.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ SWEEP_EVERY_MS: "86400000" });
after(server.close);
const { ctx, staff } = server;
const provider = ctx.providers.payments;
const reach = createPayers(server);

for (const [what, index, arrange] of [
  ["upfront fee", 0, () => reach("paid")],
  ["month", 1, () => reach("active").then((driver) => driver.toChargeDay().then(() => driver))],
]) {
  test(`a dispute over the ${what} that is won after a second payment gives one back`, async () => {
    const { customer, dispute, stages, payments, flags, owed } = await arrange();
    await dispute("reversed", index);
    await customer.post("/billing/pay");
    await dispute("succeeded", index);
    assert.deepEqual((await stages()).slice(index), ["refunded", "succeeded"]);
    assert.equal(await providerStatus(server, (await payments())[index]), "refunded");
    assert.deepEqual([await flags(), await owed()], [[], 0]);
  });

  test(`a dispute over the ${what} that is won first settles the debt, as often as it turns`, async () => {
    const { dispute, stages, flags, owed, told, payments } = await arrange();
    for (let turn = 0; turn < 2; turn += 1) {
      await dispute("reversed", index);
      const { amountCents } = (await payments())[index];
      assert.deepEqual([await flags(), await owed()], [["reversed"], amountCents]);
      await dispute("succeeded", index);
      assert.deepEqual([await flags(), await owed(), (await told())[0]], [[], 0, "dispute_closed"]);
    }
    assert.deepEqual((await stages()).slice(index), ["succeeded"]);
  });
}

test("a dispute won while a debit is on its way keeps the money in hand, and gives the debit back", async () => {
  const { customer, dispute, stages } = await reach("paid");
  await dispute("reversed");
  await server.confirm(
    (await customer.post("/billing/payment-intent")).clientSecret,
    METHODS.goodBank,
  );
  await dispute("succeeded");
  await server.advance({ days: 3 });
  assert.deepEqual(await stages(), ["succeeded", "refunded"]);
});

test("a fee that staff refund before we hear of its reversal is neither owed nor called refunded", async (t) => {
  const { stages, payments, owed, told } = await reach("paid");
  dropWebhooks(t, server);
  const [fee] = await payments();
  await reversePayment(server, fee);
  await server.staff.post(`/staff/payments/${fee.id}/refund`, { reason: "Goodwill" });
  assert.deepEqual([await stages(), await owed()], [["reversed"], 0]);
  assert.ok(!(await told()).includes("payment_refunded"));
});

test("a dispute won after a cancel gives the money back, and none is promised before", async () => {
  const { path, dispute, stages, told } = await reach("paid");
  await dispute("reversed");
  assert.equal((await staff.get(`/staff${path}`)).refundableCents, 0);
  await staff.post(`/staff${path}/cancel`);
  assert.deepEqual([await stages(), (await told())[0]], [["reversed"], "subscription_cancelled"]);
  await dispute("succeeded");
  assert.deepEqual(await stages(), ["refunded"]);
});

test("a dispute whose webhooks are lost is found in the provider's changes", async (t) => {
  const { dispute, stages } = await reach("paid");
  dropWebhooks(t, server);
  for (const status of ["reversed", "succeeded"]) {
    await dispute(status);
    await server.advance({ days: 7 });
    assert.deepEqual(await stages(), [status]);
  }
});

test("an answer that a dispute overtook is not recorded", async (t) => {
  const { dispute, stages, payments } = await reach("paid");
  const { providerRef } = (await payments())[0];
  const { get } = provider;
  async function overtaken(ref) {
    const old = await get(ref);
    await staff.put(`/demo/provider-charges/${providerRef}`, { status: "reversed" });
    return old;
  }
  t.mock.method(provider, "get", overtaken, { times: 1 });
  await dispute("succeeded");
  assert.deepEqual(await stages(), ["reversed"]);
});
