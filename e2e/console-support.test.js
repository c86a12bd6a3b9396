import assert from "node:assert/strict";
import { test } from "node:test";
import { blankPhoto } from "../server/testing/journeys.js";
import { STAFF } from "../server/testing/server.js";
import { PHONE, startWebsite, submitSignIn, WIDE } from "./support/browser.js";
import {
  card,
  chooseFile,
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

test("only staff sign in, and a dead session leads back to the form", async (t) => {
  const customer = await server.signUp();
  const page = await open(t, "/console", { viewport: WIDE });
  await button(page, "Sign in").click();
  await seen(page, "Enter your password.");
  await field(page, "Email").fill(customer.email);
  await field(page, "Password").fill(STAFF.password);
  await button(page, "Sign in").click();
  await seen(page, "The console is for staff only.");
  await review(page, "sign-in");

  await submitSignIn(page, STAFF);
  await seen(page, "Nothing is waiting");
  await review(page, "queues-empty");
  const stored = await page.evaluate(() => ({ ...localStorage }));
  assert.deepEqual(Object.keys(stored), ["console.token"]);

  const authorization = `Bearer ${stored["console.token"]}`;
  await server.guest.post("/auth/logout", undefined, { authorization });
  await field(page, "Password").waitFor();
});

test("a pending license is declined, then approved, and each look is recorded once", async (t) => {
  const page = await openConsole(t, "/queues/licenses");
  await seen(page, "Nothing is waiting");
  const customer = await server.signUp({ name: "Maya Okafor" });
  await sendPendingLicense(customer);
  await link(page, "Maya Okafor").waitFor();
  await review(page, "queue-licenses");

  await link(page, "Maya Okafor").click();
  await seen(page, "The confirmed fields differ from the barcode.");
  await page.getByAltText("Back of the license").waitFor();
  await review(page, "license");
  await button(page, "Front of the license").click();
  await page.getByAltText("Front of the license, enlarged").waitFor();
  await reviewAndConfirm(page, "Close");

  await button(page, "Decline").click();
  await button(page, "Decline license").click();
  await seen(dialog(page), "Say why");
  await review(page, "license-decline");
  await field(page, "Reason").fill("The photo is blurred.");
  await confirm(page, "Decline license");
  assert.equal((await customer.all("/license-scans"))[0].reason, "The photo is blurred.");

  await button(page, "Approve").click();
  await field(page, "Monthly limit").fill("649.50");
  await reviewAndConfirm(page, "Approve license");
  assert.equal((await customer.get("/me")).approvedMonthlyLimitCents, 649_50);
  await seen(card(page, "Staff activity"), "Limit $649.50");
  assert.equal(await page.getByText("License photo viewed").count(), 2);

  await goTo(page, "Activity");
  await seen(page, "License declined");
  await review(page, "activity");
});

test("an agent reads and answers a chat, beside the customer's car", async (t) => {
  const driver = await server.linked(await server.approved({ name: "Luis Ortega" }));
  const { customer } = await server.reach("active", { customer: driver });
  const { ref } = (await customer.upload(await blankPhoto(400, 300))).body;
  await customer.post("/chat", { clientId: "1", body: "", attachmentRef: ref });
  await customer.post("/chat", { clientId: "2", body: "This light came on. Can I keep driving?" });

  const page = await openConsole(t);
  await seen(page, "Can I keep driving?");
  await review(page, "queue-chats");
  await link(page, "Luis Ortega").click();
  await page.getByAltText("Customer's photo").waitFor();
  await seen(card(page, "Payments"), "Upfront fee");
  await seen(card(page, "Driver link"), "Linked");

  await page.route(`**/api/staff/chats/${customer.id}`, (route) => route.abort(), { times: 1 });
  await chooseFile(page, "Attach a photo", "wrong.jpg", await blankPhoto(400, 300));
  await button(page, "Remove wrong.jpg").click();
  assert.equal(await button(page, "Send").isDisabled(), true);
  await chooseFile(page, "Attach a photo", "manual.jpg", await blankPhoto(400, 300));
  await field(page, "Reply").fill("Yes. Please book a service this week.");
  await field(page, "Reply").press("Enter");
  await seen(page, "Not sent.");
  await review(page, "chat-unsent");
  await button(page, "Send").click();
  await page.getByAltText("Support's photo").waitFor();
  await review(page, "chat");
  const [reply, ...asked] = await customer.all("/chat");
  assert.equal(reply.body, "Yes. Please book a service this week.");
  assert.deepEqual(
    asked.map(({ status }) => status),
    ["read", "read"],
  );

  await customer.post("/chat", { clientId: "3", body: "Thanks!" });
  await seen(page, "Thanks!");
  await button(page, "No answer needed").click();
  await button(page, "No answer needed").waitFor({ state: "hidden" });
  await goTo(page, "Chats");
  await seen(page, /^Answered$/);
  await review(page, "chats");
});

test("customers are searched by the server, on a phone too", async (t) => {
  const customer = await server.approved({ name: "José Nguyễn", phone: "(312) 555-0142" });
  await server.reach("paid", { customer });
  const page = await openConsole(t, "/customers");
  await link(page, "José Nguyễn").waitFor();
  await review(page, "customers");
  await field(page, "Search").fill("nobody");
  await seen(page, "Nothing matches");
  await field(page, "Search").fill("nguyen");
  await link(page, "José Nguyễn").click();
  await seen(card(page, "Payments"), "Upfront fee");
  await review(page, "customer");

  await page.goBack();
  await link(page, "José Nguyễn").waitFor();
  assert.equal(await field(page, "Search").inputValue(), "nguyen");
  await page.setViewportSize(PHONE);
  await button(page, "Menu").click();
  await review(page, "phone-menu");
  await goTo(page, "Queues");
  await seen(page, "Nothing is waiting");
  await review(page, "phone");
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), PHONE.width);
  await page.goBack();
  await link(page, "José Nguyễn").waitFor();
  assert.equal(await button(page, "Menu").getAttribute("aria-expanded"), "false");
});

test("a failed load offers a retry, and a missing record says so", async (t) => {
  const page = await openConsole(t, "/customers/00000000-0000-4000-8000-000000000000");
  await seen(page, "There is no such page or record");
  await review(page, "missing");
  await page.route("**/api/staff/lots*", (route) => route.abort());
  await goTo(page, "Lots");
  await button(page, "Try again").waitFor();
  await review(page, "failed");
  await page.unrouteAll();
  await seen(page, "West Loop");
  await page.route("**/api/staff/terms*", (route) => route.fulfill({ json: { items: [] } }));
  await goTo(page, "Terms");
  await seen(page, "This page could not be shown");
  await review(page, "broken");
  await button(page, "Sign out").click();
  await field(page, "Password").waitFor();
});

test("when a queue's second page empties, its first is shown", async (t) => {
  let last;
  for (let n = 1; n <= 26; n += 1) {
    last = await server.signUp({ name: `Waiting ${n}` });
    await last.post("/chat", { clientId: "1", body: "Hello" });
  }
  const page = await openConsole(t, "/queues/chats");
  await button(page, "Next").click();
  await link(page, "Waiting 26").waitFor();
  await server.staff.post(`/staff/chats/${last.id}`, { body: "Hi" });
  await link(page, "Waiting 25").waitFor();
});
