// The pages as a crawler, a link preview or a browser with no JavaScript gets them.
import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { formatMoney } from "../rules/money.js";
import { vehicleName } from "../rules/vehicle.js";
import { fleetFile, fleetRow, sendFleet } from "../server/testing/fleet.js";
import { keepPicture, PHONE, startWebsite, WIDE } from "./support/browser.js";
import { seen } from "./support/locators.js";
import { appStarted } from "./support/site.js";

const OPERATOR_NAME = "Mile High Wheels";
const PUBLIC_URL = "https://cars.example";
const NO_SCRIPT = { javaScriptEnabled: false };
const DENVER = "/cars?market=denver";

const { server, open } = await startWebsite({ OPERATOR_NAME, PUBLIC_URL });

const carsIn = (marketId, query = "") => server.guest.all(`/vehicles?marketId=${marketId}${query}`);
const html = async (url) => (await fetch(server.origin + url)).text();
const carLinks = (page) =>
  page.locator('a[href^="/cars/"]').evaluateAll((links) => links.map((link) => link.pathname));

async function headOf(page, url) {
  const response = await page.goto(url);
  const head = await page.evaluate(() => {
    const read = (selector, name) => document.head.querySelector(selector)?.[name];
    return {
      title: document.title,
      description: read("[name=description]", "content"),
      robots: read("[name=robots]", "content"),
      canonical: read("[rel=canonical]", "href"),
      headline: read("[property='og:title']", "content"),
      image: read("[property='og:image']", "content"),
      data: JSON.parse(read("[type='application/ld+json']", "text") ?? null),
    };
  });
  return { status: response.status(), ...head };
}

for (const viewport of [PHONE, WIDE]) {
  test(`with no JavaScript, home leads to a city, a car and its prices, ${viewport.width} wide`, async (t) => {
    const [car] = await carsIn("denver");
    const page = await open(t, "/", { viewport, ...NO_SCRIPT });
    for (const text of [OPERATOR_NAME, "How it works", "Pay less", /^\$\d+\/mo$/])
      await seen(page, text);
    await keepPicture(page, `site-home-${viewport.width}`);
    await page.getByRole("link", { name: "Denver", exact: true }).click();
    await page.getByRole("heading", { name: /Denver/, level: 1 }).waitFor();
    await keepPicture(page, `site-city-${viewport.width}`);
    await page
      .getByRole("link", { name: vehicleName(car) })
      .first()
      .click();
    await page.getByRole("heading", { name: vehicleName(car), level: 1 }).waitFor();
    for (const cents of [car.monthlyCents, car.upfrontCents]) await seen(page, formatMoney(cents));
    await keepPicture(page, `site-car-${viewport.width}`);

    await page.goto("/");
    await page.getByRole("link", { name: "Terms" }).click();
    await seen(page, "What you would sign");
    await page.getByRole("link", { name: "Privacy" }).click();
    await page.getByRole("heading", { name: "Privacy", level: 1 }).waitFor();
  });
}

test("a city's page follows its filters and ignores those that make no sense", async (t) => {
  const pathsOf = (cars) => cars.slice(0, 24).map(({ id }) => `/cars/${id}`);
  const page = await open(t, `${DENVER}&body=suv&max=600&sort=price_desc`, NO_SCRIPT);
  const suvs = await carsIn("denver", "&bodyType=suv&maxCents=60000&sort=price_desc");
  assert.ok(suvs.length > 1);
  assert.deepEqual(await carLinks(page), pathsOf(suvs));
  await page.goto(`${DENVER}&body=tank&min=abc&lot=nowhere&offers=1&utm_source=text`);
  assert.deepEqual(await carLinks(page), pathsOf(await carsIn("denver")));
});

