// Takes the README's pictures from the running product, into docs/screenshots.
import path from "node:path";
import sharp from "sharp";
import { launchChromium, PHONE, submitSignIn, WIDE } from "../e2e/support/browser.js";
import { draw, readAndAgree } from "../e2e/support/checkout.js";
import { STAFF, startServer } from "../server/testing/server.js";
import { ensureBuilt } from "./bundles.js";
import { ROOT } from "./run.js";

const SETTLE_MS = 1500;

await ensureBuilt();
const [server, browser] = await Promise.all([startServer(), launchChromium()]);

async function signedIn(account, url, viewport) {
  const page = await browser.newPage({ baseURL: server.origin, viewport, deviceScaleFactor: 2 });
  await page.goto(url);
  await submitSignIn(page, account);
  return page;
}

async function capture(page, name, url, prepare) {
  await page.goto(url);
  await prepare?.(page);
  await page.waitForTimeout(SETTLE_MS);
  const file = path.join(ROOT, "docs/screenshots", `${name}.webp`);
  await sharp(await page.screenshot())
    .webp({ quality: 80 })
    .toFile(file);
}

const driver = await server.linked(await server.approved({ email: "sample@example.com" }));
const [car] = await driver.all("/vehicles?marketId=chicago&driverOffer=true&bodyType=suv");
const phone = await signedIn(driver, "/sign-in", PHONE);
await capture(phone, "browse", "/cars?market=chicago&offers=1");
await capture(phone, "car", `/cars/${car.id}`);
const { id } = await server.draft(driver, car);
await capture(phone, "sign", `/checkout/${id}`, (page) =>
  readAndAgree(page).then(() => draw(page)),
);
await server.reach("active", { customer: driver, vehicle: car });
await capture(phone, "my-car", "/my-car");
await capture(await signedIn(STAFF, "/console", WIDE), "console", `/console/subscriptions/${id}`);

await browser.close();
await server.close();
