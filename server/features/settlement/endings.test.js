import assert from "node:assert/strict";
import { after, test } from "node:test";
import { signWebhook } from "../../../demo/webhooks.js";
import { breakProvider, detachMethod, providerStatus } from "../../testing/faults.js";
import { METHODS } from "../../testing/journeys.js";
import { createPayers } from "../../testing/payers.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ SWEEP_EVERY_MS: "86400000" });
after(server.close);
const { ctx, staff } = server;
const provider = ctx.providers.payments;
const reach = createPayers(server);

for (const [what, method, spoil] of [
  ["a detached method", METHODS.good, (paid) => detachMethod(server, paid)],
  ["a card that wants its holder present", METHODS.asksHolder, () => {}],
]) {
  test(`${what} fails its three tries, and the bill is then paid in the sheet`, async () => {
    const driver = await reach("active", method);
    const { customer, subscription, stages, flags, owed } = driver;
    await spoil((await driver.payments())[0]);
    await driver.toChargeDay(6);
    assert.deepEqual(await stages(), ["succeeded", "failed", "failed", "failed"]);
    assert.deepEqual([await flags(), await owed()], [["unpaid"], subscription.monthlyCents]);

    const sheet = await customer.post("/billing/payment-intent");
    assert.deepEqual([sheet.amountCents, await owed()], Array(2).fill(subscription.monthlyCents));
    assert.equal((await customer.post("/billing/payment-intent")).paymentId, sheet.paymentId);
    await server.confirm(sheet.clientSecret, method);
    assert.deepEqual(
      [(await stages()).slice(4), await flags(), await owed()],
      [["succeeded"], [], 0],
    );
    await customer.refused("409 wrong_state", "POST", "/billing/payment-intent");
  });
}

test("a sheet left open for a bill gives way to Pay now, or closes by itself", async () => {
  const { customer, dispute, stages } = await reach("paid");
  await dispute("reversed");
  await customer.post("/billing/payment-intent");
  await server.advance({ minutes: 120 });
  const { clientSecret } = await customer.post("/billing/payment-intent");
  await customer.post("/billing/pay");
  assert.equal((await server.confirm(clientSecret)).status, 409);
  assert.deepEqual(await stages(), ["reversed", "cancelled", "cancelled", "succeeded"]);
});

test("a charge that the provider is silent about is flagged after a day, until it settles", async (t) => {
  const { customer, subscription, toChargeDay, stages, flags, told } = await reach("active");
  await toChargeDay(-1);
  const mend = breakProvider(t, provider);
  await toChargeDay();
  const { pendingCents, pendingStage } = await customer.get("/billing");
  assert.deepEqual(
    [pendingCents, pendingStage, await flags()],
    [subscription.monthlyCents, "checking", []],
  );
  await toChargeDay(1);
  assert.deepEqual(await flags(), ["unsettled"]);
  await toChargeDay(4);
  assert.equal((await told()).filter((kind) => kind === "payment_delayed").length, 1);
  mend();
  await toChargeDay(5);
  assert.deepEqual([await stages(), await flags()], [["succeeded", "succeeded"], []]);
});

test("a refund is claimed only once the provider has made it, and is flagged while it is silent", async (t) => {
  const { customer, path, stages, flags, told } = await reach("paid");
  const mend = breakProvider(t, provider);
  await staff.post(`/staff${path}/cancel`);
  await server.advance({ days: 1, minutes: 1 });
  assert.deepEqual([await stages(), await flags()], [["refund_pending"], ["unsettled"]]);
  assert.deepEqual((await told()).slice(0, 2), ["payment_delayed", "subscription_cancelled"]);
  await customer.refused("409 balance_due", "DELETE", "/me");
  mend();
  await server.advance({ days: 1 });
  assert.deepEqual([await stages(), await flags()], [["refunded"], []]);
  assert.equal((await told())[0], "payment_refunded");
});

test("a refund that fails later is flagged, and never called made", async () => {
  const { path, stages, flags, told, payments } = await reach("paid", METHODS.refundFails);
  await staff.post(`/staff${path}/cancel`);
  assert.deepEqual([await stages(), await flags()], [["refund_pending"], []]);
  await server.advance({ days: 10 });
  assert.deepEqual([await stages(), await flags()], [["refund_failed"], ["refund_failed"]]);
  assert.deepEqual((await told()).slice(0, 3), [
    "refund_failed",
    "refund_pending",
    "subscription_cancelled",
  ]);
  assert.equal(await providerStatus(server, (await payments())[0]), "succeeded");
});

