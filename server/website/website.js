import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { notFound } from "../errors.js";

const DIST = fileURLToPath(new URL("../../dist/", import.meta.url));
const HASHED_FILE = /[.-][\da-f]{32}\b|[/\\]console[/\\]assets[/\\]/;
const FILE_PATH = /\.\w+$/;

const originsOf = (...urls) => urls.filter(Boolean).map((url) => new URL(url).origin);

function contentSecurityPolicy({ paymentsSheetOrigin, paymentsUrl, sentryDsn, mapTileUrl }) {
  const tiles = originsOf(mapTileUrl).map((origin) => origin.replace("{s}", "*"));
  return {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A fleet file may point at photos on the operator's own image host.
      imgSrc: ["'self'", "data:", "blob:", "https:", ...tiles],
      connectSrc: ["'self'", "data:", "blob:", ...originsOf(sentryDsn)],
      frameSrc: ["'self'", ...originsOf(paymentsSheetOrigin ?? paymentsUrl)],
      frameAncestors: ["'none'"],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
    },
  };
}

async function singlePageApp(app, { folder }) {
  await app.register(fastifyStatic, {
    root: path.join(DIST, folder),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    serve: false,
  });
  const send = (request, reply) => {
    const wanted = request.params["*"] ?? "";
    if (/^api(\/|$)/.test(wanted)) throw notFound("call");
    const file = FILE_PATH.test(wanted) ? wanted : "index.html";
    const immutable = HASHED_FILE.test(`/${folder}/${file}`);
    reply.header("cache-control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
    return reply.sendFile(file);
  };
  app.get("/", { schema: { hide: true } }, send);
  app.get("/*", { schema: { hide: true } }, send);
}

/** Serves the built website at / and the agents' console at /console. */
export async function website(app, { ctx: { config } }) {
  await app.register(helmet, {
    contentSecurityPolicy: contentSecurityPolicy(config),
    // Both break plain HTTP on a LAN, or the partner's consent window.
    strictTransportSecurity: Boolean(config.publicUrl?.startsWith("https:")),
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: "strict-origin" },
  });
  await app.register(singlePageApp, { folder: "console", prefix: "/console" });
  await app.register(singlePageApp, { folder: "web" });
}
