import { randomUUID } from "node:crypto";
import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify from "fastify";
import { notFound, tooOften } from "./errors.js";
import { ROUTES } from "./features.js";
import { acceptJson } from "./http/bodies.js";
import { handleError } from "./http/error-handler.js";
import { addGate } from "./http/gate.js";
import { compileSerializer } from "./http/serialization.js";
import { serviceRoutes } from "./http/service-routes.js";
import { compileValidator } from "./http/validation.js";
import { website } from "./http/website.js";

const BODY_LIMIT_BYTES = 2 ** 20;
const CALLS_A_MINUTE = 1200;

const OPENAPI = {
  info: { title: "Car Subscription API", version: "1" },
  components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
  security: [{ session: [] }],
};

async function api(app, { ctx, routes }) {
  addGate(app, ctx);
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

/** A Fastify instance with this project's logging, validation and error shape, and no routes. */
export function createHttpApp(log, options) {
  const app = Fastify({
    loggerInstance: log,
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: handleError,
    ...options,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(notFound("page"), request, reply));
  acceptJson(app);
  return app;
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
