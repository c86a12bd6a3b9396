// A deploy removes the old build's files from under the tabs that are open.
import assert from "node:assert/strict";
import { test } from "node:test";
import { startWebsite } from "./support/browser.js";
import { sign, signaturePad } from "./support/checkout.js";
import { button, seen, tab } from "./support/locators.js";
import { appStarted, NO_WORKER } from "./support/site.js";

const MAP_TILE_ATTRIBUTION = "© <Tiles> & Co";
const { server, open } = await startWebsite({
  MAP_TILE_URL: "http://127.0.0.1/tiles/{z}/{x}/{y}.png",
  MAP_TILE_ATTRIBUTION,
});

const CHICAGO = "/cars?market=chicago";
const noTiles = (page) => page.route("**/tiles/**", (route) => route.fulfill({ status: 204 }));

/** Makes a file a 404 for the page as it is now, or for good. Counts the reloads that follow. */
async function deploy(page, file, { forGood = false } = {}) {
  const since = { reloads: 0 };
  await appStarted(page);
  page.on("request", (request) => (since.reloads += request.isNavigationRequest()));
  await page
    .context()
    .route(`**/${file}-*.js`, (route) =>
      forGood || since.reloads === 0 ? route.fulfill({ status: 404 }) : route.continue(),
    );
  return since;
}

async function holdAndSign(t, options) {
  const { customer, subscription } = await server.reach("draft");
  const page = await open(t, CHICAGO, { customer, ...options });
  if (options !== NO_WORKER) await page.waitForFunction(() => navigator.serviceWorker.controller);
  const since = await deploy(page, "SignaturePad");
  await page.getByRole("button", { name: /is on hold/ }).click();
  await signaturePad(page).waitFor();
  await sign(page);
  assert.equal((await customer.get(`/subscriptions/${subscription.id}`)).state, "signed");
  return since.reloads;
}

test("a tab signs with the files that its service worker kept", async (t) => {
  assert.equal(await holdAndSign(t, {}), 0);
});

test("with no service worker it reloads as checkout opens, and signs", async (t) => {
  assert.equal(await holdAndSign(t, NO_WORKER), 1);
});

test("the camera's reload comes before any photo is taken", async (t) => {
  const page = await open(t, CHICAGO, { customer: await server.signUp(), ...NO_WORKER });
  const since = await deploy(page, "LicenseCamera");
  await tab(page, "Profile").click();
  const reloaded = page.waitForEvent("load");
  await page
    .getByRole("button", { name: /license|approv/i })
    .first()
    .click();
  await reloaded;
  await page.getByRole("heading", { name: "Get approved" }).waitFor();
  assert.equal(since.reloads, 1);
});

test("the map comes back with its filters, and credits its tiles", async (t) => {
  const page = await open(t, `${CHICAGO}&body=suv`, NO_WORKER);
  await noTiles(page);
  const since = await deploy(page, "MapCanvas");
  await page.getByText("Map", { exact: true }).click();
  await seen(page, MAP_TILE_ATTRIBUTION);
  await page.getByRole("radio", { name: "SUV", checked: true }).waitFor();
  assert.equal(since.reloads, 1);
});

test("a file that stays missing causes one reload, not a loop", async (t) => {
  const page = await open(t, CHICAGO, NO_WORKER);
  const since = await deploy(page, "MapCanvas", { forGood: true });
  const reloaded = page.waitForEvent("load");
  await page.getByText("Map", { exact: true }).click();
  await reloaded;
  await button(page, "Try again").waitFor();
  assert.equal(since.reloads, 1);
});
