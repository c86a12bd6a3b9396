// Installs the package in an empty folder, from its tarball and then from a git URL, and buys a
// car from each. With --tarball it skips the second, which has to build from nothing.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { scratchFolder, startCommand } from "../server/testing/command.js";
import { journeysAt, TEST_ENV } from "../server/testing/server.js";
import { npm, ROOT } from "./run.js";

const BUILD_TOOLS = ["expo", "react", "react-native", "vite", "rolldown", "@mantine", "eslint"];

async function assertServesBuiltPage(origin, page) {
  const html = await (await fetch(origin + page)).text();
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(html);
  const { ok, headers } = await fetch(new URL(script, origin), {
    method: "HEAD",
    headers: { "accept-encoding": "br" },
  });
  assert.ok(ok, `${page} has no script`);
  assert.equal(headers.get("content-encoding"), "br");
  assert.match(headers.get("cache-control"), /immutable/);
}

async function installAndBuy(source) {
  const cwd = scratchFolder();
  await npm(["install", "--prefix", cwd, source]);
  const installed = (name) => path.join(cwd, "node_modules", name);
  assert.deepEqual(
    BUILD_TOOLS.filter((name) => fs.existsSync(installed(name))),
    [],
  );

  const command = installed(".bin/car-subscription");
  assert.match(String(execFileSync(command, ["--help"])), /start.*add-staff.*backup.*restore/s);
  const server = await startCommand(TEST_ENV, { command, cwd });
  for (const page of ["/cars?market=chicago", "/console"])
    await assertServesBuiltPage(server.origin, page);

  const shop = await journeysAt(server.origin);
  const [car] = await shop.guest.all("/vehicles?marketId=chicago");
  const city = await fetch(`${server.origin}/cars?market=chicago`);
  assert.ok((await city.text()).includes(`href="/cars/${car.id}"`), "the city's page has no cars");

  const customer = await shop.signUp();
  const back = await (await fetch(`${server.origin}/demo/licenses/valid-back.jpg`)).arrayBuffer();
  const { ref } = (await customer.upload(back)).body;
  const fields = await customer.post("/license-scans/read", { imageRef: ref });
  await customer.post("/license-scans", { ...fields, frontImageRef: ref, backImageRef: ref });
  const { subscription } = await shop.reach("paid", { customer });
  assert.equal(subscription.upfrontPayment.status, "succeeded");
  await customer.get(`/subscriptions/${subscription.id}/contract.pdf`);
  await shop.staff.get("/staff/fleet-imports/sample.csv");
  assert.equal((await server.stop()).code, 0);
  console.log(`Installed from ${source} and completed a purchase.`);
}

const packed = scratchFolder();
await npm(["pack", "--silent", "--pack-destination", packed]);
await installAndBuy(path.join(packed, fs.readdirSync(packed)[0]));
if (!process.argv.includes("--tarball")) await installAndBuy(`git+${pathToFileURL(ROOT)}`);
