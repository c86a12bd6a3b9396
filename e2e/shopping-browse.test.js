import assert from "node:assert/strict";
import { test } from "node:test";
import { vehicleName } from "../rules/vehicle.js";
import { NARROW, startWebsite, submitSignIn, WIDE } from "./support/browser.js";
import { button } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();

const CHICAGO = "/cars?market=chicago";
const carsIn = (query = "") => server.guest.all(`/vehicles?marketId=chicago${query}`);
const cardOf = (page, car) => page.locator(`a[href="/cars/${car.id}"]`);

async function expectList(page, cars) {
  await page.getByRole("status").getByText(`${cars.length} car`).waitFor();
  await cardOf(page, cars[0]).waitFor();
  assert.equal(await page.getByRole("link").first().getAttribute("href"), `/cars/${cars[0].id}`);
}

async function scrollUntil(page, locator) {
  await page.mouse.move(200, 400);
  for (let turn = 0; turn < 300 && !(await locator.count()); turn += 1) {
    await page.mouse.wheel(0, 400);
    await page.waitForTimeout(80);
  }
  await locator.scrollIntoViewIfNeeded();
}

test("filters and sort live in the URL and survive a reload", async (t) => {
  const page = await open(t, CHICAGO);
  await expectList(page, await carsIn());
  await review(page, "browse");

  await page.getByRole("searchbox").pressSequentially("toy");
  await page.getByRole("radio", { name: "SUV" }).click();
  await page.getByRole("combobox", { name: "Sort" }).selectOption("Highest price first");
  await page.getByRole("button", { name: "Filters", exact: true }).click();
  await page.getByRole("radio", { name: "Gasoline" }).click();
  await page.getByRole("radio", { name: "5+ seats" }).click();
  await page.getByLabel("Maximum ($)").fill("550");
  await review(page, "filters");
  await page.keyboard.press("Enter");
  const expected = await carsIn(
    "&q=toy&fuel=gasoline&minSeats=5&bodyType=suv&maxCents=55000&sort=price_desc",
  );
  await expectList(page, expected);
  assert.deepEqual(Object.fromEntries(new URL(page.url()).searchParams), {
    market: "chicago",
    body: "suv",
    sort: "price_desc",
    max: "550",
    q: "toy",
    fuel: "gasoline",
    seats: "5",
  });

  await page.reload();
  await expectList(page, expected);
  await review(page, "filtered");

  await cardOf(page, expected[0]).click();
  await page.waitForURL(`/cars/${expected[0].id}`);
  await page.reload();
  await page.getByText("Earliest pickup").waitFor();
  await button(page, "Back").click();
  await expectList(page, expected);
  assert.equal(await page.getByRole("searchbox").inputValue(), "toy");
});

test("a phone shows two whole cars above the tab bar, to guests and to drivers", async (t) => {
  for (const customer of [undefined, await server.linked(await server.approved())]) {
    const page = await open(t, CHICAGO, { customer });
    const cars = await (customer ?? server.guest).all("/vehicles?marketId=chicago");
    await expectList(page, cars);
    const bar = await page.getByRole("navigation").boundingBox();
    for (const car of cars.slice(0, 2)) {
      const { y, height } = await cardOf(page, car).boundingBox();
      assert.ok(y + height < bar.y, `${car.model} ends at ${y + height}`);
    }
  }
});

test("scrolling pages to the last car, and Back returns to the same place", async (t) => {
  const page = await open(t, `${CHICAGO}&min=100`, { viewport: NARROW });
  const cars = await carsIn();
  await expectList(page, cars);
  const last = cardOf(page, cars.at(-1));
  await scrollUntil(page, last);
  await last.hover();
  const before = await last.boundingBox();
  assert.ok((await page.getByRole("link").count()) < cars.length, "only nearby rows are mounted");

  await last.click();
  await page.getByRole("heading", { name: vehicleName(cars.at(-1)) }).waitFor();
  await page.goBack();
  await last.waitFor();
  // The list rounds the heights of rows that it has unmounted.
  const moved = Math.abs((await last.boundingBox()).y - before.y);
  assert.ok(moved < 4, `the card moved by ${moved} points`);
  assert.match(page.url(), /min=100/);
});

test("tapping a lot on the map lists its cars", async (t) => {
  const page = await open(t, CHICAGO);
  const [lot] = await server.guest.all("/lots?marketId=chicago");
  await page.getByRole("checkbox", { name: "Map" }).click();
  await page.getByRole("button", { name: `${lot.name} on the map` }).click();
  await expectList(page, await carsIn(`&lotId=${lot.id}`));
  await page.waitForFunction(
    () => document.querySelector('a[href^="/cars/"]').getBoundingClientRect().bottom < 760,
  );
  await review(page, "map");
});

