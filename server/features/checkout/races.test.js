import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import pMap from "p-map";
import { ON_POSTGRES } from "../../testing/database.js";
import { providerStatus } from "../../testing/faults.js";
import { startServer } from "../../testing/server.js";

describe("races across two servers", ON_POSTGRES, () => {
  let one;
  let two;
  before(async () => {
    one = await startServer();
    two = await startServer(one.env);
  });
  after(async () => {
    await two.close();
    await one.close();
  });

  const viaEither = (index, customer) => (index % 2 ? two : one).callerFor(customer.token);
  const many = (count, make) => pMap(Array(count).keys(), make, { concurrency: 8 });
  const outcomes = (answers) => answers.map(({ body }) => body.error?.code ?? "done").sort();

  test("200 shoppers starting one car leave exactly one hold", async () => {
    const shoppers = await many(200, () => one.approved());
    const { id: vehicleId } = await one.cheapestCar(shoppers[0]);
    const answers = await Promise.all(
      shoppers.map((shopper, index) =>
        viaEither(index, shopper).send("POST", "/subscriptions", { vehicleId }),
      ),
    );
    assert.deepEqual(outcomes(answers), ["done", ...Array(199).fill("vehicle_unavailable")]);
    const holds = await one.ctx.db
      .selectFrom("subscriptions")
      .select("id")
      .where("vehicleId", "=", vehicleId)
      .execute();
    assert.equal(holds.length, 1);
  });

  test("one shopper starting ten cars gets one", async () => {
    const shopper = await one.approved();
    const { items } = await shopper.get("/vehicles?marketId=boston&limit=10");
    const answers = await Promise.all(
      items.map(({ id }, index) =>
        viaEither(index, shopper).send("POST", "/subscriptions", { vehicleId: id }),
      ),
    );
    assert.deepEqual(outcomes(answers), ["done", ...Array(9).fill("subscription_open")]);
  });

  test("a slot cannot be overbooked", async () => {
    const cars = await one.guest.all("/vehicles?marketId=denver&maxCents=50000");
    const paid = await many(10, (index) => one.reach("paid", { vehicle: cars[index] }));
    const [slot] = await paid[0].customer.all(
      `/slots?subscriptionId=${paid[0].subscription.id}&kind=delivery`,
    );
    const booking = {
      kind: "delivery",
      slotStart: slot.slotStart,
      address: "1 Main St, Chicago 60606",
    };
    const answers = await Promise.all(
      paid.map(({ customer, subscription }, index) =>
        viaEither(index, customer).send("POST", "/appointments", {
          ...booking,
          subscriptionId: subscription.id,
        }),
      ),
    );
    assert.deepEqual(outcomes(answers), ["done", ...Array(9).fill("slot_taken")]);
  });

  test("payment racing the deadline ends paid with the car, or cancelled with no money kept", async () => {
    const cars = [];
    for (const market of ["dallas", "houston", "seattle"]) {
      cars.push(...(await one.guest.get(`/vehicles?marketId=${market}&limit=10`)).items);
    }
    const racers = await many(cars.length, async (index) => {
      const racer = await one.reach("signed", { vehicle: cars[index] });
      return {
        ...racer,
        ...(await racer.customer.post(`/subscriptions/${racer.subscription.id}/payment-intent`)),
      };
    });
    const deadline = one.ctx.clock.moveTo(new Date(one.ctx.clock.now().getTime() + 30 * 60_000));
    await Promise.all([
      deadline.then(() => one.guest.get("/health")),
      ...racers.map(({ clientSecret }, index) =>
        setTimeout(index * 15).then(() => two.confirm(clientSecret)),
      ),
    ]);
    await two.advance({ minutes: 10 });

    for (const { customer, subscription, paymentId } of racers) {
      const { state } = await customer.get(`/subscriptions/${subscription.id}`);
      const { status } = await customer.get(`/vehicles/${subscription.vehicleId}`);
      const money = await providerStatus(one, await customer.get(`/payments/${paymentId}`));
      assert.match(
        `${state} ${status} ${money}`,
        /^(paid subscribed succeeded|cancelled available (cancelled|refunded))$/,
      );
    }
  });
});
