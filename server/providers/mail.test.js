import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { createSmtpMail } from "./mail.js";

test(
  "a mail server that greets and then falls silent is given up on",
  { timeout: 30_000 },
  async (t) => {
    const silent = net.createServer((socket) => socket.resume().write("220 ready\r\n"));
    await once(silent.listen(0, "127.0.0.1"), "listening");
    t.after(() => silent.close());
    const smtpUrl = `smtp://127.0.0.1:${silent.address().port}`;
    const mail = await createSmtpMail({ smtpUrl, mailFrom: "us@example.com" }, 200);
    await assert.rejects(mail.send({ to: "ana@example.com", text: "Hi" }), { code: "ETIMEDOUT" });
  },
);
