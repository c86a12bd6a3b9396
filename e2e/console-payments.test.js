import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { formatExactMoney } from "../rules/money.js";
import { METHODS } from "../server/testing/journeys.js";
import { startWebsite } from "./support/browser.js";
import { card, confirm, consoleOpener, goTo, link } from "./support/console.js";
import { review, reviewAndConfirm } from "./support/console-review.js";
import { button, field, seen } from "./support/locators.js";

const { server, open } = await startWebsite({ DEMO_NOW: "2027-03-01T16:00:00Z" });
const openConsole = consoleOpener(open);

const driver = async (name, method) =>
  server.reach("active", { customer: await server.approved({ name }), method });

test("staff see who owes what, export a month, refund a payment and waive a bill", async (t) => {
  const paying = await driver("Priya Raman");
  const owing = await driver("Sam Whitfield", METHODS.failsMonthly);
  await server.moveClock("2027-04-10T16:00:00Z");
  const [paid, owed] = [paying, owing].map(({ subscription }) =>
    formatExactMoney(subscription.monthlyCents),
  );

  const page = await openConsole(t);
  await goTo(page, "Payments");
  await seen(card(page, "Owed"), `${owed} due`);
  await link(card(page, "All payments"), "Priya Raman").waitFor();
  await review(page, "payments");

  const totals = page.getByRole("group", { name: "Totals" });
  await field(page, "From").pressSequentially("04012027");
  await field(page, "Status").selectOption("Succeeded");
  await seen(totals, paid);
  await seen(totals, "1 payment");
  const downloading = page.waitForEvent("download");
  await button(page, "Download CSV").click();
  const lines = fs
    .readFileSync(await (await downloading).path(), "utf8")
    .trim()
    .split("\r\n");
  assert.equal(lines.length, 2);
  assert.match(lines[1], /^"2027-04-01".*"Priya Raman"/);

  await field(page, "Status").selectOption("Any status");
  await button(page, `Refund Priya Raman's ${paid}`).click();
  await field(page, "Reason").fill("A week in the shop");
  await reviewAndConfirm(page, `Refund ${paid}`);
  await seen(totals, "Refunded");

  await link(card(page, "Owed"), "Sam Whitfield").click();
  await seen(card(page, "Contract"), "Signed");
  await review(page, "subscription-owing");
  await button(page, `Waive Sam Whitfield's ${owed}`).click();
  await field(page, "Reason").fill("Our mistake");
  await confirm(page, `Waive ${owed}`);
  await card(page, "Owed").waitFor({ state: "hidden" });
  await seen(card(page, "Staff activity"), `Reason: “Our mistake”, ${owed.replace(".00", "")}`);

  const app = await open(t, "/notifications", { customer: owing.customer });
  await seen(app, "Reason: Our mistake");
});
