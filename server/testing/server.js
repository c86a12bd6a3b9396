import { serve } from "../../bin/serve.js";
import { readConfig } from "../config.js";
import { createCaller } from "./caller.js";
import { freshDatabase } from "./database.js";
import { createJourneys, PASSWORD } from "./journeys.js";

export const STAFF = { email: "agent@example.com", password: PASSWORD };

export const TEST_ENV = {
  PORT: "0",
  RATE_LIMITS: "off",
  LOG_LEVEL: "error",
  STAFF_EMAIL: STAFF.email,
  STAFF_PASSWORD: STAFF.password,
};

export async function journeysAt(origin) {
  const { token } = await createCaller(origin).post("/auth/login", STAFF);
  return createJourneys(origin, createCaller(origin, token));
}

/**
 * A demo server on a free port and a new database, with the journeys of journeys.js, `origin`,
 * `ctx`, `app` and `close`. Pass another server's `env` to share its database.
 */
export async function startServer(settings = {}) {
  const shared = settings.DATABASE_URL ?? settings.DATA_DIR;
  const database = shared ? undefined : await freshDatabase();
  const env = { ...TEST_ENV, ...database?.env, ...settings };
  const server = await serve({ ...readConfig(env), image: database?.image });
  async function close() {
    await server.close();
    await database?.drop();
  }
  return { ...server, ...(await journeysAt(server.origin)), env, close };
}
