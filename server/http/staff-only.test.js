import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { after, test } from "node:test";
import { startServer } from "../testing/server.js";

// Routes are collected as they are declared, so one that OpenAPI hides is walked too.
const routes = [];
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => {
    routes.push(...[method].flat().map((verb) => ({ method: verb, url })));
  }),
);

const server = await startServer();
after(server.close);

test("every staff and demo route answers 403 to a customer and 401 to a guest", async () => {
  const customer = await server.approved();
  const guarded = routes.filter(({ url }) => /^\/api\/(staff|demo)\b|staff/.test(url));
  const { paths } = await server.guest.get("/openapi.json");
  const published = Object.keys(paths).filter((path) => /^\/api\/(staff|demo)/.test(path));
  assert.ok(published.length > 40);
  assert.ok(new Set(guarded.map(({ url }) => url)).size >= published.length);

  for (const { method, url } of guarded) {
    const path = url.replace(/^\/api/, "").replace(/:\w+/g, customer.id);
    for (const [caller, expected] of [
      [customer, 403],
      [server.guest, 401],
    ]) {
      const headers = caller.token ? { authorization: `Bearer ${caller.token}` } : {};
      const { statusCode } = await server.app.inject({ method, url: `/api${path}`, headers });
      assert.equal(statusCode, expected, `${method} ${url}`);
    }
  }
  assert.deepEqual(await server.staff.all("/staff/audit-events"), []);
});
