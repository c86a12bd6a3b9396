import assert from "node:assert/strict";
import { test } from "node:test";
import { METHODS } from "../server/testing/journeys.js";
import { startWebsite } from "./support/browser.js";
import { fillSheet, providerPage } from "./support/checkout.js";
import { card, confirm, consoleOpener, dialog, link } from "./support/console.js";
import { button, field, seen } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

test("a bill whose bank wants the customer present is paid in the sheet", async (t) => {
  const { customer } = await server.reach("active", { method: METHODS.asksHolder });
  await server.advance({ days: 32 });
  const page = await open(t, "/payments", { customer });
  await seen(page, /Your bank wants you to confirm this payment/);
  await review(page, "payments-needs-holder");
  await button(page, "Pay another way").click();
  await fillSheet(page, METHODS.asksHolder);
  await button(providerPage(page), "No, decline").waitFor();
  await review(page, "payments-bank-prompt");
  await button(providerPage(page), "Yes, confirm").click();
  await button(page, "Pay another way").waitFor({ state: "detached" });
  assert.equal((await customer.all("/payments"))[0].stage, "succeeded");
});

test("a refund that fails is shown as such to the customer and to staff", async (t) => {
  const { customer, subscription } = await server.reach("paid", { method: METHODS.refundFails });
  await server.staff.post(`/staff/subscriptions/${subscription.id}/cancel`);
  await server.advance({ days: 3 });
  const page = await open(t, "/payments", { customer });
  await seen(page, "Refund failed");
  await review(page, "payments-refund-failed");
  const desk = await openConsole(t, `/subscriptions/${subscription.id}`);
  await seen(desk, /the customer is still owed it/);
  await seen(card(desk, "Payments"), "Refund failed");
  await review(desk, "console-refund-failed");
});

test("cancelling after a reversal promises no refund", async (t) => {
  const { customer, subscription } = await server.reach("paid");
  const [{ providerRef }] = await customer.all("/payments");
  const demo = await openConsole(t, "/demo");
  await button(demo, `Reverse ${providerRef}`).click();
  await confirm(demo, "Reverse");
  await button(demo, `Win dispute ${providerRef}`).waitFor();
  await review(demo, "console-demo-provider");
  const desk = await openConsole(t, `/subscriptions/${subscription.id}`);
  await button(desk, "Cancel and refund").click();
  await seen(dialog(desk), /There is no payment to refund/);
});

test("staff see and close a payment that only the provider has", async (t) => {
  const { id } = await server.signUp({ name: "Priya Raman" });
  const charge = { key: "by hand", customerKey: id, amountCents: 45_00, methodRef: "pm_card_4242" };
  await server.ctx.providers.payments.charge(charge);
  await server.advance({ days: 7 });
  const desk = await openConsole(t, "/queues/unknown");
  await link(desk, "Priya Raman").waitFor();
  await seen(desk, "$45.00");
  await review(desk, "console-unknown-payments");
  await button(desk, "Close").click();
  await field(desk, "Reason").fill("A parking fine");
  await confirm(desk, "Close payment");
  await seen(desk, "Nothing is waiting");
});
