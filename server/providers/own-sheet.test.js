import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { freePort, scratchFolder } from "../testing/command.js";
import { startServer } from "../testing/server.js";

const ADAPTER = `export default () => ({
  createIntent: async () => ({ ref: "1", status: "open", clientSecret: "s", sheetUrl: "/payment-sheet/card" }),
  changes: async () => ({ items: [] }),
  sheet: async (app) => app.get("/card", (request, reply) => reply.type("text/html").send("<h1>Ours</h1>")),
});`;

const PRODUCTION = {
  NODE_ENV: "production",
  PUBLIC_URL: "https://cars.example.com",
  TRUST_PROXY: "none",
  APP_SECRET: "a secret of at least thirty-two characters",
  HOTLINE: "+1 800 555 0100",
  SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  MAIL_FROM: "hello@cars.example.com",
  PAYMENTS_URL: `http://127.0.0.1:${await freePort()}`,
  PAYMENTS_API_KEY: "unused",
  PAYMENTS_WEBHOOK_SECRET: "unused",
};

test("an adapter can serve its own sheet, which the website may frame", async (t) => {
  const PAYMENTS_ADAPTER = path.join(scratchFolder(), "adapter.mjs");
  fs.writeFileSync(PAYMENTS_ADAPTER, ADAPTER);
  const server = await startServer({ ...PRODUCTION, PAYMENTS_ADAPTER });
  t.after(server.close);
  const { sheetUrl } = await (await server.signUp()).post("/payment-method-setups");
  assert.equal(sheetUrl, "https://cars.example.com/payment-sheet/card");
  const page = await fetch(`${server.origin}/payment-sheet/card`);
  assert.equal(await page.text(), "<h1>Ours</h1>");
  for (const header of ["content-security-policy", "x-frame-options"]) {
    assert.equal(page.headers.get(header), null);
  }
});
