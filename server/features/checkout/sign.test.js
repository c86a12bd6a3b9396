import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sha256 } from "../../secrets.js";
import { breakProvider, dropWebhooks } from "../../testing/faults.js";
import { METHODS, strokesOf } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);
const publish = (text) => server.staff.post("/staff/terms", { text });

async function reach(state, options) {
  const { customer, subscription } = await server.reach(state, options);
  const path = `/subscriptions/${subscription.id}`;
  const contract = await customer.get(`${path}/contract`);
  const signature = { strokes: strokesOf(20), termsVersion: contract.termsVersion, consent: true };
  return { customer, subscription, path, contract, signature };
}

test("the server counts the points and needs consent", async () => {
  const { customer, path, signature } = await reach("draft");
  const refused = (expected, changes) =>
    customer.refused(expected, "POST", `${path}/signature`, { ...signature, ...changes });
  await customer.refused("409 wrong_state", "POST", `${path}/payment-intent`);
  await customer.refused("409 wrong_state", "GET", `${path}/contract.pdf`);
  await refused("422 signature_too_short", { strokes: strokesOf(19) });
  const dot = Array.from({ length: 40 }, (_, t) => ({ x: t % 11, y: t % 7, t }));
  await refused("422 signature_too_short", { strokes: [dot] });
  await refused("400 invalid", { consent: false });
  await refused("413 too_large", { strokes: [Array(20_001).fill({ x: 1, y: 1, t: 1 })] });
  await refused("409 terms_changed", { textHash: sha256("something else") });
  const inTwoStrokes = [...strokesOf(10), ...strokesOf(10)];
  assert.equal(
    (await customer.post(`${path}/signature`, { ...signature, strokes: inTwoStrokes })).state,
    "signed",
  );
});

test("double taps make one signature, bound to the text that was shown", async () => {
  const { customer, subscription, path, contract, signature } = await reach("draft");
  await Promise.all([1, 2, 3].map(() => customer.post(`${path}/signature`, signature)));
  const rows = await server.ctx.db
    .selectFrom("signatures")
    .selectAll()
    .where("subscriptionId", "=", subscription.id)
    .execute();
  assert.deepEqual(
    rows.map(({ text, textHash, pointCount }) => [text, textHash, pointCount]),
    [[contract.text, sha256(contract.text), 20]],
  );
  assert.match(contract.text, /sign electronically.*charge my saved payment method/);
});

test("the signed copy never changes", async () => {
  const { customer, subscription, path, contract } = await reach("paid");
  const pdf = await customer.get(`${path}/contract.pdf`);
  assert.equal(pdf.toString("latin1", 0, 5), "%PDF-");
  await publish("Later terms.");
  await server.staff.patch(`/staff/vehicles/${subscription.vehicleId}`, { upfrontCents: 1 });
  await customer.patch("/me", { name: "Another Name" });
  await server.staff.post(`/staff${path}/cancel`);
  assert.deepEqual(await customer.get(`${path}/contract`), contract);
  assert.deepEqual(await customer.get(`${path}/contract.pdf`), pdf);
});

test("a contract link opens that contract alone, for five minutes", async () => {
  const [mine, theirs] = [await reach("paid"), await reach("paid")];
  const { url } = await mine.customer.post(`${mine.path}/contract-link`);
  const statusOf = async (address) => (await fetch(address, { method: "HEAD" })).status;
  assert.equal(await statusOf(url), 200);
  assert.equal(await statusOf(url.replace(mine.subscription.id, theirs.subscription.id)), 404);
  await server.advance({ minutes: 6 });
  assert.equal(await statusOf(url), 404);
  const page = await fetch(url, { headers: { accept: "text/html" } });
  assert.match(await page.text(), /<h1>This link has expired/);
});

test("new terms send an unpaid signature back to draft and cancel its intent", async () => {
  const { customer, subscription, path, signature } = await reach("signed");
  const { clientSecret } = await customer.post(`${path}/payment-intent`);
  await publish("# New\r\n\r\nWash the car.");

  const reopened = await customer.get(path);
  assert.deepEqual(
    [reopened.state, reopened.resignReason, reopened.monthlyCents, reopened.holdExpiresAt],
    ["draft", "terms_changed", subscription.monthlyCents, subscription.holdExpiresAt],
  );
  assert.equal((await server.confirm(clientSecret)).status, 409);
  await customer.refused("409 terms_changed", "POST", `${path}/signature`, signature);
  await server.sign(customer, subscription);
  assert.match((await customer.get(`${path}/contract`)).text, /Wash the car/);
  assert.equal((await server.pay(customer, subscription)).state, "paid");
});

test("a payment that is processing keeps its terms", async () => {
  const { customer, subscription, path, contract } = await reach("signed");
  await server.pay(customer, subscription, METHODS.goodBank);
  await publish("Newer still.");
  await server.advance({ days: 2, minutes: 1 });
  assert.equal((await customer.get(path)).state, "paid");
  assert.equal((await customer.get(`${path}/contract`)).text, contract.text);
});

test("someone who paid unheard before new terms is not told to sign again", async (t) => {
  const { customer, path } = await reach("signed");
  const { clientSecret } = await customer.post(`${path}/payment-intent`);
  dropWebhooks(t, server);
  await server.confirm(clientSecret);
  const mend = breakProvider(t, server.ctx.providers.payments);
  await publish("Published in an outage.");
  mend();
  await customer.refused("409 wrong_state", "POST", `${path}/payment-intent`);
  assert.equal((await customer.get(path)).state, "paid");
});

test("terms that the signed copy could not print are refused, naming the character", async () => {
  for (const [text, named] of [
    ["Fine.\n租车", /“租” \(U\+79DF\), on line 2/],
    ["שלום", /“ש”/],
    ["\uf0b7 A bullet from Word", /U\+F0B7/],
  ]) {
    assert.match(
      (await server.staff.send("POST", "/staff/terms", { text })).body.error.message,
      named,
    );
  }
  await publish("•\tNguyễn’s “Łódź” § 1 — 5 €");
});
