import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import { createClient } from "./client.js";

async function clientOf(t, handle, options) {
  const server = http.createServer(handle).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  const contacts = [];
  const api = createClient({
    origin: `http://127.0.0.1:${server.address().port}`,
    getToken: () => "secret",
    onContact: (contact) => contacts.push(contact),
    ...options,
  });
  return { api, contacts };
}

test("it sends the token, escapes ids, and reports the server's time", async (t) => {
  const serverTime = "2027-03-01T18:00:00.000Z";
  const { api, contacts } = await clientOf(t, ({ url, headers }, response) =>
    response
      .setHeader("x-server-time", serverTime)
      .end(JSON.stringify([url, headers.authorization])),
  );
  assert.deepEqual(await api.getVehicle("../me?"), ["/api/vehicles/..%2Fme%3F", "Bearer secret"]);
  assert.deepEqual(contacts, [{ reached: true, serverTime }]);
});

test("an answer that never ends times out, which is not being offline", async (t) => {
  const { api, contacts } = await clientOf(t, (_, response) => response.write("{"), {
    timeoutMs: 50,
  });
  await assert.rejects(api.getMe(), { code: "timeout" });
  assert.deepEqual(contacts, []);
});

test("a dropped connection is offline", async (t) => {
  const { api, contacts } = await clientOf(t, (request) => request.socket.destroy());
  await assert.rejects(api.getMe(), { code: "offline", status: 0 });
  assert.deepEqual(contacts, [{ reached: false }]);
});

test("a proxy's error page becomes a message fit to show", async (t) => {
  const { api } = await clientOf(t, (_, response) => response.writeHead(502).end("<h1>Bad</h1>"));
  await assert.rejects(api.getMe(), { status: 502, message: /Something went wrong on our side/ });
});

test("a refusal's extra fields are kept", async (t) => {
  const error = { code: "over_limit", message: "Too dear.", overLimitCents: 100_00 };
  const { api } = await clientOf(t, (_, response) =>
    response.writeHead(409).end(JSON.stringify({ error })),
  );
  await assert.rejects(api.startSubscription({}), {
    status: 409,
    code: "over_limit",
    extras: { overLimitCents: 100_00 },
  });
});

test("a write whose answer is lost is looked up, and fails only if it was not made", async (t) => {
  let record;
  const { api } = await clientOf(t, (request, response) =>
    request.method === "GET" && record
      ? response.end(JSON.stringify(record))
      : request.socket.destroy(),
  );
  const hold = { state: "draft", vehicleId: "car", monthlyCents: 1 };
  const writes = [
    [() => api.linkDriver({}), { driverLinked: true }, { driverLinked: false }],
    [() => api.unlinkDriver(), { status: "unlinked" }, { status: "lapsed" }],
    [() => api.startSubscription(hold), { subscription: hold }, { subscription: null }],
    [() => api.signContract("id", {}), { signedAt: "2027-03-01T18:00:00Z" }, { signedAt: null }],
    [() => api.cancelSubscription("id"), { state: "cancelled" }, { state: "paid" }],
    [() => api.giveNotice("id", "2027-03-06"), { returnDate: "2027-03-06" }, { returnDate: null }],
    [() => api.cancelNotice("id"), { state: "active" }, { state: "returning" }],
  ];
  for (const [write, made, notMade] of writes) {
    record = made;
    assert.deepEqual(await write(), made.subscription ?? made);
    record = notMade;
    await assert.rejects(write(), { code: "offline" });
    record = null;
    await assert.rejects(write(), { code: "unknown_outcome" });
  }
});
