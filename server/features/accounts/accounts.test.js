import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY } from "../../clock.js";
import { createCaller } from "../../testing/caller.js";
import { PASSWORD } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";
import { addStaff, ensureFirstStaff, removeStaff } from "./staff.js";

const server = await startServer();
after(server.close);
const { guest, ctx } = server;

test("emails ignore letter case and stray spaces", async () => {
  const { user } = await server.signUp({ email: " Ana@Example.com " });
  assert.equal(user.email, "ana@example.com");
  const again = { name: "Ana", email: "ANA@example.com", password: PASSWORD };
  await guest.refused("409 email_taken", "POST", "/auth/signup", again);
  const session = await guest.post("/auth/login", { email: again.email, password: PASSWORD });
  assert.equal(session.user.id, user.id);
});

test("pasted details are stored clean, and sign in pasted or typed", async () => {
  const email = "\u202amailto:O’Neil\u200b@example.com\u202c";
  const { user } = await server.signUp({ email, phone: "\u202d(312)\u00a0555\u20110142\u202c" });
  assert.deepEqual([user.email, user.phone], ["o'neil@example.com", "(312) 555-0142"]);
  for (const typed of [email, user.email]) {
    assert.equal(
      (await guest.post("/auth/login", { email: typed, password: PASSWORD })).user.id,
      user.id,
    );
  }
  const invisible = { name: "\u200b", email: "ghost@example.com", password: PASSWORD };
  await guest.refused("400 invalid", "POST", "/auth/signup", invisible);
});

test("a wrong password and an unknown email answer alike", async () => {
  const { email } = await server.signUp();
  const signIn = (body) => guest.refused("401 wrong_credentials", "POST", "/auth/login", body);
  assert.deepEqual(
    await signIn({ email, password: "wrong" }),
    await signIn({ email: "no@example.com", password: "wrong" }),
  );
});

test("bad input names its field", async () => {
  const account = { name: "Ana", email: "ana2@example.com", password: "short" };
  const { fields } = await guest.refused("400 invalid", "POST", "/auth/signup", account);
  assert.deepEqual(fields, { password: "Use a password of at least 8 characters." });
});

test("neither passwords nor tokens are stored or answered", async () => {
  const { id, token, user } = await server.signUp();
  const stored = JSON.stringify([
    await ctx.db.selectFrom("users").selectAll().where("id", "=", id).execute(),
    await ctx.db.selectFrom("sessions").selectAll().execute(),
  ]);
  assert.match(stored, /\$argon2id\$/);
  assert.ok(!stored.includes(PASSWORD) && !stored.includes(token));
  assert.ok(!("passwordHash" in user));
});

test("a dead token is refused on every call, open ones too", async () => {
  const customer = await server.signUp();
  await customer.post("/auth/logout");
  await customer.refused("401 unauthorized", "GET", "/me");
  await customer.refused("401 unauthorized", "GET", "/markets");
});

test("sessions expire", async (t) => {
  const customer = await server.signUp();
  t.mock.method(ctx.clock, "wall", () => new Date(Date.now() + 91 * DAY));
  await customer.refused("401 unauthorized", "GET", "/me");
});

test("PATCH /me takes details and settings, and nothing else", async () => {
  const customer = await server.signUp();
  const user = await customer.patch("/me", { marketId: "denver", notifyByEmail: false });
  assert.deepEqual(
    [user.name, user.marketId, user.notifyByEmail],
    ["Jordan Sample", "denver", false],
  );
  for (const changes of [
    { role: "staff" },
    { driverLinked: true },
    { marketId: "atlantis" },
    { name: null },
  ]) {
    await customer.refused("400 invalid", "PATCH", "/me", changes);
  }
});

async function mailedCode(t, email) {
  const send = t.mock.method(ctx.providers.mail, "send", async () => {});
  await guest.post("/auth/password-reset", { email });
  return send.mock.calls[0]?.arguments[0].text.match(/\d{8}/)[0];
}
const CONFIRM = "/auth/password-reset/confirm";

test("a reset code works once and ends the other sessions", async (t) => {
  const customer = await server.signUp();
  const reset = {
    email: customer.email,
    code: await mailedCode(t, customer.email),
    password: "a new password",
  };
  const { token } = await guest.post(CONFIRM, reset);
  assert.equal((await createCaller(server.origin, token).get("/me")).id, customer.id);
  await customer.refused("401 unauthorized", "GET", "/me");
  await guest.refused("422 bad_code", "POST", CONFIRM, reset);
  await guest.post("/auth/login", { email: reset.email, password: reset.password });
});

test("a reset code dies after fifteen minutes", async (t) => {
  const { email } = await server.signUp();
  const refused = (code) =>
    guest.refused("422 bad_code", "POST", CONFIRM, { email, code, password: PASSWORD });
  const old = await mailedCode(t, email);
  await server.advance({ minutes: 16 });
  await refused(old);
  assert.notEqual(await mailedCode(t, email), old);
});

test("a reset for an unknown email answers alike and mails nothing", async (t) => {
  assert.equal(await mailedCode(t, "nobody@example.com"), undefined);
});

test("a customer is never made staff, and removed staff lose the console at once", async () => {
  const customer = await server.signUp();
  await assert.rejects(addStaff(ctx, { email: customer.email, password: PASSWORD }), /customer/);
  const account = { email: "leaver@example.com", password: PASSWORD };
  await addStaff(ctx, account);
  const agent = server.callerFor((await guest.post("/auth/login", account)).token);
  await agent.get("/staff/queues");
  await removeStaff(ctx, account.email);
  await agent.refused("403 forbidden", "GET", "/staff/queues");

  // A start with settings that still name the account neither fails nor brings it back.
  await ensureFirstStaff({ ...ctx, config: { ...ctx.config, staffEmail: account.email } });
  await agent.refused("403 forbidden", "GET", "/staff/queues");
});
