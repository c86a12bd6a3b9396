import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);

async function stranded() {
  const { customer, subscription } = await server.reach("active");
  const body = (details) => ({ subscriptionId: subscription.id, ...details });
  return {
    customer,
    body,
    ask: (details) => customer.post("/roadside", body(details)),
    queued: () => server.staff.all(`/staff/queues/roadside?q=${customer.email}`),
  };
}

test("requests sent at once make one, and the next after it is closed is new", async () => {
  const { ask, queued } = await stranded();
  await Promise.all(["a", "b", "c", "d"].map((note) => ask({ note })));
  const [open, ...others] = await queued();
  assert.deepEqual([open.note.split("\n").sort(), others], [["a", "b", "c", "d"], []]);

  await server.staff.post(`/staff/roadside/${open.id}/close`);
  const next = await ask({ note: "Again" });
  assert.deepEqual([next.id === open.id, next.note], [false, "Again"]);
});

test("a full request takes no more notes, and still takes a position", async () => {
  const { customer, body, ask } = await stranded();
  for (const letter of "abcd") await ask({ note: letter.repeat(1000) });
  await customer.refused("413 too_large", "POST", "/roadside", body({ note: "e".repeat(1000) }));
  const { note, lat } = await ask({ lat: 41.9, lng: -87.6 });
  assert.deepEqual([note.length, lat], [4003, 41.9]);
});

test("a request needs a way to find the driver, and shows on the subscription until it is closed", async () => {
  const { customer, subscription } = await server.reach("active");
  const subscriptionId = subscription.id;
  const shown = async () =>
    (await customer.get(`/subscriptions/${subscriptionId}`)).roadsideRequest;
  await customer.refused("400 invalid", "POST", "/roadside", { subscriptionId, note: " " });
  const { id } = await customer.post("/roadside", {
    subscriptionId,
    lat: 41.9,
    lng: -87.6,
    accuracyMeters: 3000,
  });
  assert.deepEqual(await shown(), { note: "", located: true, accuracyMeters: 3000 });
  await server.staff.post(`/staff/roadside/${id}/close`);
  assert.equal(await shown(), null);
});
