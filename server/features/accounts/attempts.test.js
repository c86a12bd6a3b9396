import assert from "node:assert/strict";
import { after, test } from "node:test";
import { POSTGRES_URL } from "../../testing/database.js";
import { PASSWORD } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

// On PostgreSQL the attempts alternate between two servers.
const first = await startServer({ RATE_LIMITS: "on" });
const second = POSTGRES_URL && (await startServer(first.env));
after(async () => {
  await second?.close();
  await first.close();
});

async function statuses(count, path, bodyFor) {
  const answers = [];
  for (let attempt = 0; attempt < count; attempt += 1) {
    const { guest } = (attempt % 2 && second) || first;
    answers.push(
      (
        await guest.send("POST", path, bodyFor(attempt), {
          "x-forwarded-for": `127.0.1.${attempt}`,
        })
      ).status,
    );
  }
  return answers;
}

test("ten wrong passwords lock sign-in for fifteen minutes", async () => {
  const { email } = await first.signUp();
  const answers = await statuses(12, "/auth/login", () => ({ email, password: "wrong" }));
  assert.deepEqual(answers, [...Array(10).fill(401), 429, 429]);
  await first.advance({ minutes: 16 });
  assert.deepEqual(
    await statuses(2, "/auth/login", () => ({ email, password: PASSWORD })),
    [200, 200],
  );
});

test("an email gets five reset codes an hour", async () => {
  const answers = await statuses(6, "/auth/password-reset", () => ({
    email: "nobody@example.com",
  }));
  assert.deepEqual(answers, [...Array(5).fill(204), 429]);
});

test("an address makes thirty accounts an hour, whatever it says it is", async () => {
  await first.advance({ minutes: 61 });
  const account = (n) => ({ name: "Ana", email: `ana${n}@example.com`, password: PASSWORD });
  assert.deepEqual(await statuses(31, "/auth/signup", account), [...Array(30).fill(200), 429]);
});
