import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { vehicleName } from "../rules/vehicle.js";
import { METHODS, PASSWORD } from "../server/testing/journeys.js";
import { startWebsite, submitSignIn } from "./support/browser.js";
import { scanLicense } from "./support/camera.js";
import {
  acceptButton,
  checkoutOpener,
  draw,
  goOnToDelivery,
  paidHeading,
  pay,
  readAndAgree,
  sign,
} from "./support/checkout.js";
import { button } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const openAt = checkoutOpener(server, open);

test("Acceptance check 5: a 10-point mark leaves Accept disabled, and a full signature enables it", async (t) => {
  const { page, state } = await openAt(t, "draft");
  await page.getByText("Keep scrolling to unlock the pad").waitFor();
  await review(page, "checkout-review");
  await draw(page);
  assert.ok(await button(page, "Clear").isDisabled(), "the pad is locked until the terms are read");
  await review(page, "checkout-pad-locked");

  await readAndAgree(page);
  await draw(page, 10);
  await page.getByText("That mark is too short").waitFor();
  assert.ok(await acceptButton(page).isDisabled());

  await button(page, "Clear").click();
  await draw(page, 80);
  await page.getByText("Signing charges nothing").waitFor();
  assert.ok(await acceptButton(page).isEnabled());
  await review(page, "checkout-signed-pad");
  await acceptButton(page).click();
  await button(page, "Pay now").waitFor();
  assert.equal(await state(), "signed");
});

test("Acceptance check 6: a declined card shows the error, stays signed, and a retry works", async (t) => {
  const { page, state } = await openAt(t, "signed");
  await pay(page, METHODS.declined);
  await page.getByRole("alert").getByText("Your card was declined.").waitFor();
  assert.equal(await state(), "signed");
  await review(page, "checkout-declined");

  await pay(page, METHODS.good);
  await paidHeading(page).waitFor();
  assert.equal(await state(), "paid");
});

test("Acceptance check 7: a successful charge makes it paid, the car subscribed and a Payment", async (t) => {
  const { page, state, customer, subscription } = await openAt(t, "signed");
  await button(page, "Pay now").waitFor();
  await review(page, "checkout-pay");
  await pay(page, METHODS.good);
  await paidHeading(page).waitFor();
  await review(page, "checkout-paid");

  assert.equal(await state(), "paid");
  assert.equal((await customer.get(`/vehicles/${subscription.vehicleId}`)).status, "subscribed");
  const { items } = await customer.get("/payments");
  assert.deepEqual(
    items.map(({ kind, status, amountCents }) => [kind, status, amountCents]),
    [["upfront", "succeeded", subscription.upfrontCents]],
  );
  await goOnToDelivery(page);
  await page.waitForURL(`/delivery/${subscription.id}`);
});

test("Acceptance check 8: a car not paid for in 30 minutes is back in Browse", async (t) => {
  const customer = await server.approved({ marketId: "denver" });
  const car = await server.cheapestCar(customer);
  const page = await open(t, "/cars?market=denver", { customer });
  const card = page.locator(`a[href="/cars/${car.id}"]`);
  await card.click();
  await button(page, "Start").click();
  await page
    .getByRole("timer")
    .getByText(/^(30:00|29:\d\d)$/)
    .waitFor();
  assert.notEqual((await server.cheapestCar(customer)).id, car.id);

  await server.advance({ minutes: 25 });
  await page.getByText("Under 5 minutes left").waitFor();
  await review(page, "checkout-five-minutes");
  await server.advance({ minutes: 5 });
  await page.getByRole("heading", { name: "Your hold has ended" }).waitFor();
  await review(page, "checkout-ended");
  await button(page, "Browse cars").click();
  await card.waitFor();
  assert.equal((await customer.get(`/vehicles/${car.id}`)).status, "available");
});

test("a stranger on a fresh device picks a city and a car, signs up, is approved, signs and pays", async (t) => {
  const car = await server.cheapestCar(server.guest, "seattle");
  const email = `${randomUUID()}@example.com`;
  const page = await open(t, "/");
  await page.getByRole("button", { name: /city/i }).click();
  await page.getByRole("radio", { name: /Seattle/ }).click();
  await page.locator(`a[href="/cars/${car.id}"]`).click();
  await button(page, "Start").click();

  await page.getByLabel("Name", { exact: true }).fill("Jordan Sample");
  await submitSignIn(page, { email });
  await scanLicense(page);
  await button(page, "Start").click();
  await page.getByRole("heading", { name: vehicleName(car), level: 2 }).waitFor();
  await sign(page);
  await pay(page);
  await goOnToDelivery(page);
  await page.waitForURL("/delivery/*");

  const { user } = await server.guest.post("/auth/login", { email, password: PASSWORD });
  assert.ok(user.paymentCustomerId);
  assert.equal((await server.guest.get(`/vehicles/${car.id}`)).status, "subscribed");
});
