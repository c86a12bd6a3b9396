import rateLimit from "@fastify/rate-limit";
import { tooOften } from "../errors.js";

const CALLS_A_MINUTE = 1200;

/** Limits each user, or else each address, in all the calls of `app` that are not `exempt`. */
export async function limitCalls(app, config, exempt) {
  if (config.rateLimits !== "on") return;
  await app.register(rateLimit, {
    max: CALLS_A_MINUTE,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    allowList: exempt,
    errorResponseBuilder: () => tooOften("Too many requests. Please wait a minute."),
  });
}
