import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import { ROUTES } from "./features.js";
import { createHoldEnder } from "./features/checkout/overdue-holds.js";
import { createPriceTurner } from "./features/promotions/schedule.js";
import { createHttpApp } from "./http/http-app.js";
import { addGate } from "./http/gate.js";
import { limitCalls } from "./http/rate-limit.js";
import { serviceRoutes } from "./http/service-routes.js";
import { isOwnCall } from "./website/own-calls.js";
import { website } from "./website/website.js";

const OPENAPI = {
  info: { title: "Car Subscription API", version: "1" },
  components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
  security: [{ session: [] }],
};

async function api(app, { ctx, routes }) {
  addGate(app, ctx, {
    endOverdueHolds: createHoldEnder(ctx),
    turnPrices: createPriceTurner(ctx),
  });
  await limitCalls(
    app,
    ctx.config,
    (request) => request.routeOptions.config.webhook || isOwnCall(request),
  );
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
  await app.register(website, { ctx });
  return app;
}
