import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../rules/days.js";
import { formatMoney } from "../rules/money.js";
import { startWebsite } from "./support/browser.js";
import { card, confirm, consoleOpener, goTo, link } from "./support/console.js";
import { review, reviewAndConfirm } from "./support/console-review.js";
import { button, field, seen } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

test("a link is re-checked through an outage, and a silent revocation is found", async (t) => {
  const customer = await server.approved({ name: "Alex Rivera" });
  const email = "driver2@partner.example";
  await customer.post("/driver-link", { email, password: "drive-safe" });
  const page = await openConsole(t, "/demo");
  await page.getByRole("switch", { name: /^Outage/ }).click();
  await seen(card(page, "Staff activity"), "Partner outage set");
  await review(page, "demo");

  await goTo(page, "Drivers");
  await link(page, "Alex Rivera").waitFor();
  await review(page, "drivers");
  await link(page, "Alex Rivera").click();
  await button(page, "Re-check now").click();
  await seen(page, "Offers stay until");
  await review(page, "driver-outage");
  assert.equal((await customer.get("/me")).driverLinked, true);

  await button(page, "Revoke").click();
  await reviewAndConfirm(page, "Go back");

  await server.setPartnerOutage(false);
  await goTo(page, "Demo");
  await button(page, `Change ${email}`).click();
  await field(page, "Status").selectOption("Revoked");
  await field(page, "Send the partner's webhook").uncheck();
  await review(page, "demo-account");
  await confirm(page, "Save account");
  assert.equal((await customer.get("/me")).driverLinked, true);
  await page.goBack();
  await button(page, "Re-check now").click();
  await seen(card(page, "History"), "withdrew our access");
  assert.equal((await customer.get("/me")).driverLinkStatus, "revoked");
});

test("revoking frees a disputed partner account and keeps the contract's price", async (t) => {
  const borrower = await server.linked();
  const [vehicle] = await borrower.all("/vehicles?marketId=chicago&driverOffer=true");
  await server.reach("active", { customer: borrower, vehicle });
  await borrower.delete("/driver-link");
  const owner = await server.signUp();
  await owner.refused("409 partner_account_in_use", "POST", "/driver-link", borrower.partner);

  const page = await openConsole(t, `/drivers/${borrower.id}`);
  await button(page, "Free partner account").click();
  await seen(page, "keeps its driver price");
  await reviewAndConfirm(page, "Free account");
  await review(page, "driver");
  assert.equal((await owner.post("/driver-link", borrower.partner)).driverLinked, true);
  assert.equal((await borrower.all("/subscriptions"))[0].monthlyCents, vehicle.driverMonthlyCents);
});

test("a promotion is previewed, started, edited beside another agent, and ended", async (t) => {
  const driver = await server.linked();
  const hybrids = () => driver.all("/vehicles?marketId=denver&fuel=hybrid");
  const before = await hybrids();
  const page = await openConsole(t, "/promotions");
  await seen(page, "Hybrid savings");
  await review(page, "promotions");
  await page.getByRole("link", { name: "New promotion" }).click();
  await field(page, "Name that drivers see").fill("Spring hybrids");
  await field(page, "City").selectOption("Denver");
  await field(page, "Fuel").selectOption("Hybrid");
  await field(page, "Discount").selectOption("A percentage");
  await field(page, "Percentage off").fill("150");
  await seen(page, "Enter a percentage from 0.01 to 99.99.");
  await field(page, "Percentage off").fill("25");
  await field(page, "Last day (optional)").pressSequentially("0331");
  await button(page, "Save promotion").click();
  await seen(page, "Finish the date, or clear it.");
  await field(page, "Last day (optional)").fill("2020-03-31");
  await seen(page, `Drivers pay less on ${before.length} cars`);
  await button(page, "Save promotion").click();
  await seen(page, "That day has already passed.");
  await field(page, "Last day (optional)").fill("2090-03-31");
  await review(page, "new-promotion");
  assert.deepEqual(await hybrids(), before);

  await button(page, "Save promotion").click();
  await seen(page, "Through Mar 31, 2090");
  for (const car of await hybrids()) assert.equal(car.driverMonthlyCents, car.monthlyCents * 0.75);
  const [vehicle] = await hybrids();
  await server.reach("paid", { customer: driver, vehicle });
  await seen(card(page, "Results"), formatMoney(vehicle.monthlyCents * 0.25));
  await review(page, "promotion");

  await server.staff.patch(new URL(page.url()).pathname.replace("console", "staff"), {
    percentOff: 30,
  });
  await field(page, "Percentage off").fill("20");
  await button(page, "Save changes").click();
  await seen(page, "Now: 30% off");
  await button(page, "I have seen it").click();
  await button(page, "Save changes").click();
  await card(page, "20% off").waitFor();

  await button(page, "End now").click();
  await reviewAndConfirm(page, "End promotion");
  await seen(page, "Ended by staff");
  assert.deepEqual(
    await hybrids(),
    before.filter(({ id }) => id !== vehicle.id),
  );
});

test("one car's offer is set on its page, and a price below it says what to do", async (t) => {
  const [car] = await server.staff.all("/staff/vehicles?marketId=boston&driverOffer=false");
  const page = await openConsole(t, `/cars/${car.id}`);
  await field(page, "Driver price (optional)").fill("5000");
  await button(page, "Save changes").click();
  await seen(page, "must be above zero");
  await field(page, "Driver price (optional)").fill("200");
  await button(page, "Save changes").click();
  await seen(card(page, "Staff activity"), "Driver price $200");
  assert.equal((await server.staff.get(`/staff/vehicles/${car.id}`)).driverMonthlyCents, 200_00);

  await field(page, "Monthly").fill("190");
  await button(page, "Save changes").click();
  await seen(page, "Lower or clear that too");
  await review(page, "car");
});

test("the demo adds a partner account, and moves the clock to a chosen time", async (t) => {
  const page = await openConsole(t, "/demo", { timezoneId: "UTC" });
  await button(page, "Add account").click();
  await field(page, "Email").fill("added@partner.example");
  await reviewAndConfirm(page, "Save account");
  const customer = await server.signUp();
  const credentials = { email: "added@partner.example", password: "drive-safe" };
  assert.equal((await customer.post("/driver-link", credentials)).driverLinked, true);

  const tomorrow = addDays(new Date().toISOString().slice(0, 10), 1);
  await button(page, "Choose a date").click();
  await field(page, "Date and time").fill(`${tomorrow}T09:30`);
  await reviewAndConfirm(page, "Move the clock");
  await seen(card(page, "Clock"), /9:3\d\sAM/);
});
