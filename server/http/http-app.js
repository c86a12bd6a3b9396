import { randomUUID } from "node:crypto";
import Fastify from "fastify";
import { notFound } from "../errors.js";
import { acceptJson } from "./bodies.js";
import { handleError } from "./error-handler.js";
import { compileSerializer } from "./serialization.js";
import { compileValidator } from "./validation.js";

const BODY_LIMIT_BYTES = 2 ** 20;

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
