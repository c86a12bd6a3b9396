import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "./config.js";

const PRODUCTION = {
  NODE_ENV: "production",
  PUBLIC_URL: "https://cars.example.com",
  TRUST_PROXY: "loopback",
  APP_SECRET: "a secret of at least thirty-two characters",
  HOTLINE: "+1 800 555 0100",
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "hello@cars.example.com",
  PAYMENTS_URL: "https://pay.example.com",
  PAYMENTS_API_KEY: "key",
  PAYMENTS_WEBHOOK_SECRET: "secret",
  PARTNER_URL: "https://partner.example.com",
  PARTNER_CLIENT_ID: "id",
  PARTNER_CLIENT_SECRET: "secret",
};

const UNSAFE = [
  [{ NODE_ENV: "prod" }, /NODE_ENV must be production or/],
  [{ NODE_ENV: undefined }, /PAYMENTS_URL may lead off this machine.*\n.*PARTNER_URL may/],
  [{ PAYMENTS_URL: "http://pay.example.com" }, /PAYMENTS_URL must be an https URL/],
  [{ PAYMENTS_URL: "http://localhost:80@pay.example.com" }, /PAYMENTS_URL must be an https URL/],
  [{ PAYMENTS_SHEET_ORIGIN: "http://pay.example.com" }, /SHEET_ORIGIN must be an https URL/],
  [{ SMTP_URL: "" }, /SMTP_URL is not set/],
  [{ MAIL_FROM: "" }, /MAIL_FROM is not set/],
  [{ MAIL_FROM: "no-reply@localhost" }, /MAIL_FROM must be an email address/],
];

test("unsafe settings are refused by name", () => {
  for (const [changes, problem] of UNSAFE) {
    assert.throws(() => readConfig({ ...PRODUCTION, ...changes }), problem);
  }
});

test("the demo takes a provider or partner only on this machine", () => {
  const local = { PAYMENTS_ADAPTER: "mine.js", PAYMENTS_URL: "http://127.0.0.1:9" };
  assert.equal(readConfig(local).production, false);
  assert.throws(() => readConfig({ PAYMENTS_ADAPTER: "mine.js" }), /PAYMENTS_ADAPTER may lead off/);
  const PARTNER_REVOKE_URL = "https://127.0.0.1.example.com";
  assert.throws(() => readConfig({ ...local, PARTNER_REVOKE_URL }), /REVOKE_URL may lead off/);
});

test("production asks drivers for a password only when told to", () => {
  const methods = (env) => readConfig(env).partnerLinkMethods;
  assert.deepEqual(methods(PRODUCTION), ["consent"]);
  assert.deepEqual(methods({ ...PRODUCTION, PARTNER_LINK_METHODS: "password" }), ["password"]);
  assert.deepEqual(methods({}), ["password", "consent"]);
});
