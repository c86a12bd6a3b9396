import assert from "node:assert/strict";
import { test } from "node:test";
import { startWebsite, submitSignIn } from "./support/browser.js";
import { say } from "./support/chat.js";
import { button, seen, tab, tile } from "./support/locators.js";
import { review } from "./support/review.js";
import { storedText, untilInstalled, untilStored } from "./support/storage.js";

const { server, open } = await startWebsite();

async function tryDeleting(page) {
  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();
}

test("Acceptance check 12: an active subscriber's deletion is refused, with why", async (t) => {
  const { customer } = await server.reach("active");
  const page = await open(t, "/profile", { customer });
  await seen(page, "Up to $500 a month");
  await review(page, "profile");
  await tryDeleting(page);
  await seen(page, /You have an active subscription.*once the car is returned/);
  await review(page, "profile-refused");
  assert.equal((await customer.get("/me")).id, customer.id);
});

test("a deleted account is gone from the server and the device", async (t) => {
  const customer = await server.signUp();
  const page = await open(t, "/profile", { customer });
  await tryDeleting(page);
  await seen(page, "Your account is deleted");
  assert.equal((await customer.send("GET", "/me")).status, 401);
  await page.waitForFunction(
    (id) => !JSON.stringify({ ...localStorage }).includes(id),
    customer.id,
  );
});

test("details are checked and saved", async (t) => {
  const customer = await server.signUp();
  const page = await open(t, "/profile", { customer });
  await tile(page, "Personal details").click();
  await page.getByLabel("Name", { exact: true }).fill("Zoë Nguyễn");
  await page.getByLabel("Phone").fill("12");
  await button(page, "Save").click();
  await seen(page, "Enter a phone number");
  await page.getByLabel("Phone").fill("(312) 555-0142");
  await button(page, "Save").click();
  await seen(page, "Your details are saved.");
  await review(page, "profile-details");
  await button(page, "Back").click();
  await seen(page, "Zoë Nguyễn");
  assert.equal((await customer.get("/me")).phone, "(312) 555-0142");
});

test("notifications are listed, raised by the browser and switched off", async (t) => {
  const { customer } = await server.reach("active");
  const page = await open(t, "/profile", { customer });
  await seen(page, /\d new/);
  await page.evaluate(() => {
    window.raised = [];
    window.Notification = class {
      static permission = "default";
      static requestPermission = async () => (Notification.permission = "granted");
      constructor(title) {
        window.raised.push(title);
      }
    };
  });
  await tile(page, "Notifications").click();
  await seen(page, /Enjoy your/);
  await review(page, "notifications");
  await button(page, "Allow notifications").click();
  await server.staff.post(`/staff/chats/${customer.id}`, { body: "Hello" });
  await page.evaluate(() => window.dispatchEvent(new Event("offline")));
  await page.waitForFunction(() => window.raised.length > 0);
  assert.deepEqual(await page.evaluate(() => window.raised), ["Support replied"]);

  await page.getByRole("switch", { name: "By email" }).click();
  await page.getByRole("switch", { name: "By email", checked: false }).waitFor();
  assert.equal((await customer.get("/me")).notifyByEmail, false);
  await tile(page, "Support replied").click();
  await seen(page, "Hello");
});

test("the next user of a device sees, stores and sends nothing of the first", async (t) => {
  const first = await server.approved({ name: "Firstina Secret" });
  const { subscription } = await server.reach("active", { customer: first });
  const second = await server.signUp({ name: "Sam Second" });
  const page = await open(t, "/my-car", { customer: first });
  await untilStored(page, subscription.vehicle.vin);
  await tab(page, "Chat").click();
  await say(page, "Secret that was sent");
  await seen(page, /^Sent$/);
  await page.context().setOffline(true);
  await say(page, "Secret that was queued");

  await tab(page, "Profile").click();
  await button(page, "Sign out").click();
  await button(page, "Discard and sign out").click();
  await page.getByRole("button", { name: /sign in/i }).click();
  await page.context().setOffline(false);
  await page.waitForResponse("**/api/markets*");
  const requests = [];
  page.on("request", (sent) => requests.push(sent.url(), sent.postData()));
  await submitSignIn(page, second);

  const traces = new RegExp(["Secret", first.id, first.email, subscription.id].join("|"));
  const expected = { "My Car": "No car yet", Chat: "How can we help?", Profile: "Sam Second" };
  for (const [name, text] of Object.entries(expected)) {
    await tab(page, name).click();
    await seen(page, text);
    assert.doesNotMatch(await page.content(), traces);
  }
  await untilStored(page, "Sam Second");
  assert.doesNotMatch(await storedText(page), traces);
  assert.doesNotMatch(requests.join(), traces);
  assert.deepEqual(await second.all("/chat"), []);
  assert.equal((await first.all("/chat")).length, 1);
});

test("after a restart with no connection, reads open and notice is refused", async (t) => {
  const { customer, subscription } = await server.reach("active");
  const page = await open(t, "/my-car", { customer });
  await tile(page, "Roadside Help").waitFor();
  await untilStored(page, (await customer.get("/payments")).items[0].providerRef);
  await untilInstalled(page);
  await page.context().setOffline(true);

  await page.goto("/");
  await seen(page, /You're offline. Last updated/);
  await seen(page, subscription.vehicle.model);
  await review(page, "my-car-offline");
  await tile(page, "Roadside Help").click();
  await button(page, `Call ${(await customer.get("/settings")).hotline}`).waitFor();
  await button(page, "Share my location").click();
  await seen(page, "Call the hotline instead");
  await review(page, "roadside-offline");
  await button(page, "Close").click();

  await tile(page, "Return Car").click();
  await button(page, "Give notice").click();
  await seen(page, "Return notice needs a connection");
  for (const [url, text] of [
    ["/payments", "Upfront payment"],
    ["/profile", customer.email],
  ]) {
    await page.goto(url);
    await seen(page, text);
    await seen(page, /Last updated/);
  }
  assert.equal((await customer.get(`/subscriptions/${subscription.id}`)).state, "active");
});
