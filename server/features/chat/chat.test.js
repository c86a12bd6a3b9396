import assert from "node:assert/strict";
import { after, test } from "node:test";
import { blankPhoto } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);

test("a repeated clientId answers the first message, and is one user's own", async () => {
  const [customer, other] = [await server.signUp(), await server.signUp()];
  const sent = await Promise.all(
    [1, 2].map(() => customer.post("/chat", { clientId: "a", body: "Hello" })),
  );
  assert.deepEqual(await customer.post("/chat", { clientId: "a", body: "Changed" }), sent[0]);
  assert.deepEqual(await customer.all("/chat"), [sent[1]]);
  assert.equal((await other.post("/chat", { clientId: "a", body: "Mine" })).body, "Mine");
});

test("a message holds 4,000 characters, or just a photo", async () => {
  const customer = await server.signUp();
  await customer.post("/chat", { clientId: "a", body: "é".repeat(4000) });
  await customer.refused("400 invalid", "POST", "/chat", { clientId: "b", body: "é".repeat(4001) });
  await customer.refused("400 invalid", "POST", "/chat", { clientId: "b", body: "  " });
  const { ref } = (await customer.upload(await blankPhoto())).body;
  assert.equal(
    (await customer.post("/chat", { clientId: "b", attachmentRef: ref })).attachmentRef,
    ref,
  );
});

test("an agent's reply marks the thread read, and its photo is the customer's to see", async () => {
  const customer = await server.signUp();
  await customer.post("/chat", { clientId: "a", body: "Hello" });
  const { ref } = (await server.staff.upload(await blankPhoto())).body;
  await server.staff.post(`/staff/chats/${customer.id}`, { body: "Hi", attachmentRef: ref });
  const thread = async () =>
    (await customer.all("/chat")).map(({ fromAgent, status }) => [fromAgent, status]);
  assert.deepEqual(await thread(), [
    [true, "sent"],
    [false, "read"],
  ]);
  await customer.get(`/uploads/${ref}`);
  await customer.post("/chat/read");
  assert.deepEqual(await thread(), [
    [true, "read"],
    [false, "read"],
  ]);
});
