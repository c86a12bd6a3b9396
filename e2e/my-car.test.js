import assert from "node:assert/strict";
import { test } from "node:test";
import { startWebsite, submitSignIn } from "./support/browser.js";
import { button, seen, tab, tile } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite({ DEMO_NOW: "2027-03-01T14:00:00Z" });

const reread = (customer, { id }) => customer.get(`/subscriptions/${id}`);

test("My Car leads to Browse with no car, and back into checkout during a hold", async (t) => {
  const customer = await server.approved();
  const page = await open(t, "/my-car", { customer });
  await button(page, "Browse cars").waitFor();
  await review(page, "my-car-none");

  const { id } = await server.draft(customer);
  await tile(page, "Your .* is on hold").waitFor();
  await review(page, "my-car-held");
  await tile(page, "Your .* is on hold").click();
  await page.waitForURL(`**/checkout/${id}`);
});

test("a pickup is booked in the market's time, moved to a delivery, and handed over", async (t) => {
  const { customer, subscription } = await server.reach("paid");
  const page = await open(t, "/my-car", { customer, timezoneId: "Asia/Tokyo" });
  await tile(page, "Choose pickup or delivery").waitFor();
  await review(page, "my-car-paid");
  await tile(page, "Choose pickup or delivery").click();

  const lots = await customer.all("/lots?marketId=chicago");
  const lot = lots.find(({ id }) => id !== subscription.vehicle.lotId);
  await page.getByRole("radio", { name: lot.name }).click();
  await page.getByLabel("Day", { exact: true }).selectOption("2027-03-03");
  await page.getByLabel("Time", { exact: true }).selectOption("11:00 AM");
  await review(page, "delivery-pickup");
  await button(page, "Book pickup").click();
  await seen(page, /Wed, Mar 3, 11:00\sAM CST/);
  const [pickup] = (await reread(customer, subscription)).appointments;
  assert.deepEqual([pickup.lotId, pickup.slotStart], [lot.id, "2027-03-03T17:00:00.000Z"]);
  await review(page, "delivery-scheduled");

  await button(page, "Change pickup").click();
  await tab(page, "Delivery").click();
  await button(page, "Book delivery").click();
  await seen(page, "Enter the number and street.");
  await review(page, "delivery-address");
  await page.getByLabel("Street address").fill("233 S Wacker Dr");
  await page.getByLabel("City").fill("Chicago");
  await page.getByLabel("ZIP code").fill("60606");
  await button(page, "Book delivery").click();
  await button(page, "Change delivery").waitFor();
  await seen(page, /Wed, Mar 3, 11:00\sAM CST/);
  await seen(page, "233 S Wacker Dr, Chicago 60606");

  await server.staff.post(`/staff/subscriptions/${subscription.id}/ready`);
  await seen(page, "Your car is ready");
  await button(page, "Go to My Car").click();
  await review(page, "my-car-ready");
  await server.staff.post(`/staff/subscriptions/${subscription.id}/handover`);
  await seen(page, "on Apr 1, 2027");
});

test("My Car is home once active, with the locked driver price and the contract", async (t) => {
  const customer = await server.linked(await server.approved());
  const [vehicle] = await customer.all("/vehicles?marketId=chicago&driverOffer=true");
  const { subscription } = await server.reach("active", { customer, vehicle });
  const page = await open(t, "/welcome");
  await page.getByRole("button", { name: /sign in/i }).click();
  await submitSignIn(page, customer);
  await page.waitForURL("**/my-car");
  const saving = (subscription.standardMonthlyCents - subscription.monthlyCents) / 100;
  await seen(page, `is locked and saves $${saving} a month`);
  await review(page, "my-car-active");

  const [pdf] = await Promise.all([
    page.context().waitForEvent("response", (answer) => answer.url().includes("/contract-links/")),
    tile(page, "Your signed contract").click(),
  ]);
  assert.equal(pdf.headers()["content-type"], "application/pdf");

  await page.goto("/");
  await tile(page, "Roadside Help").waitFor();
});

test("maintenance is booked and cancelled", async (t) => {
  const { customer, subscription } = await server.reach("active");
  const page = await open(t, "/my-car", { customer });
  await tile(page, "Book Maintenance").click();
  await page.getByLabel("Day", { exact: true }).selectOption("2027-03-14");
  await review(page, "maintenance");
  await button(page, "Book service").click();
  await seen(page, "You're booked");
  await review(page, "maintenance-booked");
  await button(page, "Done").click();
  await seen(page, /Sun, Mar 14, .* CDT/);
  await button(page, "Cancel maintenance").click();
  await button(page, "Cancel it").click();
  await button(page, "Cancel maintenance").waitFor({ state: "detached" });
  assert.deepEqual((await reread(customer, subscription)).appointments, []);
});

test("Roadside Help shares the position, and works with location denied", async (t) => {
  const { customer } = await server.reach("active");
  const geolocation = { latitude: 41.9, longitude: -87.7 };
  const page = await open(t, "/my-car", { customer, geolocation, permissions: [] });
  async function request(name) {
    const answered = page.waitForResponse("**/api/roadside");
    await button(page, name).click();
    const { lat, lng, note } = await (await answered).json();
    return [lat, lng, note];
  }

  await tile(page, "Roadside Help").click();
  await review(page, "roadside");
  await button(page, "Share my location").click();
  await page.getByLabel("Where are you, and what happened?").fill("Flat tire, I-90 exit 45");
  await review(page, "roadside-denied");
  assert.deepEqual(await request("Send without location"), [null, null, "Flat tire, I-90 exit 45"]);

  await page.context().grantPermissions(["geolocation"]);
  await button(page, "Close").click();
  await tile(page, "Roadside Help").click();
  assert.deepEqual(await request("Share my location"), [41.9, -87.7, "Flat tire, I-90 exit 45"]);
  await seen(page, "We have your location");

  await page.context().setGeolocation({ latitude: 42.3, longitude: -87.9, accuracy: 1609 });
  await page.keyboard.press("Escape");
  await tile(page, "Roadside Help").click();
  assert.deepEqual((await request("Share my location")).slice(0, 2), [42.3, -87.9]);
  await page.reload();
  await seen(page, /only within about 1.0 mi/);
  await review(page, "my-car-roadside");
});
