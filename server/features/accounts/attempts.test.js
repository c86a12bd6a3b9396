import assert from "node:assert/strict";
import { after, test } from "node:test";
import pMap from "p-map";
import { POSTGRES_URL } from "../../testing/database.js";
import { blankPhoto, PASSWORD } from "../../testing/journeys.js";
import { STAFF, startServer } from "../../testing/server.js";
import { addToCount } from "./attempts.js";

// On PostgreSQL the attempts alternate between two servers.
const first = await startServer({ RATE_LIMITS: "on", TRUST_PROXY: "loopback" });
const second = POSTGRES_URL && (await startServer(first.env));
after(async () => {
  await second?.close();
  await first.close();
});

// Addresses that are set aside for examples. They are only named, in a header.
const [HOME, CAFE, STRANGER] = ["192.0.2.1", "192.0.2.2", "203.0.113.1"];
const botnet = (n) => `198.51.100.${n}`;

let calls = 0;
async function statusOf(path, address, body) {
  const { guest } = ((calls += 1) % 2 && second) || first;
  return (await guest.send("POST", path, body, { "x-forwarded-for": address })).status;
}
const signIn = (address, email, password = PASSWORD) =>
  statusOf("/auth/login", address, { email, password });
const askForCode = (address, email) => statusOf("/auth/password-reset", address, { email });
const sendCode = (address, email, code) =>
  statusOf("/auth/password-reset/confirm", address, { email, code, password: PASSWORD });

async function tally(count, attempt, concurrency = 4) {
  const statuses = {};
  for (const status of await pMap(Array(count).keys(), attempt, { concurrency })) {
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

function mailedCodes(t) {
  const codes = [];
  for (const { ctx } of [first, second || first]) {
    t.mock.method(ctx.providers.mail, "send", async ({ text }) =>
      codes.push(text.match(/\d{8}/)[0]),
    );
  }
  return codes;
}
const otherThan = (code) => (code === "00000000" ? "00000001" : "00000000");

test("ten wrong passwords, even at once, shut out that address and not the owner", async () => {
  for (const { email } of [await first.signUp(), STAFF]) {
    assert.deepEqual(await tally(14, () => signIn(STRANGER, email, "wrong"), 14), {
      401: 10,
      429: 4,
    });
    assert.deepEqual([await signIn(STRANGER, email), await signIn(CAFE, email)], [429, 200]);
    await first.advance({ minutes: 16 });
    assert.equal(await signIn(STRANGER, email), 200);
  }
});

test("an IPv6 network is one address", async () => {
  const guess = (n) => signIn(`2001:db8::${n + 1}`, "nobody@example.com", "wrong");
  assert.deepEqual(await tally(11, guess), { 401: 10, 429: 1 });
});

test("many addresses share 100 guesses, and the owner gets in from home or with a code", async (t) => {
  const { email } = await first.signUp();
  await signIn(HOME, email);
  assert.deepEqual(await tally(104, (n) => signIn(botnet(n), email, "wrong")), {
    401: 100,
    429: 4,
  });
  assert.deepEqual([await signIn(HOME, email), await signIn(CAFE, email)], [200, 429]);

  const codes = mailedCodes(t);
  await askForCode(CAFE, email);
  assert.deepEqual([await sendCode(CAFE, email, codes[0]), await signIn(CAFE, email)], [200, 200]);
});

test("right passwords are not counted", async () => {
  const { email } = await first.signUp();
  assert.deepEqual(await tally(14, () => signIn(CAFE, email), 14), { 200: 14 });
});

test("a stranger's requests and wrong codes leave the owner's code working", async (t) => {
  const { email } = await first.signUp();
  const codes = mailedCodes(t);
  await askForCode(CAFE, email);
  const [code] = codes;
  assert.deepEqual(await tally(6, () => askForCode(STRANGER, email)), { 204: 5, 429: 1 });
  assert.deepEqual(await tally(6, () => sendCode(STRANGER, email, otherThan(code))), {
    422: 5,
    429: 1,
  });
  assert.deepEqual(
    [await sendCode(STRANGER, email, code), await sendCode(CAFE, email, code)],
    [429, 200],
  );
});

test("many addresses share 20 mails and 50 guesses at a code, and home has its own", async (t) => {
  const { email } = await first.signUp();
  await signIn(HOME, email);
  const codes = mailedCodes(t);
  assert.deepEqual(await tally(21, (n) => askForCode(botnet(n), email)), { 204: 20, 429: 1 });
  const guess = (n) => sendCode(botnet(n), email, otherThan(codes[0]));
  assert.deepEqual(await tally(51, guess), { 422: 50, 429: 1 });
  assert.deepEqual(
    [await askForCode(HOME, email), await sendCode(HOME, email, codes.at(-1))],
    [204, 200],
  );
});

test("one address makes 5,000 accounts an hour", async () => {
  const signUp = (n) =>
    statusOf("/auth/signup", CAFE, {
      name: "Ana",
      email: `ana${n}@example.com`,
      password: PASSWORD,
    });
  await addToCount(first.ctx, `sign-up ${CAFE}`, 60, 4960);
  assert.deepEqual(await tally(41, signUp), { 200: 40, 429: 1 });
});

test("a caller cannot name its own address", async (t) => {
  const direct = await startServer({ RATE_LIMITS: "on" });
  t.after(direct.close);
  const wrong = { email: STAFF.email, password: "wrong" };
  const guess = async (n) =>
    (await direct.guest.send("POST", "/auth/login", wrong, { "x-forwarded-for": botnet(n) }))
      .status;
  assert.deepEqual(await tally(11, guess), { 401: 10, 429: 1 });
});

test("an account sends 500 chat messages a day, and a repeat is still answered", async () => {
  const customer = await first.signUp();
  await addToCount(first.ctx, `chat ${customer.id}`, 24 * 60, 499);
  const message = (clientId) => ({ clientId, body: "Hello" });
  const { id } = await customer.post("/chat", message("last"));
  const refusal = await customer.refused("413 over_quota", "POST", "/chat", message("more"));
  assert.match(refusal.message, /500 messages a day\. Try again in 24 hours/);
  assert.equal((await customer.post("/chat", message("last"))).id, id);
  assert.equal((await customer.all("/chat")).length, 1);
  await first.advance({ days: 1 });
  await customer.post("/chat", message("more"));
});

test("an account stores 100 MB of photos in 30 days, and a refused one uses none of it", async () => {
  const customer = await first.signUp();
  await addToCount(first.ctx, `photos ${customer.id}`, 30 * 24 * 60, 100 * 2 ** 20 - 1000);
  const [small, large] = [await blankPhoto(), await blankPhoto(800, 800)];
  const { status, body } = await customer.upload(large);
  assert.match(`${status} ${body.error.message}`, /^413 .*100 MB.* Try again in 30 days/);
  assert.equal((await customer.upload(small)).status, 200);
  await first.advance({ days: 30 });
  assert.equal((await customer.upload(large)).status, 200);
});

test("guests behind one address get more calls a minute than one user does", async () => {
  const limitOf = async (caller) =>
    (await caller.send("GET", "/markets")).headers.get("x-ratelimit-limit");
  assert.deepEqual(
    [await limitOf(first.guest), await limitOf(await first.signUp())],
    ["12000", "1200"],
  );
});
