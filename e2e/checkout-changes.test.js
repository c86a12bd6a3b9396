import assert from "node:assert/strict";
import { test } from "node:test";
import { formatMoney } from "../rules/money.js";
import { METHODS } from "../server/testing/journeys.js";
import { startWebsite } from "./support/browser.js";
import {
  acceptButton,
  checkoutOpener,
  fillSheet,
  paidHeading,
  pay,
  providerPage,
  sign,
  termsBox,
} from "./support/checkout.js";
import { button } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const openAt = checkoutOpener(server, open);

const reprice = (vehicleId, monthlyCents) =>
  server.staff.patch(`/staff/vehicles/${vehicleId}`, { monthlyCents, driverMonthlyCents: null });

test("new terms close the open sheet and send the user back to sign, with the reason", async (t) => {
  const { page, state } = await openAt(t, "signed");
  await button(page, "Pay now").click();
  await providerPage(page).getByLabel("Card number").waitFor();
  await server.staff.post("/staff/terms", { text: "# 1. Pets\n\nPets ride <b>free</b>." });
  await page.getByText("Our terms have changed").waitFor();
  await termsBox(page).getByText("Pets ride <b>free</b>.").waitFor();
  await review(page, "checkout-new-terms");

  await sign(page);
  assert.equal(await page.getByRole("alert").count(), 0, "the cancelled intent is no decline");
  await pay(page, METHODS.failsMonthly);
  await paidHeading(page).waitFor();
  assert.equal(await state(), "paid");
});

test("a bank debit keeps the hold until it settles, and a typing slip costs nothing", async (t) => {
  const { page } = await openAt(t, "signed");
  await button(page, "Pay now").click();
  await fillSheet(page, { bank: { ...METHODS.goodBank.bank, routingNumber: "11000" } });
  await providerPage(page).getByText("Only the test routing number").waitFor();
  await review(page, "checkout-sheet-slip");
  await fillSheet(page, METHODS.goodBank);
  await page.getByRole("heading", { name: "Your bank payment is on its way" }).waitFor();
  assert.equal(await button(page, "Cancel this hold").count(), 0);
  await review(page, "checkout-debit");
  await server.advance({ days: 2, minutes: 1 });
  await paidHeading(page).waitFor();
});

test("after a failed debit the car can be held again, and paid for by card only", async (t) => {
  const { page } = await openAt(t, "signed");
  await pay(page, METHODS.failingBank);
  await page.getByRole("heading", { name: "Your bank payment is on its way" }).waitFor();
  await server.advance({ days: 2, minutes: 1 });
  await page.getByText(/insufficient funds.*needs a card/).waitFor();
  await review(page, "checkout-debit-failed");

  await button(page, "Hold this car again").click();
  await sign(page);
  await page.getByText("this one needs a card").waitFor();
  await button(page, "Pay now").click();
  await providerPage(page).getByLabel("Card number").waitFor();
  assert.equal(await providerPage(page).getByRole("tab", { name: "Bank account" }).count(), 0);
  await fillSheet(page);
  await paidHeading(page).waitFor();
});

test("a new price is shown before anything is held, and a lower one can restart the hold", async (t) => {
  const customer = await server.approved();
  const car = await server.cheapestCar(customer);
  const page = await open(t, `/cars/${car.id}`, { customer });
  await page.getByText(/around/).waitFor();
  await reprice(car.id, 495_00);
  await button(page, "Start").click();
  await page.getByText(`Was ${formatMoney(car.monthlyCents)}, now $495`).waitFor();
  assert.deepEqual((await customer.get("/subscriptions")).items, []);
  await review(page, "checkout-price-changed");
  await button(page, "Start at $495/mo").click();
  await sign(page);

  await reprice(car.id, 450_00);
  await page.getByText("You can pay $45 less a month").waitFor();
  await review(page, "checkout-restart");
  await button(page, "Restart at $450/mo").click();
  await button(page, "Restart and sign").click();
  await termsBox(page).getByText("Monthly amount: $450.00").waitFor();
  assert.ok(await acceptButton(page).isDisabled());
});

test("the signed contract opens as a PDF, and the hold can be cancelled until it is paid", async (t) => {
  const { page, customer, subscription, read } = await openAt(t, "signed");
  const answer = page.context().waitForEvent("response", (r) => r.url().includes("contract-links"));
  await page.getByRole("button", { name: /Your signed contract/ }).click();
  assert.equal((await answer).headers()["content-type"], "application/pdf");

  await page.bringToFront();
  await button(page, "Cancel this hold").click();
  await review(page, "checkout-cancel");
  await button(page, "Give it up").click();
  await page.getByRole("heading", { name: "Your hold is cancelled" }).waitFor();
  assert.equal((await read()).cancelReason, "user");
  assert.equal((await customer.get(`/vehicles/${subscription.vehicleId}`)).status, "available");
});

test("the keyboard alone reads the terms, consents and signs", async (t) => {
  const { page, state } = await openAt(t, "draft");
  await termsBox(page).waitFor();
  async function press(keys) {
    for (const key of keys) await page.keyboard.press(key);
  }
  await button(page, "Back").focus();
  await press(["Tab", "Tab", "End"]);
  await page.getByText("You've reached the end").waitFor();
  await press(["Tab", "Space"]);
  await page.getByRole("checkbox", { checked: true }).waitFor();
  await page.getByText("Draw your signature on the pad.").waitFor();

  await press(["Tab", ...Array(5).fill("ArrowRight")]);
  await page.getByText("That mark is too short").waitFor();
  await press(["ArrowUp", "ArrowRight", "ArrowDown", "ArrowDown", "ArrowRight"]);
  await review(page, "checkout-signed-by-keys");
  await acceptButton(page).press("Enter");
  await button(page, "Pay now").waitFor();
  assert.equal(await state(), "signed");
});
