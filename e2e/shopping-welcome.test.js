import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD } from "../server/testing/journeys.js";
import { startWebsite, submitSignIn } from "./support/browser.js";
import { button, field, seen } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();

test("Acceptance check 1: a coming-soon market shows the waitlist toggle and no cars", async (t) => {
  const page = await open(t, "/");
  await button(page, "Choose your city").waitFor();
  await review(page, "welcome");
  await button(page, "Choose your city").click();
  await page.getByRole("radio", { name: "Austin" }).waitFor();
  await review(page, "market");
  await page.getByRole("radio", { name: "Austin" }).click();

  await page.getByRole("switch", { name: "Notify me", checked: false }).waitFor();
  await page.getByText("We're on our way to Austin").waitFor();
  assert.equal(await page.getByRole("link").count(), 0);
  await review(page, "coming-soon");

  const customer = await server.signUp({ marketId: undefined });
  await page.getByRole("switch", { name: "Notify me" }).click();
  await page.waitForURL(/sign-in/);
  await page.reload();
  await submitSignIn(page, customer);
  await page.getByRole("switch", { name: "Notify me", checked: true }).waitFor();
  assert.deepEqual(
    (await customer.all("/waitlist")).map(({ marketId }) => marketId),
    ["austin"],
  );
});

test("a reload while signing in still leads back to the car, and starts it", async (t) => {
  const customer = await server.approved();
  const car = await server.cheapestCar(customer);
  const page = await open(t, `/cars/${car.id}`);
  await button(page, "Start").click();
  await page.waitForURL(/sign-in/);
  await page.reload();
  await button(page, "Back").click();
  await page.waitForURL(`/cars/${car.id}`);

  await button(page, "Start").click();
  await page.waitForURL(/sign-in/);
  await page.reload();
  await page.getByRole("tab", { name: "Sign in" }).click();
  await submitSignIn(page, customer);
  await page.waitForURL(/checkout/);
  assert.deepEqual(
    (await customer.all("/subscriptions")).map(({ vehicleId }) => vehicleId),
    [car.id],
  );
  assert.doesNotMatch(
    await page.evaluate(() => JSON.stringify(sessionStorage)),
    new RegExp(car.id),
  );
});

test("location suggests the nearest market, which is remembered once chosen", async (t) => {
  const page = await open(t, "/market", {
    geolocation: { latitude: 39.7, longitude: -105 },
    permissions: ["geolocation"],
  });
  await button(page, "Use my location").click();
  await page.getByRole("button", { name: /You're near Denver/ }).click();
  await page.waitForURL("/cars?market=denver");
  await page.goto("/");
  await page.waitForURL("/cars?market=denver");
});

test("with location denied the user is sent to the list", async (t) => {
  const page = await open(t, "/market", { permissions: [] });
  await button(page, "Use my location").click();
  await page.getByText("Pick your city from the list.").waitFor();
  await page.getByRole("radio", { name: "Boston" }).click();
  await page.waitForURL("/cars?market=boston");
});

test("signing up names what is wrong and loses nothing typed", async (t) => {
  const { email } = await server.signUp();
  const page = await open(t, "/welcome");
  await button(page, "Sign up").click();
  await page.getByLabel("Name").fill("Zoë <b>O'Neil</b>");
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(PASSWORD);
  await page.getByLabel("Phone (optional)").fill("12");
  await button(page, "Create account").click();
  await page.getByText("Enter a phone number such as").waitFor();
  await review(page, "sign-up");

  await page.getByLabel("Phone (optional)").fill("(312) 555-0142");
  await button(page, "Create account").click();
  await page.locator('[aria-label="Email"][aria-invalid="true"]').fill("zoe@example.com");
  await button(page, "Create account").click();
  await page.waitForURL("/market");
  const { user } = await server.guest.post("/auth/login", {
    email: "zoe@example.com",
    password: PASSWORD,
  });
  assert.equal(user.name, "Zoë <b>O'Neil</b>");
});

test("a forgotten password is reset with the mailed code, which signs the user in", async (t) => {
  const { email, id } = await server.signUp();
  const password = "a brand new password";
  const mailed = new Promise((resolve) => {
    t.mock.method(server.ctx.providers.mail, "send", async (message) => resolve(message));
  });
  const page = await open(t, "/welcome");
  await button(page, "Sign in").click();
  await button(page, "Forgot your password?").click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await button(page, "Send code").click();
  await seen(page, `If ${email} has an account`);
  await page.reload();
  await seen(page, `If ${email} has an account`);
  await review(page, "password-reset");

  const { to, text } = await mailed;
  assert.equal(to, email);
  await field(page, "Code").fill(text.match(/\d{8}/)[0]);
  await field(page, "New password").fill(password);
  await button(page, "Set password and sign in").click();
  await page.waitForURL("/cars?market=chicago");
  await button(page, "Your account (JS)").waitFor();
  assert.equal((await server.guest.post("/auth/login", { email, password })).user.id, id);
});

test("a session that the server has ended returns to Welcome, in every tab", async (t) => {
  const customer = await server.signUp();
  const page = await open(t, "/saved", { customer });
  await page.getByText("No saved cars yet").waitFor();
  const otherTab = await page.context().newPage();
  await otherTab.goto("/saved");
  await otherTab.getByText("No saved cars yet").waitFor();

  await customer.delete("/me");
  await page.reload();
  await page.getByText("Your session has ended").waitFor();
  await otherTab.waitForURL("/welcome");
  await page.waitForFunction(
    (email) => !JSON.stringify(localStorage).includes(email),
    customer.email,
  );
});
