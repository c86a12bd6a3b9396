import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { tooOften } from "./errors.js";
import { ROUTES } from "./features.js";
import { createHoldEnder } from "./features/checkout/overdue-holds.js";
import { createHttpApp } from "./http/http-app.js";
import { addGate } from "./http/gate.js";
import { serviceRoutes } from "./http/service-routes.js";
import { website } from "./http/website.js";

const CALLS_A_MINUTE = 1200;

const OPENAPI = {
  info: { title: "Car Subscription API", version: "1" },
  components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
  security: [{ session: [] }],
};

async function api(app, { ctx, routes }) {
  addGate(app, ctx, createHoldEnder(ctx));
  if (ctx.config.rateLimits === "on") {
    await app.register(rateLimit, {
      max: CALLS_A_MINUTE,
      keyGenerator: (request) => request.user?.id ?? request.ip,
      allowList: (request) => Boolean(request.routeOptions.config.webhook),
      errorResponseBuilder: () => tooOften("Too many requests. Please wait a minute."),
    });
  }
  await app.register(multipart);
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  for (const plugin of routes) await app.register(plugin, { ctx });
}

/** Builds the API, website and console on what it is handed. It does not listen. */
export async function buildApp(ctx, extraRoutes = []) {
  const app = createHttpApp(ctx.log, { trustProxy: ctx.config.trustProxy });
  await app.register(swagger, { openapi: OPENAPI });
  const routes = [serviceRoutes, ...ROUTES, ...extraRoutes];
  await app.register(api, { prefix: "/api", ctx, routes });
  await app.register(website, { config: ctx.config });
  return app;
}
