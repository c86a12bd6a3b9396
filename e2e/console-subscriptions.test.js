import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { addDays } from "../rules/days.js";
import { startWebsite } from "./support/browser.js";
import {
  card,
  confirm,
  consoleOpener,
  dialog,
  goTo,
  link,
  sendPendingLicense,
} from "./support/console.js";
import { review, reviewAndConfirm } from "./support/console-review.js";
import { button, field, seen } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

async function reachAs(name, state) {
  const customer = await server.approved({ name, phone: "(312) 555-0142" });
  const { subscription } = await server.reach(state, { customer });
  return { customer, subscription, read: () => customer.get(`/subscriptions/${subscription.id}`) };
}

test("a handover shows the license beside the partner account's name", async (t) => {
  const customer = await server.signUp();
  const scan = await sendPendingLicense(customer);
  await server.staff.post(`/staff/license-scans/${scan.id}/decision`, { decision: "approved" });
  await customer.post("/driver-link", await server.partnerAccount({ name: "Alex Rivera" }));
  const [vehicle] = await customer.all("/vehicles?marketId=chicago&driverOffer=true");
  const { subscription } = await server.reach("scheduled", { customer, vehicle });
  await customer.delete("/driver-link");

  const page = await openConsole(t, "/queues/handovers");
  await link(page, "Jordan Sample").waitFor();
  await review(page, "queue-handovers");
  await link(page, "Jordan Sample").click();
  await button(page, "Mark ready").click();
  await reviewAndConfirm(page, "Mark ready");
  await seen(card(page, "Timeline"), "Ready");
  await seen(card(page, "Contract"), "Car subscription agreement");
  await review(page, "subscription");

  const downloading = page.waitForEvent("download");
  await button(page, "Signed copy").click();
  const signed = await customer.get(`/subscriptions/${subscription.id}/contract.pdf`);
  assert.deepEqual(fs.readFileSync(await (await downloading).path()), signed);

  await button(page, "Hand over").click();
  await page.getByAltText("Front of the license").waitFor();
  await seen(dialog(page), "Alex Rivera");
  await seen(dialog(page), "JORDAN SAMPLE");
  await field(page, "Odometer").clear();
  await field(page, "Odometer").pressSequentially("151200.4");
  await button(page, "Confirm handover").click();
  await seen(page, "Compare the card with the photo first.");
  await review(page, "handover");
  await page.getByLabel(/^151,200 mi is right, though .* above the last reading/).check();
  await field(page, "The card and the person match this photo").check();
  await confirm(page, "Confirm handover");
  const { state, odometer } = await customer.get(`/subscriptions/${subscription.id}`);
  assert.deepEqual({ state, odometer }, { state: "active", odometer: 151_200 });

  await button(page, "Correct odometer").click();
  await field(page, "Odometer").fill("51.200");
  await field(page, "Reason").fill("A typing slip");
  await button(page, "Save reading").click();
  await seen(dialog(page), "It could mean 51200 or about 51.");
  await field(page, "Odometer").fill("51,200");
  await button(page, "Save reading").click();
  await page.getByLabel("51,200 mi is right, though 100,000 mi below").check();
  await reviewAndConfirm(page, "Save reading");
  await seen(card(page, "Staff activity"), "Odometer 51,200 mi");

  await button(page, "End now").click();
  await button(page, "End subscription").click();
  await seen(dialog(page), "Give the reason.");
  await field(page, "Reason").fill("The car was stolen.");
  await reviewAndConfirm(page, "End subscription");
  await seen(card(page, "Timeline"), "The car was stolen.");
  await review(page, "subscription-ended");
});

test("a paid subscription is cancelled only after a question, and refunded", async (t) => {
  const { read } = await reachAs("Priya Raman", "paid");
  const page = await openConsole(t, "/subscriptions");
  await link(page, "Priya Raman").waitFor();
  await review(page, "subscriptions");
  await link(page, "Priya Raman").click();
  await button(page, "Cancel and refund").click();
  await confirm(page, "Go back");
  assert.equal((await read()).state, "paid");
  await button(page, "Cancel and refund").click();
  await reviewAndConfirm(page, /^Refund \$/);
  await seen(card(page, "Payments"), "Refunded");
});

test("roadside requests and maintenance visits are closed from their queues", async (t) => {
  const { customer, subscription, read } = await reachAs("Sam Whitfield", "active");
  const about = { subscriptionId: subscription.id };
  await customer.post("/roadside", {
    ...about,
    lat: 41.88,
    lng: -87.63,
    note: "Flat tire on I-90",
  });
  const [slot] = await customer.all(`/slots?subscriptionId=${subscription.id}&kind=maintenance`);
  await customer.post("/appointments", {
    ...about,
    kind: "maintenance",
    slotStart: slot.slotStart,
    lotId: slot.lotId,
  });

  const page = await openConsole(t);
  await seen(page, "Flat tire on I-90");
  await review(page, "queue-roadside");
  await button(page, "Close").click();
  await reviewAndConfirm(page, "Close request");
  await seen(page, "Nothing is waiting");

  await link(page, "Maintenance").click();
  await button(page, "Close").waitFor();
  await review(page, "queue-maintenance");
  await button(page, "Close").click();
  await review(page, "close-maintenance");
  await confirm(page, "Close appointment");
  assert.deepEqual((await read()).appointments, []);

  await page.goto(`/console/subscriptions/${subscription.id}`);
  await seen(card(page, "Roadside requests"), "Flat tire on I-90");
  await seen(card(page, "Roadside requests"), "41.88000, -87.63000");
});

test("an overdue car is flagged, extended and taken back", async (t) => {
  const { read } = await reachAs("Dana Kowalski", "returning");
  const page = await openConsole(t, "/demo");
  for (const step of ["+ 5 days", "+ 1 day"]) {
    await button(page, step).click();
    await confirm(page, "Move the clock");
  }
  await server.advance({ minutes: 61 });
  await goTo(page, "Queues");
  await seen(page, /^Overdue$/);
  await review(page, "queue-returns");
  await link(page, "Flagged").click();
  await seen(page, "The car was not back by its return date.");
  await review(page, "queue-flagged");

  await link(page, "Dana Kowalski").click();
  await button(page, "Clear flag").waitFor();
  await review(page, "subscription-flagged");
  await button(page, "Clear flag").click();
  await reviewAndConfirm(page, "Clear flag");
  const { flagged, today, odometer } = await read();
  assert.equal(flagged, false);

  await button(page, "Extend return date").click();
  await field(page, "New return date").fill(addDays(today, 3));
  await reviewAndConfirm(page, "Extend");
  assert.equal((await read()).returnDate, addDays(today, 3));

  await button(page, "Take back").click();
  await field(page, "Odometer").fill("5");
  await button(page, "Confirm return").click();
  await page.getByLabel("5 mi is right").check();
  await button(page, "Confirm return").click();
  await seen(dialog(page), /The odometer read .* at handover/);
  await review(page, "return");
  await field(page, "Odometer").fill(String(odometer + 900));
  await confirm(page, "Confirm return");
  assert.equal((await read()).odometer, odometer + 900);
  await seen(card(page, "Staff activity"), /^Returned$/);
});
