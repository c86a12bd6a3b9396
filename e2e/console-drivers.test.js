import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../rules/days.js";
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

test("an offer on a filtered set is previewed, set and withdrawn", async (t) => {
  const suvs = () => server.staff.all("/staff/vehicles?marketId=denver&bodyType=suv");
  const before = await suvs();
  const page = await openConsole(t, "/offers");
  await field(page, "Market").selectOption("Denver");
  await field(page, "Body type").selectOption("SUV");
  await page.getByText("Percent", { exact: true }).click();
  await field(page, "Percentage off").fill("150");
  await seen(page, "Enter a percentage above 0 and below 100.");
  await field(page, "Percentage off").fill("25");
  await seen(page, `${before.length} cars would change`);
  await review(page, "offers");
  assert.deepEqual(await suvs(), before);

  await button(page, `Apply to ${before.length} cars`).click();
  await reviewAndConfirm(page, "Set offer");
  for (const car of await suvs()) assert.equal(car.driverMonthlyCents, car.monthlyCents * 0.75);

  await page.getByText("Withdraw", { exact: true }).click();
  await button(page, `Withdraw from ${before.length} cars`).click();
  await reviewAndConfirm(page, "Withdraw offer");
  assert.ok((await suvs()).every(({ driverOffer }) => !driverOffer));
});

test("one car's offer is set on its page, and one too large is explained", async (t) => {
  const [car] = await server.staff.all("/staff/vehicles?marketId=boston&driverOffer=false");
  const page = await openConsole(t, `/cars/${car.id}`);
  await field(page, "Amount off a month").fill("5000");
  await seen(page, "must be above zero");
  await field(page, "Amount off a month").fill("40");
  await button(page, "Apply to 1 car").waitFor();
  await review(page, "car");
  await button(page, "Apply to 1 car").click();
  await confirm(page, "Set offer");
  await seen(card(page, "Staff activity"), "Offer set");
  const changed = await server.staff.get(`/staff/vehicles/${car.id}`);
  assert.equal(changed.driverMonthlyCents, car.monthlyCents - 40_00);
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
