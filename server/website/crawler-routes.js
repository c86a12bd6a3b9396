import escapeHtml from "escape-html";
import { sql } from "kysely";
import { notFound } from "../errors.js";
import { publicUrl } from "../http/origin.js";
import * as s from "../http/schema.js";

// A sitemap may hold 50,000 addresses, and the first also holds the cities.
const CARS_A_SITEMAP = 45_000;
const SELDOM = { rateLimit: { max: 30 } };
const PAGES = ["/", "/terms", "/privacy"];

const liveMarkets = (db) => db.selectFrom("markets").select("id").where("status", "=", "live");

const listedCars = (db) =>
  db
    .selectFrom("vehicles")
    .where("status", "=", "available")
    .where("marketId", "in", liveMarkets(db));

async function pathsIn(db, part, size) {
  const cars = await listedCars(db)
    .select("id")
    .orderBy("seq")
    .limit(size)
    .offset(part * size)
    .execute();
  const markets = part === 0 ? await liveMarkets(db).orderBy("id").execute() : [];
  return [
    ...(part === 0 ? PAGES : []),
    ...markets.map(({ id }) => `/cars?market=${encodeURIComponent(id)}`),
    ...cars.map(({ id }) => `/cars/${id}`),
  ];
}

/** What search engines read first. A fleet too large for one sitemap gets an index of several. */
export async function crawlerRoutes(app, { ctx: { config, db }, carsASitemap = CARS_A_SITEMAP }) {
  // Account pages are left open to crawlers, which otherwise never see their "noindex".
  app.get("/robots.txt", async (request) =>
    [
      "User-agent: *",
      "Disallow: /console",
      "Disallow: /stand-ins/",
      `Sitemap: ${publicUrl(config, request, "/sitemap.xml")}\n`,
    ].join("\n"),
  );

  const querystring = s.query({}, { part: { ...s.integer, minimum: 0 } });
  app.get("/sitemap.xml", { schema: { querystring }, config: SELDOM }, async (request, reply) => {
    const { part } = request.query;
    const { count } = await listedCars(db)
      .select(sql`count(*)`.as("count"))
      .executeTakeFirst();
    const parts = Math.max(1, Math.ceil(count / carsASitemap));
    if (part >= parts) throw notFound("sitemap");

    const [list, entry, paths] =
      part === undefined && parts > 1
        ? [
            "sitemapindex",
            "sitemap",
            Array.from({ length: parts }, (_, n) => `/sitemap.xml?part=${n}`),
          ]
        : ["urlset", "url", await pathsIn(db, part ?? 0, carsASitemap)];
    const origin = publicUrl(config, request, "/").slice(0, -1);
    const entries = paths.map(
      (path) => `<${entry}><loc>${escapeHtml(origin + path)}</loc></${entry}>\n`,
    );
    reply.type("application/xml; charset=utf-8").header("cache-control", "no-cache");
    return `<?xml version="1.0" encoding="UTF-8"?>
<${list} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n${entries.join("")}</${list}>\n`;
  });
}
