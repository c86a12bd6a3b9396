import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { after, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { createCaller } from "../server/testing/caller.js";
import { freePort, runCommand, startCommand } from "../server/testing/command.js";
import { lastingDatabase } from "../server/testing/database.js";
import { createJourneys, PASSWORD } from "../server/testing/journeys.js";
import { journeysAt, STAFF, startServer, TEST_ENV } from "../server/testing/server.js";

// A demo server plays the operator's provider and partner.
const demoDatabase = await lastingDatabase();
const provider = await startServer(demoDatabase.env);
after(() => provider.close().then(demoDatabase.drop));
const theirs = provider.ctx.config;

const SETTINGS = {
  NODE_ENV: "production",
  PUBLIC_URL: "https://cars.example.com",
  TRUST_PROXY: "loopback",
  APP_SECRET: "a secret of at least thirty-two characters",
  HOTLINE: "+1 800 555 0100",
  SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  MAIL_FROM: "Cars <hello@cars.example.com>",
  PARTNER_LINK_METHODS: "password, consent",
  PAYMENTS_URL: theirs.paymentsUrl,
  PAYMENTS_API_KEY: theirs.paymentsApiKey,
  PAYMENTS_WEBHOOK_SECRET: theirs.paymentsWebhookSecret,
  PARTNER_URL: theirs.partnerUrl,
  PARTNER_CLIENT_ID: theirs.partnerClientId,
  PARTNER_CLIENT_SECRET: theirs.partnerClientSecret,
  PARTNER_WEBHOOK_SECRET: theirs.partnerWebhookSecret,
};
const database = await lastingDatabase();
after(database.drop);
const env = { ...TEST_ENV, LOG_LEVEL: "", ...SETTINGS, ...database.env };

const asModule = (source) => `data:text/javascript,${encodeURIComponent(source)}`;
const FORBID_DEMO = asModule(`
  import { register } from "node:module";
  register(${JSON.stringify(
    asModule(`export function load(url, context, next) {
      if (url.startsWith(${JSON.stringify(new URL("../demo/", import.meta.url))})) throw new Error(url);
      return next(url, context);
    }`),
  )});`);

test("production names every missing or misshapen setting before it refuses to start", async () => {
  const { code, output } = await runCommand(["start"], { NODE_ENV: "production", PORT: "eighty" });
  const missing = Object.keys(SETTINGS).filter((name) => !/^(NODE_ENV|PARTNER_)/.test(name));
  assert.deepEqual(output.match(/\w+(?= is not set)/g).sort(), missing.sort());
  assert.match(output, /PORT must be a whole number/);
  assert.equal(code, 1);
});

test("production, behind a proxy and with nothing of the demo", async (t) => {
  const server = await startCommand(env, { nodeArgs: ["--import", FORBID_DEMO] });
  const shop = await journeysAt(server.origin);
  const { guest, staff } = shop;
  let customer;

  await t.test("has no demo data, controls or stand-ins", async () => {
    assert.deepEqual(await guest.all("/vehicles?marketId=chicago"), []);
    await staff.refused("404 not_found", "POST", "/demo/clock", { advanceMinutes: 1 });
    assert.equal((await shop.confirm("secret")).status, 404);
    assert.equal((await guest.get("/settings")).demo, false);
  });

  await t.test(
    "sells a car through the operator's provider and partner, once it has its own terms",
    async () => {
      const lot = {
        marketId: "chicago",
        name: "Loop",
        address: "1 Main St",
        lat: 41.9,
        lng: -87.6,
      };
      const { id: lotId } = await staff.post("/staff/lots", {
        ...lot,
        opensHour: 9,
        closesHour: 17,
      });
      const car = {
        vin: "1HGCM82633A004352",
        make: "Honda",
        model: "Accord",
        year: 2023,
        mileage: 9,
        bodyType: "sedan",
      };
      await staff.post("/staff/vehicles", {
        ...car,
        lotId,
        upfrontCents: 300_00,
        monthlyCents: 400_00,
        driverMonthlyCents: 350_00,
      });
      customer = await shop.approved({ name: "Quillon" }, { lastName: "QUILLON" });
      await customer.post("/driver-link", await provider.partnerAccount());
      await assert.rejects(shop.draft(customer), /409.*terms_unpublished/);
      await staff.post("/staff/terms", { text: "The operator's own terms." });
      const { subscription } = await shop.reach("signed", { customer });
      const path = `/subscriptions/${subscription.id}`;
      const { clientSecret, paymentId } = await customer.post(`${path}/payment-intent`);
      await createJourneys(provider.origin).confirm(clientSecret);
      assert.deepEqual(
        [subscription.monthlyCents, (await customer.get(`/payments/${paymentId}`)).status],
        [350_00, "succeeded"],
      );
      assert.match(
        (await customer.post(`${path}/contract-link`)).url,
        /^https:\/\/cars\.example\.com\/api\//,
      );
      await staff.get("/staff/customers?q=quillon");
    },
  );

  await t.test(
    "limits each address that the proxy reports, whatever RATE_LIMITS says",
    async () => {
      const wrong = { email: "ana@example.com", password: "wrong" };
      const guess = async (address) =>
        (await guest.send("POST", "/auth/login", wrong, { "x-forwarded-for": address })).status;
      await Promise.all(Array.from({ length: 10 }, () => guess("192.0.2.1")));
      assert.deepEqual([await guess("192.0.2.1"), await guess("192.0.2.2")], [429, 401]);
    },
  );

  await t.test("sends a content security policy with the website and the console", async () => {
    for (const page of ["/cars", "/console"]) {
      const { headers } = await fetch(server.origin + page, { method: "HEAD" });
      assert.match(
        headers.get("content-security-policy"),
        /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/,
      );
    }
  });

  await t.test(
    "finishes the request in hand when told to stop, and has logged nothing private",
    async () => {
      const headers = { "content-type": "application/json", expect: "100-continue" };
      const slow = http.request(`${server.origin}/api/auth/login`, { method: "POST", headers });
      await once(slow, "continue");
      const stopped = server.stop();
      while (
        await createCaller(server.origin)
          .get("/health")
          .catch(() => null)
      )
        await setTimeout(20);
      const [response] = await once(slow.end(JSON.stringify(STAFF)), "response");
      assert.equal(response.resume().statusCode, 200);

      const { code, output } = await stopped;
      assert.equal(code, 0);
      const lines = output
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line));
      assert.ok(lines.filter(({ req }) => req).every(({ reqId }) => reqId) && lines.length > 50);
      for (const secret of ["quillon", "@example.com", PASSWORD, customer.token, "192.0.2"]) {
        assert.ok(!output.toLowerCase().includes(secret.toLowerCase()), secret);
      }
    },
  );
});

test("production goes live with no partner, and then offers no way to link", async (t) => {
  const alone = Object.entries(env).filter(([name]) => !name.startsWith("PARTNER_"));
  const server = await startCommand(Object.fromEntries(alone));
  t.after(() => server.stop());
  const { guest, signUp } = await journeysAt(server.origin);
  assert.deepEqual((await guest.get("/settings")).linkMethods, []);
  await (await signUp()).refused("400 invalid", "POST", "/driver-link/consent", {});
});

test("the demo refuses a production database, and production a demo one", async () => {
  await assert.rejects(
    startCommand({ ...TEST_ENV, ...database.env }),
    /This is a production database/,
  );
  await provider.close();
  await assert.rejects(startCommand({ ...env, ...demoDatabase.env }), /This is a demo database/);
});