test("each page has its own head, and a JPEG for its preview", async (t) => {
  const [car] = await carsIn("denver");
  const page = await open(t, "/", NO_SCRIPT);
  const heads = [];
  for (const path of [
    "/",
    DENVER,
    "/cars?market=austin",
    `/cars/${car.id}`,
    "/terms",
    "/privacy",
  ]) {
    const head = await headOf(page, `${path}${path.includes("?") ? "&" : "?"}ref=text`);
    assert.deepEqual(
      [head.status, head.canonical, head.robots],
      [200, PUBLIC_URL + path, undefined],
    );
    assert.ok(head.title.endsWith(` · ${OPERATOR_NAME}`), head.title);
    const picture = await fetch(head.image.replace(PUBLIC_URL, server.origin));
    const { format, width, height } = await sharp(await picture.arrayBuffer()).metadata();
    assert.deepEqual([format, width, height], ["jpeg", 1200, 630]);
    heads.push(head);
  }
  for (const tag of ["title", "description", "headline"]) {
    assert.equal(new Set(heads.map((head) => head[tag])).size, heads.length, tag);
  }
  const { data, image } = heads[3];
  assert.notEqual(image, heads[0].image);
  assert.deepEqual(
    [data["@type"], data.name, data.image, Number(data.offers.price), data.offers.availability],
    ["Car", vehicleName(car), image, car.monthlyCents / 100, "https://schema.org/InStock"],
  );
});

test("what does not exist is a 404, and only public pages are indexed", async (t) => {
  const page = await open(t, "/", NO_SCRIPT);
  const statuses = {
    "/nothing/here": 404,
    "//example.com/cars": 404,
    "/cars/not-an-id": 404,
    [`/cars/${crypto.randomUUID()}`]: 404,
    "/cars?market=atlantis": 404,
    "/cars": 200,
    "/profile": 200,
    [`/checkout/${crypto.randomUUID()}`]: 200,
    "/console/cars": 200,
  };
  for (const [path, status] of Object.entries(statuses)) {
    const head = await headOf(page, server.origin + path);
    assert.deepEqual(
      [head.status, head.robots, head.canonical],
      [status, "noindex", undefined],
      path,
    );
  }
  const missing = await fetch(`${server.origin}/_expo/static/js/web/gone-${"0".repeat(32)}.js`);
  assert.deepEqual([missing.status, missing.headers.get("cache-control")], [404, null]);
});

test("the next visit after a change shows it: a price, a hold, its end, and new terms", async (t) => {
  const [car] = await carsIn("boston");
  const [city, own] = ["/cars?market=boston", `/cars/${car.id}`];
  await Promise.all([city, own, "/terms"].map(html));
  await server.staff.patch(`/staff/vehicles/${car.id}`, {
    monthlyCents: 217_00,
    driverMonthlyCents: 193_21,
  });
  for (const path of [city, own]) {
    assert.match(await html(path), /\$217/);
    assert.doesNotMatch(await html(path), /19321|193\.21/, "the driver price");
  }

  await server.reach("draft", {
    customer: await server.approved({ marketId: "boston" }),
    vehicle: car,
  });
  assert.ok(!(await html(city)).includes(car.id));
  const page = await open(t, own, NO_SCRIPT);
  const { status, headline, data } = await headOf(page, own);
  assert.deepEqual([status, data.offers.availability], [200, "https://schema.org/OutOfStock"]);
  assert.match(headline, /not available/);
  await seen(page, "Someone else is signing for this car");

  await server.advance({ minutes: 31 });
  assert.ok((await html(city)).includes(car.id));
  await server.staff.post("/staff/terms", {
    text: "Bring it back with the hubcaps on. ".repeat(20),
  });
  assert.match(await html("/terms"), /hubcaps/);
});

test("a car's text stays text in the page, its head and its data", async (t) => {
  const model = `</script><u>"$&$'</u><!--`;
  const { body } = await sendFleet(server.staff, fleetFile([fleetRow({ model })]));
  const [car] = body.vehicles;
  for (const options of [NO_SCRIPT, {}]) {
    const page = await open(t, "/", options);
    const { title, headline, data } = await headOf(page, `/cars/${car.id}`);
    if (options !== NO_SCRIPT) await appStarted(page);
    assert.deepEqual([title, data.model], [`${vehicleName(car)} · ${OPERATOR_NAME}`, model]);
    assert.ok(headline.includes(model));
    await seen(page, model);
    assert.equal(await page.locator("u").count(), 0);
  }
});

test("the app and the console carry the operator's name", async (t) => {
  const page = await open(t, "/offers", { viewport: WIDE });
  for (const path of ["/offers", "/welcome", "/console"]) {
    await page.goto(path);
    await seen(page, OPERATOR_NAME);
    await page.waitForFunction((name) => document.title.endsWith(name), OPERATOR_NAME);
    assert.doesNotMatch(await page.content(), /Car Subscription/);
  }
});
