import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";
import { PASSWORD } from "../server/testing/journeys.js";
import { startServer } from "../server/testing/server.js";
import { startWebsite, submitSignIn } from "./support/browser.js";
import { captureLicense } from "./support/camera.js";
import { sign } from "./support/checkout.js";
import { button, seen } from "./support/locators.js";

const received = [];
const reports = new EventEmitter();
const collector = createServer(async (request, response) => {
  const envelope = await text(request);
  received.push(envelope);
  response.writeHead(200, { "access-control-allow-origin": "*" }).end("{}");
  const event = JSON.parse(envelope.split("\n")[2] ?? "{}");
  if (event.exception) reports.emit("crash", event);
}).listen(0, "127.0.0.1");
await once(collector, "listening");
after(() => collector.close().closeAllConnections());

const { server, browser, open } = await startWebsite({
  SENTRY_DSN: `http://key@127.0.0.1:${collector.address().port}/1`,
});

const untilReporting = (page) => page.waitForFunction(() => window.__SENTRY__);

async function crash(page, message) {
  await untilReporting(page);
  const reported = once(reports, "crash", { signal: AbortSignal.timeout(30_000) });
  await page.evaluate((said) => {
    console.warn(localStorage.getItem("session"));
    history.replaceState(history.state, "", "?code=partner-code");
    setTimeout(() => {
      throw new Error(said);
    });
  }, message);
  return (await reported)[0];
}

test("a report names the user by id, with no license, signature, token or password", async (t) => {
  // Not through open(), which fails a test whose page throws.
  const device = await browser.newContext({ baseURL: server.origin });
  t.after(() => device.close());
  const page = await device.newPage();
  const customer = await server.approved();
  await page.goto("/sign-in");
  assert.equal((await crash(page, "As a guest")).user, undefined);
  await submitSignIn(page, customer);
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem("session")));
  const events = [await crash(page, `Bad token ${token} for ${customer.email}`)];

  await page.goto(`/checkout/${(await server.draft(customer)).id}`);
  await untilReporting(page);
  await sign(page);
  events.push(await crash(page, "After signing"));

  const license = { lastName: "QUILLFEATHER", licenseNumber: "Q77123456", dob: "1988-07-09" };
  await page.goto("/approval");
  await page.getByRole("button", { name: /^Scan/ }).click();
  await untilReporting(page);
  await captureLicense(page, license);
  await button(page, "Submit for approval").waitFor();
  events.push(await crash(page, `Bad license ${license.licenseNumber}, born ${license.dob}`));

  assert.deepEqual(
    events.map(({ exception }) => exception.values[0].value),
    ["Bad token [hidden] for [hidden]", "After signing", "Bad license [hidden], born [hidden]"],
  );
  for (const { user, breadcrumbs } of events) {
    assert.deepEqual([user, breadcrumbs], [{ id: customer.id }, undefined]);
  }
  const secrets = [token, PASSWORD, customer.email, "Jordan", "strokes", "partner-code"];
  for (const secret of [...secrets, ...Object.values(license)]) {
    assert.ok(!received.join().includes(secret), `${secret} reached the collector`);
  }
});

test("with no DSN, Sentry is not even downloaded", async (t) => {
  const plain = await startServer();
  t.after(plain.close);
  const page = await open(t, "/api/health", { serviceWorkers: "block" });
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));
  await Promise.all([page.waitForResponse(/LaterScreen/), page.goto(`${plain.origin}/profile`)]);
  await seen(page, "Sign in to continue");
  assert.doesNotMatch(urls.join(), /crashReports/);
});
