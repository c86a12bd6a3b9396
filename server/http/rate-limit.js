import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { tooOften } from "../errors.js";

// A phone carrier or a launch event puts hundreds of guests behind one address.
const CALLS_A_MINUTE = { user: 1200, address: 12_000 };

/** Limits each user, or else each address, in all the calls of `app` that are not `exempt`. */
export async function limitCalls(app, config, exempt) {
  if (config.rateLimits !== "on") return;
  await app.register(rateLimit, {
    max: (request) => CALLS_A_MINUTE[request.user ? "user" : "address"],
    keyGenerator: (request) => request.user?.id ?? normalizeIP(request.ip),
    allowList: exempt,
    errorResponseBuilder: () => tooOften("Too many requests. Please wait a minute."),
  });
}
