import assert from "node:assert/strict";
import { after, test } from "node:test";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { startServer } from "../../testing/server.js";

const received = [];
let refusing = false;
const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const message = await text(stream);
    if (refusing) return done(new Error("Try later"));
    received.push({ to: envelope.rcptTo.map(({ address }) => address), message });
    done();
  },
});
await once(smtp.listen(0, "127.0.0.1"), "listening");
const server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
after(() => server.close().then(() => smtp.close()));

test("notifications are listed, and emailed once to those who want that, also after a refusal", async () => {
  const [wants, declines] = [await server.signUp(), await server.signUp()];
  await declines.patch("/me", { notifyByEmail: false });
  refusing = true;
  for (const { id } of [wants, declines])
    await server.staff.post(`/staff/chats/${id}`, { body: "Hi" });
  await server.advance({ minutes: 1 });
  refusing = false;
  await server.advance({ days: 1 });

  assert.deepEqual(
    received.map(({ to }) => to),
    [[wants.email]],
  );
  assert.match(received[0].message, /Subject: Support replied/);
  await declines.post("/notifications/read");
  const [{ kind, readAt }] = await declines.all("/notifications");
  assert.deepEqual([kind, typeof readAt], ["chat_reply", "string"]);
});
