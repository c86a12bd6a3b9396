import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { fleetFile, fleetRow, sendFleet } from "../server/testing/fleet.js";
import { licenseScan } from "../server/testing/journeys.js";
import { startWebsite } from "./support/browser.js";
import { termsBox } from "./support/checkout.js";
import { card, consoleOpener } from "./support/console.js";
import { seen } from "./support/locators.js";

const { server, open } = await startWebsite();

const markup = (word) => `<u class=injected>${word}</u>&amp;`;
const [NAME, MODEL, QUESTION, ANSWER] = ["name", "model", "question", "answer"].map(markup);

const { body } = await sendFleet(server.staff, fleetFile([fleetRow({ model: MODEL })]));
const [vehicle] = body.vehicles;
const customer = await server.signUp({ name: NAME });
const scan = await customer.post("/license-scans", {
  ...(await licenseScan(customer)),
  fullName: NAME,
});
await server.staff.post(`/staff/license-scans/${scan.id}/decision`, { decision: "approved" });
const { subscription } = await server.reach("draft", { customer, vehicle });
await customer.post("/chat", { clientId: "1", body: QUESTION });
await server.staff.post(`/staff/chats/${customer.id}`, { body: ANSWER });

async function showsAsText(page, path, texts, scope = page) {
  await page.goto(path);
  for (const text of texts) await seen(scope, text);
  assert.equal(await page.locator(".injected, u").count(), 0, path);
}

test("markup shows as text in the app and in the contract to sign", async (t) => {
  const page = await open(t, "/profile", { customer });
  await showsAsText(page, "/profile", [NAME]);
  await showsAsText(page, "/chat", [QUESTION, ANSWER]);
  await showsAsText(page, `/cars/${vehicle.id}`, [MODEL]);
  await showsAsText(page, `/checkout/${subscription.id}`, [NAME, MODEL], termsBox(page));
});

test("markup shows as text in the console and in the signed contract", async (t) => {
  await server.sign(customer, subscription);
  const page = await consoleOpener(open)(t);
  await showsAsText(page, `/console/chats/${customer.id}`, [NAME, QUESTION, ANSWER, MODEL]);
  await showsAsText(page, "/console/subscriptions", [NAME, MODEL]);
  await showsAsText(page, "/console/cars", [MODEL]);
  const path = `/console/subscriptions/${subscription.id}`;
  await showsAsText(page, path, [NAME, MODEL], card(page, "Contract"));

  const pdf = await customer.get(`/subscriptions/${subscription.id}/contract.pdf`);
  const printed = execFileSync("pdftotext", ["-", "-"], { input: pdf, encoding: "utf8" });
  assert.ok(printed.replace(/\s+/g, " ").includes(NAME), "the PDF prints the name as typed");
});
