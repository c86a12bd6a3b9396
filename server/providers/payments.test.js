// What any payment adapter must do. To try your own, set CONTRACT_ADAPTER to a file whose default
// export answers what `standIn` does, for your provider's sandbox.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { pathToFileURL } from "node:url";
import { signWebhook } from "../../demo/webhooks.js";
import { detachMethod, reversePayment, winDispute } from "../testing/faults.js";
import { METHODS } from "../testing/journeys.js";
import { startServer } from "../testing/server.js";

async function standIn() {
  const server = await startServer({ SWEEP_EVERY_MS: "86400000" });
  after(server.close);
  return {
    adapter: server.ctx.providers.payments,
    /** Fills in the sheet with a card: good, declined, asksHolder or refundFails. */
    pay: ({ clientSecret }, card = "good") => server.confirm(clientSecret, METHODS[card]),
    detach: ({ ref }) => detachMethod(server, { providerRef: ref }),
    reverse: ({ ref }) => reversePayment(server, { providerRef: ref }),
    win: ({ ref }) => winDispute(server, { providerRef: ref }),
    /** Waits until a refund to the refundFails card has failed. */
    awaitBank: () => server.advance({ days: 2, minutes: 1 }),
    nextWebhook: ({ key, ref }) =>
      signWebhook(server.ctx.config.paymentsWebhookSecret, { key, ref }),
  };
}

const { CONTRACT_ADAPTER } = process.env;
const setUp = CONTRACT_ADAPTER ? (await import(pathToFileURL(CONTRACT_ADAPTER))).default : standIn;
const { adapter, pay, detach, reverse, win, awaitBank, nextWebhook } = await setUp();

const customerKey = randomUUID();
const create = (amountCents = 123_45, key = randomUUID()) =>
  adapter.createIntent({ key, customerKey, amountCents, methods: ["card", "bank"] });

async function paid(amountCents, card) {
  const intent = await create(amountCents);
  await pay(intent, card);
  return adapter.get(intent.ref);
}

const charge = ({ method }, changes) =>
  adapter.charge({
    key: randomUUID(),
    customerKey,
    amountCents: 500,
    methodRef: method.ref,
    ...changes,
  });

const statusOf = async ({ ref }) => (await adapter.get(ref)).status;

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
  await pay(intent, "declined");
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

test("one key makes one charge, and answers it as it is now, whatever is asked for later", async () => {
  const [saved, key] = [await paid(), randomUUID()];
  const { ref, status } = await charge(saved, { key });
  assert.deepEqual([status, (await charge(saved, { key })).ref], ["succeeded", ref]);
  await adapter.refund(ref, randomUUID());
  await detach(saved);
  for (const again of [
    await charge(saved, { key }),
    await charge(saved, { key, amountCents: 900 }),
    await create(700, key),
  ]) {
    assert.deepEqual([again.ref, again.amountCents, again.customerKey], [ref, 500, customerKey]);
    assert.match(again.status, /^refund/);
  }
});

test("a charge to a method that is gone fails, and does not throw", async () => {
  const saved = await paid();
  await detach(saved);
  const { status, failureMessage } = await charge(saved);
  assert.deepEqual([status, typeof failureMessage], ["failed", "string"]);
});

test("a charge that needs the customer present stays open until it is cancelled", async () => {
  const { ref, status } = await charge(await paid(100, "asksHolder"));
  assert.deepEqual([status, (await adapter.cancel(ref)).status], ["open", "cancelled"]);
});

test("one key makes one refund", async () => {
  const [{ ref }, key] = [await paid(), randomUUID()];
  const statuses = [await adapter.refund(ref, key), await adapter.refund(ref, key)];
  assert.deepEqual(
    statuses.map(({ status }) => status),
    ["refunded", "refunded"],
  );
});

test("a refund can fail later, and only a new key tries it again", async () => {
  const [intent, key] = [await paid(100, "refundFails"), randomUUID()];
  const accepted = /^(refund_pending|refunded)$/;
  assert.match((await adapter.refund(intent.ref, key)).status, accepted);
  await awaitBank();
  assert.equal(await statusOf(intent), "refund_failed");
  assert.equal((await adapter.refund(intent.ref, key)).status, "refund_failed");
  assert.match((await adapter.refund(intent.ref, randomUUID())).status, accepted);
});

test("a disputed payment is reversed, and has succeeded again once the dispute is won", async () => {
  const intent = await paid();
  await reverse(intent);
  assert.equal(await statusOf(intent), "reversed");
  await win(intent);
  assert.equal(await statusOf(intent), "succeeded");
});

test("changes lists what has changed since a cursor, also when that cursor is used again", async () => {
  async function readFrom(cursor) {
    const page = await adapter.changes(cursor);
    if (page.items.length === 0) return { items: [], cursor };
    const rest = await readFrom(page.cursor);
    return { items: [...page.items, ...rest.items], cursor: rest.cursor };
  }
  const key = randomUUID();
  const intent = await create(100, key);
  const { cursor } = await readFrom(null);
  await pay(intent);
  for (let reading = 0; reading < 2; reading += 1) {
    const last = (await readFrom(cursor)).items.at(-1);
    assert.deepEqual(
      [last.key, last.ref, last.status, last.amountCents],
      [key, intent.ref, "succeeded", 100],
    );
  }
});

test("a webhook names its key and intent, and one that was altered is refused", async () => {
  const key = randomUUID();
  const intent = await create(100, key);
  await pay(intent);
  const { body, headers } = await nextWebhook({ key, ref: intent.ref });
  const heard = await adapter.readWebhook(body, headers);
  assert.deepEqual([heard.key, heard.ref], [key, intent.ref]);
  await assert.rejects(async () => adapter.readWebhook(body.replace(key, randomUUID()), headers));
});
