// The calls from payment to return, against the fake and against the real server.
import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { addDays } from "../../rules/days.js";
import { strokesOf } from "../../server/testing/journeys.js";
import { startServer } from "../../server/testing/server.js";
import { createClient } from "./client.js";
import { createFakeClient } from "./fake/index.js";

const server = await startServer({ DEMO_NOW: "2027-03-01T18:00:00Z" });
after(() => server.close());

// Each answers the client of a user who has paid, and ways to play an agent and the provider.
const PAID = {
  async fake() {
    const api = createFakeClient({ getToken: () => token });
    const { world } = api.fake;
    const user = world.addUser({ approvalStatus: "approved", approvedMonthlyLimitCents: 500_00 });
    const { token } = world.openSession(user);
    const { id } = await api.startSubscription({ vehicleId: "fit" });
    await api.signContract(id, { strokes: strokesOf(20), termsVersion: "1", consent: true });
    await api.createPaymentIntent(id);
    world.settleUpfront("succeeded");
    return {
      api,
      id,
      handOver: () => world.handOver(world.subscriptions[0]),
      takeBack: () => world.takeBack(world.subscriptions[0]),
      reply: (body) => world.reply(user, body),
      saveMethod: () => world.settleSetup("Visa ending in 4242"),
    };
  },
  async real() {
    const { customer, subscription } = await server.reach("paid");
    const agent = (step) => () =>
      server.staff.post(`/staff/subscriptions/${subscription.id}/${step}`);
    return {
      api: createClient({ origin: server.origin, getToken: () => customer.token }),
      id: subscription.id,
      handOver: agent("handover"),
      takeBack: agent("return"),
      reply: (body) => server.staff.post(`/staff/chats/${customer.id}`, { body }),
      saveMethod: ({ clientSecret }) => server.confirm(clientSecret),
    };
  },
};

const newest = async (api) => (await api.listSubscriptions({ limit: 1 })).items[0];

// Each booking takes a later slot than the last, so that the tests never fill one.
let bookings = 0;
async function book({ api, id: subscriptionId }, kind, more) {
  const { items } = await api.listSlots({ subscriptionId, kind });
  const { slotStart, lotId } = items[(bookings += 1) % items.length];
  return api.bookAppointment({ subscriptionId, kind, slotStart, lotId, ...more });
}

async function driving(enter) {
  const user = await enter();
  await book(user, "pickup");
  await user.handOver();
  return user;
}

for (const [name, enter] of Object.entries(PAID)) {
  describe(`the ${name} client`, () => {
    test("adds to the open roadside request", async () => {
      const { api, id: subscriptionId } = await driving(enter);
      const ask = (details) => api.requestRoadside({ subscriptionId, ...details });
      const { id } = await ask({ note: "Flat tire", lat: 1, lng: 2 });
      await ask({ lat: 3, lng: 4 });
      await ask({ note: " No spare " });
      const open = await ask({ note: "No spare" });
      assert.deepEqual([open.id, open.note, open.lat, open.lng], [id, "Flat tire\nNo spare", 3, 4]);
    });

    test("books one handover, which can be moved but not cancelled", async () => {
      const user = await enter();
      await assert.rejects(book(user, "maintenance"), { code: "wrong_state" });
      await assert.rejects(book(user, "delivery"), {
        fields: { address: "Enter the street, city and ZIP code." },
      });
      await book(user, "pickup");
      const { id } = await book(user, "delivery", { address: "1 Main St, Chicago 60606" });
      const { state, appointments } = await newest(user.api);
      assert.deepEqual(
        [state, ...appointments.map(({ address }) => address)],
        ["scheduled", "1 Main St, Chicago 60606"],
      );
      await assert.rejects(user.api.cancelAppointment(id), { code: "wrong_state" });
    });

    test("gives and cancels notice, and settles the last bill before deletion", async () => {
      const user = await driving(enter);
      const { api, id } = user;
      const { earliestReturnDate: day, monthlyCents } = await newest(api);
      assert.equal(day, "2027-03-06");
      await assert.rejects(api.giveNotice(id, addDays(day, -1)), { code: "notice_too_short" });
      const [{ amountCents, dueDate }] = (await api.getReturnQuote(id, day)).bills;
      assert.deepEqual([amountCents, dueDate], [Math.round((monthlyCents * 5) / 31), "2027-04-01"]);
      assert.equal(
        (await api.giveNotice(id, day)).noticeCancelDeadline,
        "2027-03-05T06:00:00.000Z",
      );
      await book(user, "return");
      const { state, appointments } = await api.cancelNotice(id);
      assert.deepEqual([state, appointments], ["active", []]);

      await api.giveNotice(id, day);
      await assert.rejects(api.deleteMe(), { code: "subscription_active" });
      await user.takeBack();
      assert.equal((await api.getStanding()).money.balanceDueCents, amountCents);
      await assert.rejects(api.deleteMe(), { code: "balance_due" });
      assert.equal((await api.payBalance()).balanceDueCents, 0);
      const [last] = (await api.listPayments()).items;
      assert.deepEqual([last.status, last.amountCents], ["succeeded", amountCents]);
      await api.deleteMe();
    });

    test("keeps one message for each clientId, and marks both sides read", async () => {
      const { api, reply } = await enter();
      const first = await api.sendChat({ clientId: "a", body: "Hello" });
      assert.deepEqual(await api.sendChat({ clientId: "a", body: "Again" }), first);
      await assert.rejects(api.sendChat({ clientId: "b", body: " " }), { status: 400 });
      await reply("Hi");
      const statuses = async () => (await api.listChat()).items.map(({ status }) => status);
      assert.deepEqual(await statuses(), ["sent", "read"]);
      await api.markChatRead();
      assert.deepEqual(await statuses(), ["read", "read"]);
      await api.markNotificationsRead();
      const [{ kind, readAt }] = (await api.listNotifications()).items;
      assert.deepEqual([kind, typeof readAt], ["chat_reply", "string"]);
    });
  });
}

test("the fake's records have the server's fields", async () => {
  async function fieldsFrom(enter) {
    const user = await driving(enter);
    const { api, id: subscriptionId } = user;
    const sheet = await api.createMethodSetup();
    await user.saveMethod(sheet);
    await user.reply("Hi");
    const records = {
      sheet,
      setup: await api.getMethodSetup(sheet.setupId),
      slot: (await api.listSlots({ subscriptionId, kind: "maintenance" })).items[0],
      appointment: await book(user, "maintenance"),
      subscription: await newest(api),
      roadside: await api.requestRoadside({ subscriptionId, note: "Flat" }),
      money: (await api.getStanding()).money,
      standing: await api.getStanding(),
      payment: (await api.listPayments()).items[0],
      message: (await api.listChat()).items[0],
      notification: (await api.listNotifications()).items[0],
    };
    return Object.entries(records).map(([kind, record]) => [kind, Object.keys(record).sort()]);
  }
  assert.deepEqual(await fieldsFrom(PAID.fake), await fieldsFrom(PAID.real));
});
