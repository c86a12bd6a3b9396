import assert from "node:assert/strict";
import { test } from "node:test";
import { SAMPLE_PASSWORD } from "../demo/partner/accounts.js";
import { vehicleName } from "../rules/vehicle.js";
import { inspect, NARROW, PHONE, startWebsite, submitSignIn, WIDE } from "./support/browser.js";
import * as offers from "./support/offers.js";
import { button, shown, tab } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const { LINK_WAYS } = offers;
const [car] = await offers.offeredCars(server);
const sample = (name) => ({ email: `${name}@partner.example`, password: SAMPLE_PASSWORD });

for (const [way, link] of Object.entries(LINK_WAYS)) {
  test(`Acceptance check 10: the driver price and badge come and go, linked by ${way}`, async (t) => {
    const customer = await server.approved();
    const page = await open(t, "/offers", { customer });
    async function openCar() {
      await tab(page, "Browse").click();
      await page
        .getByRole("link", { name: vehicleName(car) })
        .first()
        .click();
      await page.waitForURL(`/cars/${car.id}`);
    }

    await link(page, await server.partnerAccount());
    await offers.linkedPill(page).waitFor();
    assert.equal((await customer.get("/driver-link")).cause, way);
    await openCar();
    await offers.driverPrice(page, car).waitFor();
    await offers.badge(page).waitFor();

    await button(page, "Back").click();
    await tab(page, "Offers").click();
    await offers.unlink(page);
    await openCar();
    await offers.standardPrice(page, car).waitFor();
    assert.equal(await page.getByText("Driver offer", { exact: true }).count(), 0);
    assert.equal(await page.locator('[aria-label^="driver price"]').count(), 0);
  });
}

test("a guest is asked to sign in, and then carries on linking", async (t) => {
  const page = await open(t, "/cars?market=chicago");
  await page.getByRole("button", { name: /Drive for a living/ }).click();
  await shown(page, "What we read from Ride Partner").waitFor();
  for (const viewport of [PHONE, WIDE, NARROW]) await review(page, "offers-guest", viewport);

  await button(page, "Link with email and password").click();
  await submitSignIn(page, await server.signUp());
  const hint = await shown(page, /^In this demo, try/).textContent();
  await review(page, "offers-password", NARROW);
  const [, email, password] = hint.match(/try (\S+) with the password (\S+)\.$/);
  await offers.submitPartnerPassword(page, { email, password });
  await offers.linkedPill(page).waitFor();
});

test("each refusal of a password has its own message, and nothing typed is lost", async (t) => {
  const { partner: taken } = await server.linked();
  const page = await open(t, "/offers", { customer: await server.signUp() });
  await button(page, "Link with email and password").click();
  await button(page, "Link account").click();
  await shown(page, "Enter your driver account's password.").waitFor();

  for (const [name, credentials, message] of [
    ["wrong", sample("locked"), "That email and password don't match"],
    ["ineligible", sample("ineligible"), "This isn't an active driver account"],
    ["outage", sample("outage"), "Ride Partner isn't answering"],
    ["in-use", taken, "This driver account is already in use"],
  ]) {
    await offers.submitPartnerPassword(page, credentials);
    await shown(page, message).waitFor();
    assert.equal(await page.getByLabel("Driver account email").inputValue(), credentials.email);
    await review(page, `offers-refused-${name}`);
  }
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  assert.ok(!stored.includes(taken.password));
  await button(page, "Chat with support").click();
  await page.waitForURL("/chat");
});

test("the consent page can be denied, mistyped, refused and tried again", async (t) => {
  const page = await open(t, "/offers", { customer: await server.signUp() });
  await button(page, "Link with Ride Partner").click();
  await button(page, "Deny").click();
  await shown(page, "You didn't give access").waitFor();
  await review(page, "consent-denied");

  await button(page, "Try again").click();
  await offers.allow(page, sample("locked"));
  await shown(page, "That email and password do not match.").waitFor();
  await inspect(page, "consent-page");
  await offers.allow(page, sample("revoked"));
  await shown(page, "This isn't an active driver account").waitFor();

  await page.reload();
  await shown(page, "This isn't an active driver account").waitFor();
  await button(page, "Try again").click();
  await button(page, "Deny").waitFor();
  await page.goBack();
  await shown(page, "This isn't an active driver account").waitFor();
  await button(page, "Try again").click();
  await offers.allow(page, sample("outage"));
  await shown(page, "Ride Partner isn't answering").waitFor();

  await button(page, "Try again").click();
  const returned = page.waitForRequest(/driver-link\/return\?code=/);
  await offers.allow(page, sample("driver2"));
  await offers.linkedPill(page).waitFor();
  await page.waitForURL("/offers");
  await page.goto((await returned).url());
  await offers.linkedPill(page).waitFor();
});
