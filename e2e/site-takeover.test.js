// The moment when the app starts on a page that the server drew.
import assert from "node:assert/strict";
import { test } from "node:test";
import { formatMoney } from "../rules/money.js";
import { vehicleName } from "../rules/vehicle.js";
import { inspect, NARROW, PHONE, startWebsite, WIDE } from "./support/browser.js";
import { button, seen } from "./support/locators.js";
import { review } from "./support/review.js";
import { appStarted, NO_WORKER, visitBeforeApp, watchCalls, whatShows } from "./support/site.js";

const { server, open } = await startWebsite();

const DENVER = "/cars?market=denver";
const TABLET = { width: 768, height: 1024 };
const [car] = await server.guest.all("/vehicles?marketId=denver");
const { subscription } = await server.reach("paid");

const PAGES = {
  home: "/",
  city: DENVER,
  "filtered-city": `${DENVER}&body=suv&max=600`,
  "coming-city": "/cars?market=austin",
  car: `/cars/${car.id}`,
  "taken-car": `/cars/${subscription.vehicleId}`,
  "unknown-car": "/cars/nothing",
  terms: "/terms",
  privacy: "/privacy",
  "unknown-page": "/nothing",
};

const GRIDS = ["home", "city"];

const newDevice = (t, options) => open(t, "/robots.txt", { ...NO_WORKER, ...options });

// The carousel arrives at its own time after the app, with the photos beside the one in view.
const holdCarousel = (page) => page.route("**/Swiper-*.js", () => {});

function assertSame(after, before, name) {
  const words = (parts) => parts.map(({ what, look }) => `${what} in ${look}`);
  assert.deepEqual(words(after), words(before), name);
  const moved = after.filter(({ box }, n) =>
    box.some((at, side) => Math.abs(at - before[n].box[side]) > 1),
  );
  assert.deepEqual(moved, [], `moved on ${name}`);
}

for (const [name, url] of Object.entries(PAGES)) {
  test(`${name}: the server's page is the app's at every width, and axe passes on both`, async (t) => {
    for (const viewport of GRIDS.includes(name) ? [NARROW, PHONE, TABLET, WIDE] : [PHONE, WIDE]) {
      const page = await newDevice(t, { viewport });
      const label = `${name}-${viewport.width}`;
      const inspected = viewport === PHONE || viewport === WIDE;
      await holdCarousel(page);
      const letAppStart = await visitBeforeApp(page, url);
      if (inspected) await inspect(page, `served-${label}`);
      const [before, title] = [await page.evaluate(whatShows), await page.title()];
      assert.ok(before.length > 3, label);
      await letAppStart();
      assertSame(await page.evaluate(whatShows), before, label);
      if (inspected) await inspect(page, `taken-over-${label}`);
      assert.equal(await page.title(), title);
      await page.close();
    }
  });
}

test("the home page holds at every size, and its links work in the app", async (t) => {
  const page = await open(t, "/");
  await appStarted(page);
  await review(page, "home");
  await page.getByRole("link", { name: "Denver", exact: true }).click();
  await page.waitForURL(DENVER);
  await seen(page, vehicleName(car));
  assert.equal(await page.locator("link[rel=canonical]").count(), 0);
});

test("the app does not ask again for what the page held", async (t) => {
  for (const [url, call] of [
    [DENVER, "/api/vehicles"],
    [PAGES.car, `/api/vehicles/${car.id}`],
  ]) {
    const page = await newDevice(t);
    const calls = watchCalls(page);
    await page.goto(url, { waitUntil: "networkidle" });
    await appStarted(page);
    assert.deepEqual(
      calls.filter((path) => [call, "/api/markets"].includes(path)),
      [],
    );
  }
});

for (const [name, distance] of [
  ["city", 2000],
  ["car", 600],
  ["home", 900],
]) {
  test(`${name}: the scroll position is kept`, async (t) => {
    const page = await newDevice(t);
    await holdCarousel(page);
    const letAppStart = await visitBeforeApp(page, PAGES[name]);
    // The car's bar turns solid only in the app.
    const content = async () => (await page.evaluate(whatShows)).filter(({ box }) => box[1] > 70);
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, distance);
    await page.waitForFunction(
      (top) => [...document.querySelectorAll("div")].some(({ scrollTop }) => scrollTop === top),
      distance,
    );
    const before = await content();
    await letAppStart();
    assertSame(await content(), before, name);
  });
}

test("a filter tapped twice, a sort chosen and words typed before the app starts all take effect", async (t) => {
  const page = await newDevice(t);
  const letAppStart = await visitBeforeApp(page, DENVER);
  await page.getByRole("radio", { name: "SUV" }).dblclick();
  await page.getByRole("combobox", { name: "Sort" }).selectOption("price_desc");
  await page.getByRole("searchbox").pressSequentially("toy");
  await letAppStart();
  await page.keyboard.type("ota");
  await page.waitForURL(({ searchParams }) => searchParams.get("q") === "toyota");
  assert.deepEqual(Object.fromEntries(new URL(page.url()).searchParams), {
    market: "denver",
    body: "suv",
    sort: "price_desc",
    q: "toyota",
  });
});

for (const viewport of [PHONE, WIDE]) {
  test(`Start tapped before the app starts is not lost, ${viewport.width} wide`, async (t) => {
    const page = await newDevice(t, { viewport });
    const letAppStart = await visitBeforeApp(page, PAGES.car);
    await button(page, "Start").click();
    await letAppStart();
    await page.waitForURL(/sign-in/);
  });
}

test("a press that is still down when the app arrives counts", async (t) => {
  const page = await newDevice(t);
  const letAppStart = await visitBeforeApp(page, DENVER);
  await page.getByRole("radio", { name: "SUV" }).hover();
  await page.mouse.down();
  const starting = letAppStart();
  await page.waitForLoadState("domcontentloaded");
  await page.mouse.up();
  await starting;
  await page.waitForURL(/body=suv/);
});

test("a signed-in driver never sees the guest's price", async (t) => {
  const customer = await server.linked();
  const [offer] = await customer.all("/vehicles?marketId=chicago&driverOffer=true");
  const page = await newDevice(t, { customer });
  await page.addInitScript(() => {
    window.prices = new Set();
    (function look() {
      for (const price of document.querySelectorAll("[aria-label*='a month']")) {
        if (price.checkVisibility()) window.prices.add(price.ariaLabel);
      }
      requestAnimationFrame(look);
    })();
  });
  const own = `driver price ${formatMoney(offer.shownMonthlyCents)} a month`;
  for (const url of [`/cars/${offer.id}`, "/cars?market=chicago&offers=1"]) {
    const letAppStart = await visitBeforeApp(page, url);
    assert.deepEqual(await page.evaluate(whatShows), []);
    await letAppStart();
    await page.waitForFunction(
      (text) => [...window.prices].some((price) => price.startsWith(text)),
      own,
    );
    const prices = await page.evaluate(() => [...window.prices]);
    assert.ok(!prices.includes(`${formatMoney(offer.monthlyCents)} a month`), prices.join());
  }
});

test("a guest who has a city is not shown the home page on the way to it", async (t) => {
  const page = await open(t, DENVER, NO_WORKER);
  await page.waitForFunction(() => localStorage.market?.includes("denver"));
  const letAppStart = await visitBeforeApp(page, "/");
  assert.deepEqual(await page.evaluate(whatShows), []);
  await letAppStart();
  await page.waitForURL(DENVER);
});

test("after one visit, the site starts offline with the cars that the page held", async (t) => {
  const page = await open(t, DENVER);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await seen(page, "You're offline");
  await seen(page, vehicleName(car));
});
