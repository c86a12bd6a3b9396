import assert from "node:assert/strict";
import { test } from "node:test";
import { startWebsite } from "./support/browser.js";
import {
  acceptButton,
  checkoutOpener,
  draw,
  fillSheet,
  pay,
  paidHeading,
  providerPage,
  readAndAgree,
  sign,
  signaturePad,
} from "./support/checkout.js";
import { button } from "./support/locators.js";
import { review } from "./support/review.js";
import { untilInstalled, untilStored } from "./support/storage.js";

const { server, open } = await startWebsite();
const openAt = checkoutOpener(server, open);

const statusesOf = async (customer) =>
  (await customer.get("/payments")).items.map(({ status }) => status);

test("a reload at every step, and a second device, resume at that step", async (t) => {
  const { page, customer } = await openAt(t, "draft");
  await acceptButton(page).waitFor();
  await page.reload();
  await sign(page);
  await page.reload();
  await button(page, "Pay now").click();
  await providerPage(page).getByLabel("Card number").waitFor();
  await review(page, "checkout-sheet");
  await page.reload();
  await button(page, "Pay now").waitFor();

  const other = await open(t, "/cars", { customer });
  const banner = other.getByRole("button", { name: /is on hold.*Pay to finish/ });
  await banner.waitFor();
  await review(other, "checkout-banner");
  await banner.click();
  await pay(other);
  await paidHeading(page).waitFor();
  await page.reload();
  await paidHeading(page).waitFor();
  assert.deepEqual(await statusesOf(customer), ["succeeded"]);
});

test("a connection dropped during payment reads checking, never failed, and charges once", async (t) => {
  const { page, customer } = await openAt(t, "signed");
  await page.route("**/stand-ins/payments/confirm", async (route) => {
    await page.context().setOffline(true);
    const { clientSecret, ...method } = route.request().postDataJSON();
    await server.confirm(clientSecret, method);
    await route.abort();
  });
  await button(page, "Pay now").click();
  await fillSheet(page);
  await providerPage(page).getByText("No answer yet").waitFor();
  await page.getByText("The connection dropped").waitFor();
  await review(page, "checkout-sheet-dropped");
  await button(page, "Close").click();
  await page.getByText("Checking your payment").waitFor();
  assert.equal(await page.getByRole("alert").count(), 0);
  await review(page, "checkout-checking");

  await page.context().setOffline(false);
  await paidHeading(page).waitFor();
  assert.deepEqual(await statusesOf(customer), ["succeeded"]);
});

test("offline, signing and paying are blocked with a message, and the signature is kept", async (t) => {
  const { page, state } = await openAt(t, "draft");
  await readAndAgree(page);
  await draw(page);
  await page.context().setOffline(true);
  await page.getByText("You're offline. Signing needs a connection.").waitFor();
  await acceptButton(page).click();
  await page.getByText("Your signature stays on the pad").waitFor();
  await review(page, "checkout-offline");
  await button(page, "OK").click();
  assert.equal(await state(), "draft");

  await page.context().setOffline(false);
  await page.getByText("Signing charges nothing").waitFor();
  await acceptButton(page).click();
  await button(page, "Pay now").waitFor();
  await page.context().setOffline(true);
  await page.getByText("You're offline. Paying needs a connection.").waitFor();
  await button(page, "Pay now").click();
  await page.getByRole("dialog").getByText("Paying needs a connection").waitFor();
  assert.equal(await state(), "signed");
});

test("a signature whose answer is lost goes on to pay, and a missing payment page is retried", async (t) => {
  const { page } = await openAt(t, "draft", { serviceWorkers: "block" });
  await page.route("**/signature", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sign(page);
  assert.equal(await page.getByRole("dialog").count(), 0);

  const failures = [
    (route) => route.abort(),
    (route) => route.fulfill({ status: 502, body: "Bad" }),
  ];
  await page.route("**/stand-ins/payments/**", (route) => failures.shift()(route), { times: 2 });
  await button(page, "Pay now").click();
  await page.getByText("The payment page did not arrive").waitFor();
  await review(page, "checkout-sheet-missing");
  await Promise.all([
    page.waitForResponse((answer) => answer.status() === 502),
    button(page, "Try again").click(),
  ]);
  await button(page, "Try again").click();
  await fillSheet(page);
  await paidHeading(page).waitFor();
});

test("a payment page of another origin, whose failure is hidden, can be loaded again", async (t) => {
  const { page } = await openAt(t, "signed");
  await page.route("**/payment-intent", async (route) => {
    const intent = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...intent, sheetUrl: intent.sheetUrl.replace("http:", "https:") },
    });
  });
  await button(page, "Pay now").click();
  const first = await page.getByTitle("Payment details").elementHandle();
  await button(page, "Page didn't load? Try again").click();
  await review(page, "checkout-sheet-elsewhere");
  assert.equal(await first.evaluate((frame) => frame.isConnected), false);
  assert.equal(await page.getByTitle("Payment details").count(), 1);
});

test("after a reload with no connection, the countdown still goes by the server's clock", async (t) => {
  const { page, subscription } = await openAt(t, "signed");
  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await page.reload();
  await page.getByRole("timer").waitFor();
  await Promise.all([untilInstalled(page), untilStored(page, subscription.id)]);
  await page.context().setOffline(true);
  await page.reload();
  assert.match(await page.getByRole("timer").textContent(), /^2\d:\d\d$/);
});

test("double taps make one draft, one signature and one charge", async (t) => {
  const customer = await server.approved();
  const car = await server.cheapestCar(customer);
  const page = await open(t, `/cars/${car.id}`, { customer });
  const writes = [];
  page.on("request", (request) => {
    if (request.method() === "POST") writes.push(request.url().split("/").at(-1));
  });
  const tapTwice = (target) =>
    target.evaluate((element) => {
      element.click();
      element.click();
    });

  await tapTwice(button(page, "Start"));
  await readAndAgree(page);
  await draw(page);
  await page.getByText("Signing charges nothing").waitFor();
  await tapTwice(acceptButton(page));
  await tapTwice(button(page, "Pay now"));
  await fillSheet(page, undefined, tapTwice);
  await paidHeading(page).waitFor();
  assert.deepEqual(writes, ["subscriptions", "signature", "payment-intent", "describe", "confirm"]);
  assert.deepEqual(await statusesOf(customer), ["succeeded"]);
});

test("a finger draws on the pad without scrolling the page, whatever the phone's clock says", async (t) => {
  const { page } = await openAt(t, "draft", { hasTouch: true, isMobile: true });
  await page.clock.setSystemTime(new Date("2001-01-01"));
  await page.reload();
  await readAndAgree(page);
  assert.match(await page.getByRole("timer").textContent(), /^2\d:\d\d$/);

  await signaturePad(page).scrollIntoViewIfNeeded();
  const before = await signaturePad(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const at = (step) => ({ x: before.x + 40 + step * 2, y: before.y + 10 + step * 4 });
  await touch("touchStart", at(0));
  for (let step = 1; step < 36; step += 1) await touch("touchMove", at(step));
  await touch("touchEnd");
  await page.getByText("Signing charges nothing").waitFor();
  assert.deepEqual(await signaturePad(page).boundingBox(), before);
});
