// Checkout's calls against the fake and against the real server, so that the two cannot drift apart.
import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { METHODS, PASSWORD, strokesOf } from "../../server/testing/journeys.js";
import { startServer } from "../../server/testing/server.js";
import { createClient } from "./client.js";
import { createFakeClient } from "./fake/index.js";

const server = await startServer();
after(() => server.close());

// Each answers an approved user's client, and ways to play the provider, an agent and the clock.
const WORLDS = {
  async fake() {
    const api = createFakeClient({ getToken: () => token });
    const { world } = api.fake;
    const approved = { approvalStatus: "approved", approvedMonthlyLimitCents: 500_00 };
    const { token } = world.openSession(world.addUser(approved));
    return {
      api,
      decline: () => world.settleUpfront("failed", "Your card was declined."),
      pay: () => world.settleUpfront("succeeded"),
      debit: () => world.settleUpfront("processing"),
      publishTerms: world.publishTerms,
      passMinutes: world.passMinutes,
    };
  },
  async real() {
    const { email } = await server.approved();
    const { token } = await server.guest.post("/auth/login", { email, password: PASSWORD });
    const confirmWith = (method) => (intent) => server.confirm(intent.clientSecret, method);
    return {
      api: createClient({ origin: server.origin, getToken: () => token }),
      decline: confirmWith(METHODS.declined),
      pay: confirmWith(METHODS.good),
      debit: confirmWith(METHODS.goodBank),
      publishTerms: (text) => server.staff.post("/staff/terms", { text }),
      passMinutes: (minutes) => server.advance({ minutes }),
    };
  },
};

const carsOf = async (api) => (await api.listVehicles({ marketId: "chicago", limit: 100 })).items;

async function sign(api, id, points = 20) {
  const { termsVersion } = await api.getContract(id);
  return api.signContract(id, { strokes: strokesOf(points), termsVersion, consent: true });
}

async function signedHold(api) {
  const [car] = await carsOf(api);
  const { id } = await api.startSubscription({ vehicleId: car.id });
  return sign(api, id);
}

for (const [name, enter] of Object.entries(WORLDS)) {
  describe(`the ${name} client`, () => {
    test("holds one car at a time, at the price seen and within the limit", async () => {
      const { api } = await enter();
      const cars = await carsOf(api);
      const start = (car, more) => api.startSubscription({ vehicleId: car.id, ...more });
      await assert.rejects(start(cars.at(-1)), { code: "over_limit" });
      const { upfrontCents, monthlyCents } = cars[0];
      await assert.rejects(start(cars[0], { monthlyCents: 1 }), {
        code: "price_changed",
        extras: { upfrontCents, monthlyCents, priceBasis: "standard", overLimitCents: 0 },
      });

      const { id } = await start(cars[0]);
      assert.equal((await start(cars[0])).id, id);
      await assert.rejects(start(cars[1]), { extras: { subscriptionId: id, replaceable: true } });
      const swapped = await start(cars[1], { replace: true });
      assert.equal((await api.getSubscription(id)).cancelReason, "replaced");
      await assert.rejects(sign(api, swapped.id, 19), { code: "signature_too_short" });
      await assert.rejects(api.createPaymentIntent(swapped.id), { code: "wrong_state" });
      assert.equal((await api.cancelSubscription(swapped.id)).cancelReason, "user");
      assert.equal((await carsOf(api)).length, cars.length);
    });

    test("stays signed after a decline, and pays with a new intent", async () => {
      const { api, decline, pay } = await enter();
      const { id, vehicleId } = await signedHold(api);
      const first = await api.createPaymentIntent(id);
      assert.deepEqual(await api.createPaymentIntent(id), first);
      await decline(first);
      const { failureMessage } = await api.getPayment(first.paymentId);
      assert.equal(failureMessage, "Your card was declined.");
      await pay(await api.createPaymentIntent(id));
      assert.equal((await api.getSubscription(id)).state, "paid");
      assert.equal((await api.getVehicle(vehicleId)).status, "subscribed");
      await assert.rejects(api.cancelSubscription(id), { code: "wrong_state" });
    });

    test("goes back to draft on new terms, and ends after 30 minutes", async () => {
      const { api, publishTerms, passMinutes } = await enter();
      const { id } = await signedHold(api);
      await api.createPaymentIntent(id);
      await publishTerms("Pets ride free.");
      const { state, resignReason, upfrontPayment } = await api.getSubscription(id);
      assert.deepEqual(
        [state, resignReason, upfrontPayment.cancelled],
        ["draft", "terms_changed", true],
      );
      await passMinutes(30);
      await assert.rejects(sign(api, id), { code: "hold_expired" });
    });

    test("keeps the hold while a bank debit is on its way", async () => {
      const { api, debit, passMinutes } = await enter();
      const { id } = await signedHold(api);
      await debit(await api.createPaymentIntent(id));
      await passMinutes(31);
      const { state, upfrontPayment } = await api.getSubscription(id);
      assert.deepEqual([state, upfrontPayment.processing], ["signed", true]);
      await assert.rejects(api.cancelSubscription(id), { code: "wrong_state" });
    });
  });
}

test("the fake's checkout records have the server's fields", async () => {
  async function fieldsFrom(enter) {
    const { api } = await enter();
    const { id } = await signedHold(api);
    const intent = await api.createPaymentIntent(id);
    const subscription = await api.getSubscription(id);
    const { vehicle, upfrontPayment } = subscription;
    const answers = [
      api.getContract(id),
      api.createContractLink(id),
      api.getPayment(intent.paymentId),
    ];
    const records = [
      intent,
      subscription,
      vehicle,
      upfrontPayment,
      ...(await Promise.all(answers)),
    ];
    return records.map((record) => Object.keys(record).sort());
  }
  assert.deepEqual(await fieldsFrom(WORLDS.fake), await fieldsFrom(WORLDS.real));
});
