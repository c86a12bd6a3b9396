import assert from "node:assert/strict";
import { test } from "node:test";
import { vehicleName } from "../rules/vehicle.js";
import { PHONE, startWebsite, WIDE } from "./support/browser.js";
import { tab } from "./support/locators.js";
import * as offers from "./support/offers.js";

const { server, open } = await startWebsite();

const CHICAGO = "/cars?market=chicago";
const APP_SCRIPT = "**/index-*.js";
const DEVICE = { serviceWorkers: "block" };

const storedView = (page, text) =>
  page.waitForFunction((wanted) => localStorage.lastView?.includes(wanted), text);

/** The text that a visit shows before the app has run. */
async function textBeforeApp(page, url) {
  await page.route(APP_SCRIPT, (route) => route.abort());
  await page.goto(url);
  await page.unroute(APP_SCRIPT);
  return page.locator("#root").innerText();
}

test("a second visit shows the same page before the app runs, and then the app takes over", async (t) => {
  const page = await open(t, CHICAGO, DEVICE);
  const [car] = await server.guest.all("/vehicles?marketId=chicago");
  await storedView(page, vehicleName(car));
  const name = page.getByText(vehicleName(car)).first();
  const place = await name.boundingBox();

  assert.ok((await textBeforeApp(page, CHICAGO)).includes(vehicleName(car)));
  await page.evaluate(() => document.fonts.ready);
  assert.deepEqual(await name.boundingBox(), place);
  assert.equal(await page.getByRole("button").count(), 0);

  await page.reload();
  await name.click();
  await page.getByRole("heading", { name: vehicleName(car) }).waitFor();
  assert.equal(await page.locator("#root > [inert], #root > style").count(), 0);
});

test("it is not shown at another address or width", async (t) => {
  const page = await open(t, CHICAGO, DEVICE);
  await storedView(page, "Chicago");
  assert.equal(await textBeforeApp(page, "/cars?market=denver"), "");
  await page.setViewportSize(WIDE);
  assert.equal(await textBeforeApp(page, CHICAGO), "");
  await page.setViewportSize(PHONE);
  assert.match(await textBeforeApp(page, CHICAGO), /Chicago/);
});

test("it holds nothing of other tabs, and goes with the driver's link", async (t) => {
  const customer = await server.linked();
  const page = await open(t, `${CHICAGO}&offers=1`, { customer, ...DEVICE });
  await tab(page, "Profile").click();
  await page.getByText(customer.email).waitFor();
  await page.evaluate(() => localStorage.removeItem("lastView"));
  await tab(page, "Browse").click();
  await storedView(page, "driver price");
  assert.ok(!(await page.evaluate(() => localStorage.lastView)).includes(customer.email));

  await tab(page, "Offers").click();
  await offers.unlink(page);
  assert.equal(await page.evaluate(() => localStorage.lastView), undefined);
});
