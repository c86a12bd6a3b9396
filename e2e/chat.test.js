import assert from "node:assert/strict";
import { test } from "node:test";
import { blankPhoto } from "../server/testing/journeys.js";
import { startWebsite } from "./support/browser.js";
import { say } from "./support/chat.js";
import { button, seen, shown } from "./support/locators.js";
import { review } from "./support/review.js";
import { storedText, untilInstalled } from "./support/storage.js";

const { server, open } = await startWebsite();

const threadOf = async (customer) => (await customer.all("/chat")).reverse();
const bodiesOf = async (customer) => (await threadOf(customer)).map(({ body }) => body);
const marks = (page, label) => page.getByRole("log").getByText(label, { exact: true });

async function openChat(t, customer) {
  customer ??= await server.signUp();
  const page = await open(t, "/chat", { customer });
  await button(page, "Send").waitFor();
  return { customer, page, device: page.context() };
}

async function attach(page) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose a photo").click(),
  ]);
  await chooser.setFiles({ name: "dent.jpg", mimeType: "image/jpeg", buffer: await blankPhoto() });
  await button(page, "Remove the photo").waitFor();
}

test("Acceptance check 11: offline a message shows as queued, then as sent", async (t) => {
  const { customer, page, device } = await openChat(t);
  await seen(page, "How can we help?");
  await review(page, "chat-empty");
  await device.setOffline(true);
  await say(page, "Is the spare tire included?");
  await marks(page, "Queued").waitFor();
  assert.deepEqual(await bodiesOf(customer), []);
  await review(page, "chat-queued");

  await device.setOffline(false);
  await marks(page, "Sent").waitFor();
  assert.deepEqual(await bodiesOf(customer), ["Is the spare tire included?"]);
});

test("the queue survives a restart with its photo, and sends once and in order", async (t) => {
  const { customer, page, device } = await openChat(t);
  await untilInstalled(page);
  await device.setOffline(true);
  await attach(page);
  for (const body of ["one", "two", "three"]) await say(page, body);
  await page.reload();
  await marks(page, "Queued").nth(2).waitFor();

  // The server takes the first message, but its answer is lost.
  let lost = false;
  await device.route("**/api/chat", async (route) => {
    if (lost) return route.continue();
    lost = true;
    await customer.post("/chat", route.request().postDataJSON());
    return route.abort();
  });
  await device.setOffline(false);
  await marks(page, "Sent").nth(2).waitFor();
  assert.ok(lost);
  const thread = await threadOf(customer);
  assert.deepEqual(await bodiesOf(customer), ["one", "two", "three"]);
  assert.ok((await customer.get(`/uploads/${thread[0].attachmentRef}`)).length > 0);
  await page.waitForFunction(() => document.querySelector("[role=log] img[src^=blob]")?.complete);
  assert.doesNotMatch(await storedText(page), /outbox:/);
});

test("a refused message stays, with its reason, and holds up no other", async (t) => {
  const { customer, page, device } = await openChat(t);
  const error = { code: "invalid", message: "We could not read that photo." };
  await device.route("**/api/uploads", (route) => route.fulfill({ status: 400, json: { error } }));
  await attach(page);
  await say(page, "Here is the dent");
  await say(page, "Did you get it?");
  await marks(page, "Sent").waitFor();
  await page.reload();
  await seen(page, error.message);
  await review(page, "chat-refused");

  await device.unrouteAll();
  await button(page, "Send again").click();
  await marks(page, "Sent").nth(1).waitFor();
  assert.deepEqual(await bodiesOf(customer), ["Did you get it?", "Here is the dent"]);
  await button(page, "Open the photo").click();
  await review(page, "chat-photo");
});

test("a reply arrives unasked and is marked read, and markup stays text", async (t) => {
  const { customer, page } = await openChat(t);
  const markup = `<img src=x onerror="document.title='hacked'"><b>bold</b>`;
  await say(page, markup);
  await marks(page, "Sent").waitFor();
  const markedRead = page.waitForResponse("**/api/chat/read");
  await server.staff.post(`/staff/chats/${customer.id}`, { body: `You wrote ${markup}` });
  await seen(page, `You wrote ${markup}`);
  await marks(page, "Read").waitFor();
  assert.equal(await page.getByRole("log").locator("img, b").count(), 0);
  await markedRead;
  assert.equal((await threadOf(customer))[1].status, "read");
  await review(page, "chat");
});

test("a long thread opens at its end, and keeps its place as earlier messages load", async (t) => {
  const customer = await server.signUp();
  for (let n = 1; n <= 45; n += 1)
    await customer.post("/chat", { clientId: `${n}`, body: `#${n}.` });
  const { page } = await openChat(t, customer);
  const inSight = async (text) =>
    page.waitForFunction(
      (bubble) => {
        const { x, y } = bubble.getBoundingClientRect();
        return document.elementFromPoint(x + 2, y + 2) === bubble;
      },
      await shown(page, text).elementHandle(),
    );
  await inSight("#45.");
  await button(page, "Show earlier messages").click();
  await seen(page, "#1.");
  await inSight("#16.");
});
