import assert from "node:assert/strict";
import { after, test } from "node:test";
import { signWebhook } from "../../../demo/webhooks.js";
import {
  breakProvider,
  dropWebhooks,
  providerStatus,
  reversePayment,
} from "../../testing/faults.js";
import { METHODS } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ SWEEP_EVERY_MS: "86400000" });
after(server.close);
const { ctx, guest, staff } = server;
const provider = ctx.providers.payments;

async function signed(marketId = "chicago") {
  const { customer, subscription } = await server.reach("signed", {
    customer: await server.approved({ marketId }),
  });
  const path = `/subscriptions/${subscription.id}`;
  return {
    customer,
    subscription,
    path,
    intent: () => customer.post(`${path}/payment-intent`),
    pay: (method) => server.pay(customer, subscription, method),
    payments: () => customer.all("/payments"),
    /** The subscription's state, its car's status and its payments' statuses, newest first. */
    async standing() {
      const { state } = await customer.get(path);
      const { status } = await guest.get(`/vehicles/${subscription.vehicleId}`);
      return [state, status, ...(await customer.all("/payments")).map((payment) => payment.status)];
    },
  };
}

test("a decline shows the provider's message, stays signed, and a retry works", async () => {
  const { customer, subscription, path, intent, pay, payments, standing } = await signed();
  const { clientSecret, paymentId } = await intent();
  assert.equal((await server.confirm(clientSecret, METHODS.declined)).status, 402);
  assert.equal(
    (await customer.get(`/payments/${paymentId}`)).failureMessage,
    "Your card was declined.",
  );
  assert.deepEqual(await standing(), ["signed", "held", "failed"]);
  assert.equal((await pay()).holdExpiresAt, subscription.holdExpiresAt);
  assert.deepEqual(await standing(), ["paid", "subscribed", "succeeded", "failed"]);
  const [{ kind, amountCents }] = await payments();
  assert.deepEqual([kind, amountCents], ["upfront", subscription.upfrontCents]);
  await customer.refused("409 wrong_state", "POST", `${path}/payment-intent`);
  await customer.refused("409 wrong_state", "POST", `${path}/cancel`);
});

test("double taps make one charge", async () => {
  const { intent, standing } = await signed();
  const intents = await Promise.all([intent(), intent(), intent()]);
  const answers = await Promise.all(
    intents.map(({ clientSecret }) => server.confirm(clientSecret)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409]);
  assert.deepEqual(await standing(), ["paid", "subscribed", "succeeded"]);
});

test("the payment exists before the provider is called, and a lost reply makes no second intent", async (t) => {
  const { customer, path, intent, payments } = await signed();
  const create = provider.createIntent;
  let lost;
  t.mock.method(
    provider,
    "createIntent",
    async (request) => {
      lost = await create(request);
      throw new Error("reply lost");
    },
    { times: 1 },
  );
  await customer.refused("503 provider_unavailable", "POST", `${path}/payment-intent`);
  const [{ id }] = await payments();
  const { paymentId, clientSecret } = await intent();
  assert.deepEqual([paymentId, clientSecret], [id, lost.clientSecret]);
});

for (const [moment, arrive] of [
  ["the sweep", () => server.advance({ minutes: 2 })],
  ["the deadline", ({ subscription }) => ctx.clock.moveTo(new Date(subscription.holdExpiresAt))],
  [
    "a cancel",
    ({ customer, path }) => customer.refused("409 wrong_state", "POST", `${path}/cancel`),
  ],
]) {
  test(`with no webhook, ${moment} finds that it was paid`, async (t) => {
    dropWebhooks(t, server);
    const checkout = await signed();
    assert.equal((await checkout.pay()).state, "signed");
    await arrive(checkout);
    assert.deepEqual(await checkout.standing(), ["paid", "subscribed", "succeeded"]);
  });
}

for (const [moment, arrive] of [
  ["the deadline", () => server.advance({ minutes: 30 })],
  ["a cancel", ({ customer, path }) => customer.post(`${path}/cancel`)],
]) {
  test(`${moment} cancels an open intent, then frees the car`, async () => {
    const checkout = await signed();
    const { clientSecret } = await checkout.intent();
    await arrive(checkout);
    assert.deepEqual(await checkout.standing(), ["cancelled", "available", "failed"]);
    assert.equal((await server.confirm(clientSecret)).status, 409);
  });
}

