import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { notFound } from "../errors.js";
import { publicUrl } from "../http/origin.js";
import { limitCalls } from "../http/rate-limit.js";
import { crawlerRoutes } from "./crawler-routes.js";
import { createPages, startRenderer } from "./pages.js";
import { securityPolicy } from "./policy.js";
import { previewRoutes } from "./preview-routes.js";

const DIST = fileURLToPath(new URL("../../dist/", import.meta.url));
const SHELL = path.join(DIST, "web", "index.html");
const RENDERER = pathToFileURL(path.join(DIST, "pages", "render.js")).href;
const HASHED_FILE = /[.-][\da-f]{32}\b|[/\\]console[/\\]assets[/\\]/;
const BUILT_FILES = /^(\/console)?\/(_expo|assets)\/[^?]*\.\w+$/;
const FILE_PATH = /\.\w+$/;
const FOR_GOOD = "public, max-age=31536000, immutable";
const HTML = "text/html; charset=utf-8";

/** Serves a built folder's files, and leaves every other address to `sendPage`. */
async function builtFolder(app, { folder, sendPage }) {
  await app.register(fastifyStatic, {
    root: path.join(DIST, folder),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    serve: false,
    // Only once the file is found: a 404 during a deploy must not be kept for a year.
    setHeaders: (response, file) =>
      response.setHeader(
        "cache-control",
        HASHED_FILE.test(file.slice(DIST.length - 1)) ? FOR_GOOD : "no-cache",
      ),
  });
  const send = (request, reply) => {
    const wanted = request.params["*"] ?? "";
    if (/^api(\/|$)/.test(wanted)) throw notFound("call");
    return FILE_PATH.test(wanted) ? reply.sendFile(wanted) : sendPage(request, reply);
  };
  app.get("/", send);
  app.get("/*", send);
}

const sendConsole = (request, reply) => reply.sendFile("index.html");

function pageSender(app, config, shell) {
  const pageAt = createPages(app, startRenderer(app, RENDERER));
  return async function sendPage(request, reply) {
    if (!shell) throw notFound("page");
    // Otherwise Back would show a kept page, with the prices of its day.
    reply.type(HTML).headers({ "cache-control": "no-store", vary: "accept-encoding" });
    try {
      // The dot keeps a path that starts with two slashes from naming another host.
      const { status, html, gzipped } = await pageAt(
        publicUrl(config, request, `/.${request.url}`),
      );
      reply.code(status);
      if (!/\bgzip\b/.test(request.headers["accept-encoding"])) return html;
      reply.header("content-encoding", "gzip");
      return gzipped;
    } catch (err) {
      // The app starts on the empty shell all the same, and a crawler comes back later.
      request.log.error({ err }, "drawing a page failed");
      reply.code(503);
      return shell;
    }
  };
}

/** Serves the website at / and the agents' console at /console. */
export async function website(app, { ctx }) {
  const shell = fs.existsSync(SHELL) ? fs.readFileSync(SHELL, "utf8") : "";
  app.addHook("onRoute", (route) => void (route.schema = { ...route.schema, hide: true }));
  await app.register(helmet, securityPolicy(ctx.config, shell));
  await limitCalls(app, ctx.config, ({ url }) => BUILT_FILES.test(url));
  await app.register(crawlerRoutes, { ctx });
  await app.register(previewRoutes);
  await app.register(builtFolder, { prefix: "/console", folder: "console", sendPage: sendConsole });
  await app.register(builtFolder, { folder: "web", sendPage: pageSender(app, ctx.config, shell) });
}