test("a refund that was reported as made can still fail, and staff can try it again", async (t) => {
  const { path, stages, flags, payments } = await reach("paid", METHODS.refundFails);
  const { refund } = provider;
  const hasty = async (...given) => ({ ...(await refund(...given)), status: "refunded" });
  t.mock.method(provider, "refund", hasty, { times: 1 });
  await staff.post(`/staff${path}/cancel`);
  assert.deepEqual(await stages(), ["refunded"]);
  await server.advance({ days: 3 });
  assert.deepEqual([await stages(), await flags()], [["refund_failed"], ["refund_failed"]]);
  await staff.post(`/staff/payments/${(await payments())[0].id}/refund`, { reason: "A new card" });
  assert.deepEqual([await stages(), await flags()], [["refund_pending"], []]);
});

test("a declined Pay now before the due day starts no retries, and is no debt until then", async () => {
  const returned = await reach("returned", METHODS.failsMonthly);
  const { customer, toChargeDay, stages, flags } = returned;
  await customer.post("/billing/pay");
  await toChargeDay(-1);
  assert.deepEqual([await stages(), await flags()], [["succeeded", "failed"], []]);
  const { subscription: next } = await server.reach("scheduled", {
    customer,
    method: METHODS.failsMonthly,
  });

  await toChargeDay(3);
  assert.deepEqual([(await stages()).slice(3), await flags()], [["failed", "failed"], []]);
  await toChargeDay(6);
  assert.deepEqual(await flags(), ["unpaid"]);
  const path = `/staff/subscriptions/${next.id}`;
  await staff.refused("409 balance_due", "POST", `${path}/handover`);
  await staff.post(`${path}/cancel`);
  const vehicleId = (await server.cheapestCar(customer)).id;
  await customer.refused("409 balance_due", "POST", "/subscriptions", { vehicleId });
});

test("a car is neither ready nor handed over after a reversed fee or a decline", async () => {
  const { customer, path, dispute, decline } = await reach("scheduled");
  const refusedBoth = async (refusal) => {
    for (const step of ["ready", "handover"])
      await staff.refused(refusal, "POST", `/staff${path}/${step}`);
  };
  await dispute("reversed");
  await refusedBoth("409 balance_due");
  await customer.post("/billing/pay");
  await staff.post(`/staff${path}/ready`);
  await decline();
  await refusedBoth("409 not_approved");
});

test("a shopper declined after signing cannot pay, even in a sheet that was open", async () => {
  const { customer, path, decline } = await reach("signed");
  const { clientSecret } = await customer.post(`${path}/payment-intent`);
  await decline();
  assert.equal((await server.confirm(clientSecret)).status, 409);
  await customer.refused("409 not_approved", "POST", `${path}/payment-intent`);
});

test("a debit that lands after a decline is refunded, and the car is freed", async () => {
  const { customer, subscription, path, decline, stages, told } = await reach("signed");
  await server.pay(customer, subscription, METHODS.goodBank);
  await decline();
  await server.advance({ days: 3 });
  const { state, cancelReason } = await customer.get(path);
  assert.deepEqual([state, cancelReason, await stages()], ["cancelled", "declined", ["refunded"]]);
  assert.ok(!(await told()).includes("payment_succeeded"));
});

test("a payment that only the provider knows waits for staff, until they close or refund it", async () => {
  const { customer } = await reach("paid");
  const charge = (key) =>
    provider.charge({
      key,
      customerKey: customer.id,
      amountCents: 12_34,
      methodRef: "pm_card_4242",
    });
  const [told, untold] = [await charge("by hand 1"), await charge("by hand 2")];
  const { body, headers } = signWebhook(ctx.config.paymentsWebhookSecret, {
    ref: told.ref,
    key: told.key,
  });
  await server.guest.post("/webhooks/payments", body, headers);
  const queue = () => staff.all("/staff/queues/unknown");
  const [first] = await queue();
  assert.deepEqual(
    [first.providerRef, first.amountCents, first.customer.id],
    [told.ref, 12_34, customer.id],
  );

  await staff.post(`/staff/unknown-payments/${first.id}/close`, { reason: "A parking fine" });
  await server.advance({ days: 7 });
  assert.deepEqual(
    (await queue()).map(({ providerRef }) => providerRef),
    [untold.ref],
  );
  await provider.refund(untold.ref, "by hand");
  await server.advance({ days: 7 });
  assert.deepEqual(await queue(), []);
});
