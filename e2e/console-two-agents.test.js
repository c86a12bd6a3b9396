import assert from "node:assert/strict";
import { test } from "node:test";
import { blankPhoto } from "../server/testing/journeys.js";
import { STAFF } from "../server/testing/server.js";
import { startWebsite, submitSignIn } from "./support/browser.js";
import {
  card,
  chooseFile,
  confirm,
  consoleOpener,
  dialog,
  sendPendingLicense,
} from "./support/console.js";
import { review } from "./support/console-review.js";
import { button, field, seen } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);
const { staff } = server;

const twoAgentsAt = (t, path) => Promise.all([openConsole(t, path), openConsole(t, path)]);

test("two agents add a photo to one car, and it ends with both", async (t) => {
  const [{ id }] = (await staff.get("/staff/vehicles?limit=1")).items;
  const path = `/staff/vehicles/${id}`;
  await staff.patch(path, { photos: [] });
  const [first, second] = await twoAgentsAt(t, `/cars/${id}`);
  for (const page of [first, second]) {
    await chooseFile(page, "Add photos", "side.jpg", await blankPhoto(400, 250));
    await page.getByAltText("Photo 1").waitFor();
  }
  await button(first, "Save changes").click();
  await seen(card(first, "Staff activity"), "1 photo");
  const { photos } = await staff.get(path);

  await field(second, "Upfront").fill("699,50");
  await button(second, "Save changes").dblclick();
  await seen(second, "nothing was saved. Now: 1 photo.");
  assert.deepEqual((await staff.get(path)).photos, photos);
  await review(second, "car-stale");

  await button(second, "I have seen it").click();
  await second.getByAltText("Photo 2").waitFor();
  await button(second, "Save changes").click();
  await seen(card(second, "Staff activity"), "2 photos");
  const saved = await staff.get(path);
  assert.deepEqual([saved.photos[1], saved.upfrontCents], [photos[0], 699_50]);
});

test("a decline is shown to the agent who was about to approve", async (t) => {
  const customer = await server.signUp();
  const scan = await sendPendingLicense(customer);
  const [first, second] = await twoAgentsAt(t, `/licenses/${scan.id}`);
  await button(second, "Approve").click();
  await field(second, "Monthly limit").fill("650");
  await button(first, "Decline").click();
  await field(first, "Reason").fill("The photo is of another person.");
  await confirm(first, "Decline license");

  await button(second, "Approve license").click();
  await seen(dialog(second), "Now: declined, reason: “The photo is of another person.”");
  await review(second, "license-stale");
  assert.equal(await field(second, "Monthly limit").inputValue(), "650");
  assert.equal((await customer.get("/me")).approvalStatus, "declined");
});

test("a draft of the terms outlives another agent's version, and its own session", async (t) => {
  const [first, second] = await twoAgentsAt(t, "/terms");
  for (const [page, text] of [
    [first, "# Smoking\nNot in the car."],
    [second, "No pets."],
  ]) {
    await button(page, "Write a new version").click();
    await field(page, "Text").fill(text);
    await button(page, "Publish").click();
  }
  await confirm(first, "Publish terms");
  await first.getByRole("heading", { name: "Smoking" }).waitFor();
  await button(second, "Publish terms").click();
  await seen(dialog(second), "nothing was saved");
  await confirm(second, "Go back");
  await seen(second, "Not in the car.");
  await review(second, "terms-stale");

  const token = await second.evaluate(() => localStorage.getItem("console.token"));
  await server.callerFor(token).post("/auth/logout");
  await submitSignIn(second, STAFF);
  assert.equal(await field(second, "Text").inputValue(), "No pets.");
  await field(second, "Text").fill("No smoking or pets.");
  await button(second, "I have seen it").click();
  await button(second, "Publish").click();
  await confirm(second, "Publish terms");
  await seen(second, "Version 3, in force");
});

test("a reply waits for a message that arrived just before it", async (t) => {
  const customer = await server.signUp();
  await customer.post("/chat", { clientId: "1", body: "When is my pickup?" });
  const page = await openConsole(t, `/chats/${customer.id}`);
  await seen(page, "When is my pickup?");
  await page.route(`**/staff/chats/${customer.id}`, async (route) => {
    await customer.post("/chat", { clientId: "2", body: "Also, my card was stolen" });
    await route.continue();
  });
  await field(page, "Reply").fill("At noon.");
  await button(page, "Send").click();
  await seen(page, "Not sent. A new message has arrived.");
  await seen(page, "Also, my card was stolen");
  await button(page, "Send").click();
  await seen(page.getByRole("log"), "At noon.");
});
