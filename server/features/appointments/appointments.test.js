import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startServer } from "../../testing/server.js";

// Daylight saving starts on 14 March.
const server = await startServer({ DEMO_NOW: "2027-03-13T20:30:00Z", SLOT_CAPACITY: "2" });
after(server.close);

async function reach(state) {
  const { customer, subscription } = await server.reach(state);
  const subscriptionId = subscription.id;
  return {
    customer,
    subscription,
    slots: (kind) => customer.all(`/slots?subscriptionId=${subscriptionId}&kind=${kind}`),
    book: (kind, { slotStart, lotId }, more) =>
      customer.send("POST", "/appointments", { subscriptionId, kind, slotStart, lotId, ...more }),
    current: () => customer.get(`/subscriptions/${subscriptionId}`),
  };
}
const address = "1 Main St, Chicago 60606";

test("slots are in the market's time, from two hours ahead", async () => {
  const [first] = await (await reach("paid")).slots("delivery");
  assert.deepEqual(first, {
    slotStart: "2027-03-14T14:00:00.000Z",
    lotId: null,
    day: "2027-03-14",
    time: "9:00 AM",
  });
});

test("a delivery needs an address and an offered time", async () => {
  const { slots, book, current } = await reach("paid");
  const slot = (await slots("delivery")).at(-1);
  assert.deepEqual(Object.keys((await book("delivery", slot)).body.error.fields), ["address"]);
  assert.equal(
    (await book("delivery", { slotStart: "2027-03-15T08:00:00Z" }, { address })).status,
    400,
  );
  assert.equal((await book("maintenance", slot)).body.error.code, "wrong_state");
  await book("delivery", slot, { address });
  const { state, appointments } = await current();
  assert.deepEqual([state, appointments[0].address], ["scheduled", address]);
});

test("a full slot is refused and unlisted, until someone moves", async () => {
  const [one, two, three] = [await reach("paid"), await reach("paid"), await reach("paid")];
  const [slot, next] = await one.slots("delivery");
  await one.book("delivery", slot, { address });
  await two.book("delivery", slot, { address });
  assert.equal((await three.book("delivery", slot, { address })).body.error.code, "slot_taken");
  assert.deepEqual((await three.slots("delivery"))[0], next);
  await one.book("pickup", (await one.slots("pickup"))[0]);
  assert.deepEqual(
    (await one.current()).appointments.map(({ kind }) => kind),
    ["pickup"],
  );
  assert.equal((await three.book("delivery", slot, { address })).status, 200);
});

test("maintenance can be booked and cancelled", async () => {
  const { customer, slots, book, current } = await reach("active");
  const { body } = await book("maintenance", (await slots("maintenance"))[0]);
  assert.equal((await current()).appointments[0].id, body.id);
  await customer.delete(`/appointments/${body.id}`);
  assert.deepEqual((await current()).appointments, []);
});

test("a return is booked on the return day, and goes with the notice", async () => {
  const { customer, subscription, slots, book } = await reach("returning");
  const offered = await slots("return");
  assert.deepEqual([...new Set(offered.map(({ day }) => day))], [subscription.returnDate]);
  assert.equal((await book("return", offered[0])).status, 200);
  assert.deepEqual(
    (await customer.delete(`/subscriptions/${subscription.id}/return`)).appointments,
    [],
  );
});

test("an address needs a street, a city and a ZIP code", async () => {
  const { slots, book } = await reach("paid");
  const slot = (await slots("delivery")).at(-2);
  for (const [typed, status] of [
    ["x", 400],
    ["1 Main St", 400],
    ["60606", 400],
    ["233 S Wacker Dr Chicago IL 60606-6306, USA", 200],
  ]) {
    assert.equal((await book("delivery", slot, { address: typed })).status, status, typed);
  }
});

const cancellations = async (customer) =>
  (await customer.all("/notifications")).filter(({ kind }) => kind === "service_cancelled");

test("a service visit ends with an agent's cancel or a return before it, and the customer is told", async () => {
  const { customer, subscription, slots, book, current } = await reach("active");
  const late = (await slots("maintenance")).at(-1);
  const { body } = await book("maintenance", late);
  await server.staff.post(`/staff/maintenance/${body.id}/close`, { status: "cancelled" });
  assert.match((await cancellations(customer))[0].body, /Mar 26 at \d:00 PM CDT/);

  await book("maintenance", late);
  await customer.post(`/subscriptions/${subscription.id}/return`, { returnDate: late.day });
  assert.deepEqual((await current()).appointments, []);
  assert.equal((await cancellations(customer)).length, 2);
});

test("one's own slot stays on offer when it is full or near, and is missed an hour after", async () => {
  const [one, two] = [await reach("paid"), await reach("paid")];
  const slot = (await one.slots("delivery"))[10];
  for (const { book } of [one, two]) await book("delivery", slot, { address });
  const moveTo = (minutes) =>
    server.staff.post("/demo/clock", {
      now: new Date(Date.parse(slot.slotStart) + minutes * 60_000),
    });
  await moveTo(-30);
  assert.deepEqual((await one.slots("delivery"))[0], slot);
  assert.equal(
    (await one.book("delivery", slot, { address: "2 Main St, Chicago 60606" })).status,
    200,
  );
  assert.equal((await one.current()).appointments[0].missed, false);
  await moveTo(60);
  assert.equal((await one.current()).appointments[0].missed, true);
});
