import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after } from "node:test";
import axe from "axe-core";
import { chromium } from "playwright-core";
import { PASSWORD } from "../../server/testing/journeys.js";
import { startServer } from "../../server/testing/server.js";
import { CAMERA_ARGS } from "./camera.js";

export const NARROW = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1440, height: 900 };

const WAIT_MS = 30_000;

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).map((folder) =>
    path.join(folder, "chromium"),
  );
  const found = process.env.CHROMIUM ?? onPath.find(fs.existsSync);
  assert.ok(found, "Put chromium on the PATH, or set CHROMIUM to a browser's file.");
  return found;
}

export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: ["--disable-quic", ...CAMERA_ARGS] });

/** Fills in the app's sign-in form, wherever it is showing, and waits for it to go. */
export async function submitSignIn(page, { email, password = PASSWORD }) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  const field = page.getByLabel("Password", { exact: true });
  await field.fill(password);
  await field.press("Enter");
  await field.waitFor({ state: "hidden" });
}

/**
 * A real server and a browser for one test file, both closed when it ends.
 * `open(t, url, { customer, viewport, ...contextOptions })` answers a page on a new device, signed
 * in as `customer` if given. The test fails if that page throws or calls another host.
 */
export async function startWebsite(settings) {
  const [server, browser] = await Promise.all([startServer(settings), launchChromium()]);
  after(async () => {
    await browser.close();
    await server.close();
  });

  async function open(t, url, { customer, viewport = PHONE, ...options } = {}) {
    const context = await browser.newContext({ baseURL: server.origin, viewport, ...options });
    context.setDefaultTimeout(WAIT_MS);
    const faults = [];
    context.on("weberror", (failure) => faults.push(failure.error().stack));
    context.on("request", (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith("http") && hostname !== "127.0.0.1") faults.push(request.url());
    });
    t.after(async () => {
      await context.close();
      assert.deepEqual(faults, []);
    });
    const page = await context.newPage();
    if (customer) {
      await page.goto("/sign-in");
      await submitSignIn(page, customer);
    }
    await page.goto(url);
    return page;
  }

  return { server, browser, open };
}

/** Saves a screenshot when SCREENSHOTS names a folder. */
export async function keepPicture(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: path.join(folder, `${name}.png`) });
}

/** Fails if axe finds a violation. */
export async function inspect(page, name) {
  // A sheet or page that is still fading in has colours that are not its own.
  await page.waitForTimeout(500);
  await keepPicture(page, name);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  assert.deepEqual(found, [], `axe on ${name}`);
}
