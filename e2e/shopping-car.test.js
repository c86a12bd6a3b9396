import assert from "node:assert/strict";
import { test } from "node:test";
import { vehicleName } from "../rules/vehicle.js";
import { PASSWORD } from "../server/testing/journeys.js";
import { startWebsite, submitSignIn, WIDE } from "./support/browser.js";
import { sign } from "./support/checkout.js";
import { button, field, seen, tab } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();

const cars = await server.guest.all("/vehicles?marketId=chicago");
const startButton = (page) => page.getByRole("button", { name: "Start", exact: true });

test("Acceptance check 2: Start opens Approval for an unapproved user", async (t) => {
  const customer = await server.signUp();
  const page = await open(t, `/cars/${cars[0].id}`, { customer });
  await startButton(page).click();
  await page.waitForURL(`/approval?vehicleId=${cars[0].id}`);
  assert.deepEqual(await customer.all("/subscriptions"), []);
});

test("Acceptance check 4: a $600 car is disabled under a $500 limit, with the reason", async (t) => {
  const car = cars.find(({ monthlyCents }) => monthlyCents === 600_00);
  const page = await open(t, `/cars/${car.id}`, { customer: await server.approved() });
  await page.getByText("This car is $100 a month over your $500 limit.").waitFor();
  assert.equal(await startButton(page).isDisabled(), true);
  await page.getByRole("heading", { name: "Similar cars you can start" }).waitFor();
  await review(page, "car-over-limit");

  await page.getByRole("link").first().click();
  await page.getByRole("button", { name: "Start", exact: true, disabled: false }).waitFor();
});

test("a guest's Start carries on after signing in, and not after giving up", async (t) => {
  const page = await open(t, `/cars/${cars[0].id}`);
  await startButton(page).click();
  await page.getByText("You need an account to start this car.").waitFor();
  await review(page, "sign-in");
  await page.goBack();
  await startButton(page).click();
  await tab(page, "Sign in").click();
  await submitSignIn(page, await server.signUp());
  await page.waitForURL(`/approval?vehicleId=${cars[0].id}`);
  await page.goBack();
  await page.waitForURL(`/cars/${cars[0].id}`);
});

test("from a shared link, a new shopper signs a contract in seven taps", async (t) => {
  const email = "seven.taps@example.com";
  const page = await open(t, `/cars/${cars[2].id}`);
  await page.evaluate(() => {
    window.taps = 0;
    // Drawing the signature is no tap, and neither is typing.
    const counts = ({ target }) => !target.closest("[aria-label^='Signature pad']");
    addEventListener("pointerdown", (event) => (window.taps += counts(event)), true);
  });
  await startButton(page).click();
  for (const [label, text] of Object.entries({
    Name: "Sam Lee",
    Email: email,
    Password: PASSWORD,
  })) {
    await field(page, label).fill(text);
  }
  await button(page, "Create account").click();
  await button(page, "Use a sample license").click();
  await button(page, "Submit for approval").click();
  await seen(page, "You're approved");
  await startButton(page).click();
  await sign(page);

  assert.equal(await page.evaluate(() => window.taps), 7);
  const { token } = await server.guest.post("/auth/login", { email, password: PASSWORD });
  const [{ state, vehicleId, monthlyCents }] = await server.callerFor(token).all("/subscriptions");
  assert.deepEqual([state, vehicleId, monthlyCents], ["signed", cars[2].id, cars[2].monthlyCents]);
});

test("every tap on an arrow turns the photo with the dot, however soon it comes", async (t) => {
  const page = await open(t, `/cars/${cars[0].id}`);
  let position = 0;
  for (const pauses of [
    [0],
    [600],
    [600],
    [600],
    [0, 0],
    [150, 150],
    [0, 0, 0],
    [600],
    [60, 300],
  ]) {
    for (const pause of pauses) {
      await page.waitForTimeout(pause);
      await button(page, "Next photo").click();
      position = (position + 1) % 3;
    }
    await page.waitForTimeout(700);
    await page.getByRole("status", { name: `Photo ${position + 1} of 3` }).waitFor();
    await page.waitForFunction(
      (ending) => [20, 370].every((x) => document.elementFromPoint(x, 150).alt?.endsWith(ending)),
      `${position + 1} of 3`,
    );
  }
});