test("in every city, no label on the map covers another lot's pin or label", async (t) => {
  const page = await open(t, CHICAGO, { viewport: NARROW });
  for (const { id, status } of await server.guest.all("/markets")) {
    if (status !== "live") continue;
    await page.goto(`/cars?market=${id}&view=map`);
    await page.locator(".leaflet-tooltip").first().waitFor();
    await page.waitForFunction(() => {
      const boxes = (selector) =>
        [...document.querySelectorAll(selector)].map((part) => part.getBoundingClientRect());
      const [labels, pins] = [boxes(".leaflet-tooltip"), boxes(".leaflet-marker-icon")];
      const meet = (a, b) =>
        a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      return labels.every((label, own) =>
        pins.every((pin, at) => at === own || !(meet(label, pin) || meet(label, labels[at]))),
      );
    });
  }
});

test("within my limit hides dearer cars, and no match offers to clear the filters", async (t) => {
  const page = await open(t, `${CHICAGO}&min=501`, { customer: await server.approved() });
  async function keepWithinLimit() {
    await button(page, "Filters").click();
    await page.getByRole("switch", { name: "Within my limit" }).press("Space");
    await button(page, "Show cars").click();
  }
  await keepWithinLimit();
  await page.getByText("No cars match").waitFor();
  await review(page, "no-match");
  await page.getByRole("button", { name: "Clear filters" }).click();
  await keepWithinLimit();
  await expectList(page, await carsIn("&maxCents=50000"));
});

test("a slow answer shows skeletons, and a failed one a retry", async (t) => {
  const page = await open(t, "/market");
  const asked = new Promise((resolve) => page.route("**/api/vehicles?*", resolve, { times: 1 }));
  await page.getByRole("radio", { name: "Chicago" }).click();
  await page.getByRole("progressbar", { name: "Loading cars" }).waitFor();
  await review(page, "loading");
  await (await asked).fulfill({ status: 502, body: "Bad gateway" });
  await page.getByText("This didn't load").waitFor();
  await review(page, "failed");
  await page.getByRole("button", { name: "Try again" }).click();
  await expectList(page, await carsIn());
});

test("offline, Browse and its cars are readable after a restart", async (t) => {
  const page = await open(t, CHICAGO);
  const cars = await carsIn();
  await expectList(page, cars);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();

  await page.getByText("You're offline. Last updated").waitFor();
  await review(page, "offline");
  await cardOf(page, cars[0]).click();
  await page.getByRole("heading", { name: vehicleName(cars[0]) }).waitFor();

  await page.context().setOffline(false);
  await page.getByRole("status").getByText("Last updated").waitFor({ state: "hidden" });
});

test("a guest's Save carries on after sign-in, and a taken car stays in Saved", async (t) => {
  const page = await open(t, "/cars?market=denver");
  const customer = await server.signUp({ marketId: "denver" });
  const car = await server.cheapestCar(customer);
  await page.getByRole("button", { name: `Save ${vehicleName(car)}` }).click();
  await submitSignIn(page, customer);
  await page.getByRole("button", { name: `Remove ${vehicleName(car)} from saved` }).waitFor();

  await server.reach("paid", { vehicle: car });
  await page.getByRole("button", { name: "Saved cars" }).click();
  await page.getByRole("link", { name: "Unavailable" }).waitFor();
  await review(page, "saved");
  await page.getByRole("button", { name: "Back" }).click();
  await cardOf(page, car).waitFor({ state: "detached" });
});

for (const [viewport, columns] of [
  [NARROW, 1],
  [WIDE, 4],
]) {
  test(`at ${viewport.width} wide the cars stand ${columns} abreast`, async (t) => {
    const page = await open(t, CHICAGO, { viewport });
    await expectList(page, await carsIn());
    const tops = await page
      .getByRole("link")
      .evaluateAll((links) => links.map((link) => link.getBoundingClientRect().top));
    assert.equal(tops.filter((top) => top === tops[0]).length, columns);
    await review(page, "browse", viewport);
  });
}

test("a mangled link still leads somewhere", async (t) => {
  const page = await open(
    t,
    `${CHICAGO}&body=tank&min=abc&lot=nowhere&fuel=steam&seats=-1&sort=1&sort=2`,
  );
  await expectList(page, await carsIn());
  for (const [url, text] of [
    ["/cars?market=atlantis", "Where will you drive?"],
    ["/cars/not-a-car", "We couldn't find this car"],
    ["/no/such/page", "There is no page at this address"],
  ]) {
    await page.goto(url);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  }
});
