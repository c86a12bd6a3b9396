// What needs no built website. The pages themselves are in e2e/site-*.test.js.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { createHttpApp } from "../http/http-app.js";
import { blankPhoto } from "../testing/journeys.js";
import { startServer } from "../testing/server.js";
import { crawlerRoutes } from "./crawler-routes.js";
import { callAsGuest } from "./own-calls.js";
import { createPages } from "./pages.js";

const PUBLIC_URL = "https://cars.example";
const MAP_TILE_URL = "https://{s}.tile.openstreetmap.org/{z}/{x}/{y}.png";
const server = await startServer({ PUBLIC_URL, MAP_TILE_URL, RATE_LIMITS: "on" });
after(server.close);

const get = (url) => server.app.inject(url);
const pathsIn = ({ body }) =>
  [...body.matchAll(/<loc>(.*?)<\/loc>/g)].map(([, url]) => url.replace(PUBLIC_URL, ""));

test("robots.txt names the sitemap and keeps crawlers out of the console", async () => {
  const { body } = await get("/robots.txt");
  assert.match(body, /^Sitemap: https:\/\/cars\.example\/sitemap\.xml$/m);
  assert.match(body, /^Disallow: \/console$/m);
});

test("the sitemap lists the public pages, the live cities and exactly the cars in Browse", async () => {
  await server.reach("draft");
  const markets = (await server.guest.all("/markets")).filter(({ status }) => status === "live");
  const cars = await Promise.all(
    markets.map(({ id }) => server.guest.all(`/vehicles?marketId=${id}`)),
  );
  const wanted = [
    ...["/", "/terms", "/privacy"],
    ...markets.map(({ id }) => `/cars?market=${id}`),
    ...cars.flat().map(({ id }) => `/cars/${id}`),
  ];
  assert.deepEqual(pathsIn(await get("/sitemap.xml")).sort(), wanted.sort());
});

test("a fleet too large for one sitemap is split under an index", async () => {
  const app = createHttpApp(server.ctx.log);
  await app.register(crawlerRoutes, { ctx: server.ctx, carsASitemap: 100 });
  const index = await app.inject("/sitemap.xml");
  assert.match(index.body, /<sitemapindex/);
  const parts = await Promise.all(pathsIn(index).map((path) => app.inject(path)));
  assert.deepEqual(parts.flatMap(pathsIn), pathsIn(await get("/sitemap.xml")));
  assert.equal((await app.inject(`/sitemap.xml?part=${parts.length}`)).statusCode, 404);
});

test("a car's photo has a JPEG preview, and nothing else has", async () => {
  const [car] = await server.guest.all("/vehicles?marketId=denver");
  const uploaded = (await server.staff.upload(await blankPhoto(), "/staff/photos")).body.url;
  for (const photo of [car.photos[0], uploaded]) {
    const { format, width } = await sharp(
      (await get(`/previews${photo}.jpg`)).rawPayload,
    ).metadata();
    assert.deepEqual([format, width], ["jpeg", 1200]);
  }
  for (const other of [
    "/api/markets",
    "/demo/cars/none.svg",
    "/demo/cars/..%2F..%2Fapi%2Fmarkets",
  ]) {
    assert.equal((await get(`/previews${other}.jpg`)).statusCode, 404, other);
  }
});

test("a tile server is credited unasked", async () => {
  const { mapTileAttribution } = await server.guest.get("/settings");
  assert.equal(mapTileAttribution, "© OpenStreetMap contributors");
});

test("the website's own calls do not use up a rate limit", async () => {
  const counted = ({ headers }) => "x-ratelimit-remaining" in headers;
  assert.equal(counted(await callAsGuest(server.app, "/api/markets")), false);
  assert.equal(counted(await get("/api/markets")), true);
  assert.equal(counted(await get("/sitemap.xml")), true);
});

test("a page is drawn again only when an answer behind it has changed", async () => {
  const [car] = await server.guest.all("/vehicles?marketId=boston");
  const call = `/api/vehicles/${car.id}`;
  let drawn = 0;
  const pageAt = createPages(server.app, async ({ answers }) => {
    if (!answers[call]) return { needs: [call] };
    drawn += 1;
    return { html: `${JSON.parse(answers[call].body).monthlyCents}` };
  });
  await Promise.all([pageAt("/car"), pageAt("/car")]);
  assert.deepEqual([(await pageAt("/car")).html, drawn], [`${car.monthlyCents}`, 1]);

  await server.staff.patch(`/staff/vehicles/${car.id}`, { monthlyCents: 987_00 });
  assert.deepEqual([(await pageAt("/car")).html, drawn], ["98700", 2]);
});