test("a held car says so to others, and lets its holder continue", async (t) => {
  const { customer, subscription } = await server.reach("draft", { vehicle: cars[1] });
  const other = await open(t, `/cars/${cars[1].id}`);
  await other.getByText("Someone else is signing for this car.").waitFor();
  assert.equal(await startButton(other).isDisabled(), true);

  const holder = await open(t, `/cars/${cars[1].id}`, { customer });
  await holder.getByRole("button", { name: "Continue", exact: true }).click();
  await holder.waitForURL(`/checkout/${subscription.id}`);
});

test("a shared link names its city, is copied by Share, and leads back to that city", async (t) => {
  const [car] = await server.guest.all("/vehicles?marketId=denver");
  const page = await open(t, `/cars/${car.id}`, {
    customer: await server.signUp({ marketId: "boston" }),
    viewport: WIDE,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await seen(page, `${car.lotName}, Denver`);
  await tab(page, "Offers").waitFor();
  await button(page, "Share").click();
  await seen(page, "Link copied");
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), page.url());
  await button(page, "OK").click();
  await button(page, "Back").click();
  await page.waitForURL("/cars?market=denver");
});

test("a guest reads the terms and the privacy page from a car that is over the limit", async (t) => {
  const page = await open(t, `/cars/${cars.at(-1).id}`);
  await seen(page, "a month over the usual limit");
  await review(page, "car-over-usual-limit");
  await page.getByRole("link", { name: "Terms" }).click();
  await seen(page, "You may drive for ride-hailing");
  await review(page, "terms");
  await page.getByRole("link", { name: "Privacy" }).click();
  await page.reload();
  await seen(page, "What is erased");
  await review(page, "privacy");
});

test("a thumb on the photo turns it sideways and still scrolls the page", async (t) => {
  const page = await open(t, `/cars/${cars[0].id}`, { hasTouch: true, isMobile: true });
  await page.locator('img[alt$="photo 3 of 3"]').waitFor({ state: "attached" });
  await review(page, "car");
  const devtools = await page.context().newCDPSession(page);
  // The swipe's speed decides where it ends, so it must not depend on how busy the machine is.
  async function swipe(right, down, stepMs = 40) {
    let timestamp = Date.now() / 1000;
    const touch = (type, touchPoints) =>
      devtools.send("Input.dispatchTouchEvent", {
        type,
        touchPoints,
        timestamp: (timestamp += stepMs / 1000),
      });
    await touch("touchStart", [{ x: 330, y: 200 }]);
    for (let step = 1; step <= 10; step += 1) {
      await touch("touchMove", [{ x: 330 + (right * step) / 10, y: 200 + (down * step) / 10 }]);
    }
    await touch("touchEnd", []);
  }

  await swipe(-290, 0);
  await page.getByRole("status", { name: "Photo 2 of 3" }).waitFor();
  await swipe(-290, 0, 5);
  await page.getByRole("status", { name: "Photo 3 of 3" }).waitFor();
  await page.waitForFunction(() => document.elementFromPoint(195, 150).alt?.endsWith("3 of 3"));
  await swipe(0, -150);
  const title = await page.getByRole("heading", { level: 1 }).elementHandle();
  await page.waitForFunction((element) => element.getBoundingClientRect().top < 220, title);
});

test("a car's page has its own title, and photos that turn by arrow and by drag", async (t) => {
  const page = await open(t, `/cars/${cars[0].id}`, { viewport: WIDE });
  await page.getByText(/First charged one month after you get the car, around/).waitFor();
  assert.equal(await page.title(), `${vehicleName(cars[0])} · Car Subscription`);
  await page.locator('img[alt$="photo 3 of 3"]').waitFor({ state: "attached" });
  await review(page, "car", WIDE);

  await page.mouse.move(700, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 12 });
  await page.mouse.up();
  await page.getByRole("status", { name: "Photo 2 of 3" }).waitFor();
  await page.getByRole("button", { name: "Next photo" }).click();
  await page.waitForFunction(() => document.elementFromPoint(480, 300).alt?.endsWith("3 of 3"));
});