test("money that still arrives for a cancelled subscription is refunded unasked", async (t) => {
  const { intent, payments, standing } = await signed();
  const { clientSecret } = await intent();
  const mend = breakProvider(t, provider);
  await server.advance({ minutes: 30 });
  assert.equal((await server.confirm(clientSecret)).status, 200);
  mend();
  await server.advance({ minutes: 30 });
  assert.deepEqual(await standing(), ["cancelled", "available", "refunded"]);
  assert.equal(await providerStatus(server, (await payments())[0]), "refunded");
});

test("webhooks must be signed, and one that lies or repeats changes nothing", async () => {
  const { intent, standing } = await signed();
  const { paymentId } = await intent();
  async function post(secret) {
    const { body, headers } = signWebhook(secret, { key: paymentId, status: "succeeded" });
    return (await guest.send("POST", "/webhooks/payments", body, headers)).status;
  }
  const { paymentsWebhookSecret } = ctx.config;
  assert.deepEqual(
    [await post("forged"), await post(paymentsWebhookSecret), await post(paymentsWebhookSecret)],
    [401, 204, 204],
  );
  assert.deepEqual(await standing(), ["signed", "held", "pending"]);
});

test("a bank debit keeps the hold until it settles", async () => {
  const { customer, path, pay, standing } = await signed("dallas");
  assert.equal((await pay(METHODS.goodBank)).upfrontPayment.processing, true);
  await server.advance({ days: 1 });
  assert.deepEqual(await standing(), ["signed", "held", "pending"]);
  await customer.refused("409 wrong_state", "POST", `${path}/cancel`);
  await customer.refused("409 balance_due", "DELETE", "/me");
  await server.advance({ days: 1, minutes: 1 });
  assert.deepEqual(await standing(), ["paid", "subscribed", "succeeded"]);
});

test("a failed debit frees the car, and that user then pays by card", async () => {
  const { customer, pay, standing } = await signed("dallas");
  await pay(METHODS.failingBank);
  await server.advance({ days: 2, minutes: 1 });
  assert.deepEqual(await standing(), ["cancelled", "available", "failed"]);
  assert.equal((await customer.all("/notifications"))[0].kind, "payment_failed");
  const { subscription } = await server.reach("signed", { customer });
  assert.equal(
    (await server.pay(customer, subscription, METHODS.goodBank)).upfrontPayment.processing,
    false,
  );
  assert.equal((await server.pay(customer, subscription)).state, "paid");
});

test("a debit that is still processing after seven days is flagged", async (t) => {
  const { customer, path, pay } = await signed("dallas");
  await pay(METHODS.goodBank);
  const mend = breakProvider(t, provider);
  const after = async (days) => {
    await server.advance({ days, minutes: 1 });
    const { state, flagged } = await customer.get(path);
    return [state, flagged];
  };
  assert.deepEqual(await after(6), ["signed", false]);
  assert.deepEqual(await after(1), ["signed", true]);
  mend();
  assert.deepEqual(await after(1), ["paid", false]);
});

test("a payment reversed after it succeeded is owed again and flags the subscription", async () => {
  const { customer, subscription, path, pay, payments } = await signed("dallas");
  await pay();
  await reversePayment(server, (await payments())[0]);
  const { state, flagged, balanceDueCents } = await customer.get(path);
  assert.deepEqual([state, flagged, balanceDueCents], ["paid", true, subscription.upfrontCents]);
  assert.equal((await customer.post("/billing/pay")).balanceDueCents, 0);
  assert.deepEqual(
    (await payments()).map(({ status }) => status),
    ["succeeded", "failed"],
  );
});

test("an agent's cancel refunds, and frees the car", async () => {
  const { customer, subscription, path, pay, payments, standing } = await signed("dallas");
  await staff.refused("409 wrong_state", "POST", `/staff${path}/cancel`);
  await pay();
  await server.schedule(customer, subscription);
  assert.deepEqual((await staff.post(`/staff${path}/cancel`)).appointments, []);
  assert.deepEqual(await standing(), ["cancelled", "available", "refunded"]);
  assert.equal(await providerStatus(server, (await payments())[0]), "refunded");
});

test("a car with no upfront fee still saves a method", async () => {
  const customer = await server.approved({ marketId: "denver" });
  const vehicle = await server.cheapestCar(customer);
  await staff.patch(`/staff/vehicles/${vehicle.id}`, { upfrontCents: 0 });
  assert.equal((await server.reach("paid", { customer, vehicle })).subscription.state, "paid");
  assert.equal((await customer.get("/billing")).method.label, "Visa ending in 4242");
});
