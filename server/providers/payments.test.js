// What any payment adapter must do. To try your own, set CONTRACT_ADAPTER to a file whose default
// export answers `{ adapter, pay(intent), decline(intent), nextWebhook(key) }` for your provider's sandbox.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { pathToFileURL } from "node:url";
import { signWebhook } from "../../demo/webhooks.js";
import { METHODS } from "../testing/journeys.js";
import { startServer } from "../testing/server.js";

async function standIn() {
  const server = await startServer();
  after(server.close);
  return {
    adapter: server.ctx.providers.payments,
    pay: ({ clientSecret }) => server.confirm(clientSecret),
    decline: ({ clientSecret }) => server.confirm(clientSecret, METHODS.declined),
    nextWebhook: (key) => signWebhook(server.ctx.config.paymentsWebhookSecret, { key }),
  };
}

const { CONTRACT_ADAPTER } = process.env;
const setUp = CONTRACT_ADAPTER ? (await import(pathToFileURL(CONTRACT_ADAPTER))).default : standIn;
const { adapter, pay, decline, nextWebhook } = await setUp();

const customerKey = randomUUID();
const create = (amountCents = 123_45, key = randomUUID()) =>
  adapter.createIntent({ key, customerKey, amountCents, methods: ["card", "bank"] });

async function paid(amountCents) {
  const intent = await create(amountCents);
  await pay(intent);
  return adapter.get(intent.ref);
}

test("one key makes one open intent, whose sheet can be asked for again", async () => {
  const key = randomUUID();
  const [first, second] = await Promise.all([create(100, key), create(100, key)]);
  assert.deepEqual([first.status, second.ref], ["open", first.ref]);
  const { clientSecret, sheetUrl } = await adapter.get(first.ref);
  assert.ok(clientSecret && sheetUrl);
});

test("a paid intent names the method that it saved, also when it is for no money", async () => {
  for (const amountCents of [100, 0]) {
    const { status, customerRef, method } = await paid(amountCents);
    assert.deepEqual([status, method.kind], ["succeeded", "card"]);
    assert.ok(customerRef && method.ref && method.label);
  }
});

test("a decline is final and has a message", async () => {
  const intent = await create();
  await decline(intent);
  await pay(intent);
  const { status, failureMessage } = await adapter.get(intent.ref);
  assert.deepEqual([status, typeof failureMessage], ["failed", "string"]);
});

test("cancel stops an open intent, and answers the truth about a paid one", async () => {
  const intent = await create();
  assert.equal((await adapter.cancel(intent.ref)).status, "cancelled");
  await pay(intent);
  assert.equal((await adapter.cancel(intent.ref)).status, "cancelled");
  assert.equal((await adapter.cancel((await paid()).ref)).status, "succeeded");
});

test("one key makes one charge", async () => {
  const request = {
    key: randomUUID(),
    customerKey,
    amountCents: 500,
    methodRef: (await paid()).method.ref,
  };
  const first = await adapter.charge(request);
  assert.deepEqual([first.status, (await adapter.charge(request)).ref], ["succeeded", first.ref]);
});

test("a refund can be repeated", async () => {
  const { ref } = await paid();
  assert.deepEqual(
    [(await adapter.refund(ref)).status, (await adapter.refund(ref)).status],
    ["refunded", "refunded"],
  );
});

test("a webhook names its key, and one that was altered is refused", async () => {
  const key = randomUUID();
  await pay(await create(100, key));
  const { body, headers } = await nextWebhook(key);
  assert.equal((await adapter.readWebhook(body, headers)).key, key);
  await assert.rejects(async () => adapter.readWebhook(body.replace(key, randomUUID()), headers));
});
