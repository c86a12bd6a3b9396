import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { blankPhoto, licenseScan, strokesOf } from "../testing/journeys.js";
import { startServer } from "../testing/server.js";

const server = await startServer({ LOG_LEVEL: "silent" });
after(server.close);
server.ctx.providers.mail = { send: async () => {} };

const { paths } = await server.guest.get("/openapi.json");
const ROUTES = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters = [], requestBody, security }]) => ({
    method: method.toUpperCase(),
    path: path.replace(/^\/api/, ""),
    query: parameters.filter((parameter) => parameter.in === "query"),
    body: requestBody?.content["application/json"]?.schema,
    isOpen: security?.length === 0,
    isStaff: /^\/api\/(staff|demo)\//.test(path),
  })),
);

/** A customer with one record of each kind, and those records' ids by the names that routes use. */
async function customerWithRecords() {
  const { customer, subscription } = await server.reach("active");
  const subscriptionId = subscription.id;
  const [slot] = await customer.all(`/slots?subscriptionId=${subscriptionId}&kind=maintenance`);
  const { ref } = (await customer.upload(await blankPhoto())).body;
  const booking = {
    subscriptionId,
    kind: "maintenance",
    slotStart: slot.slotStart,
    lotId: slot.lotId,
  };
  const owned = {
    subscriptions: subscriptionId,
    payments: subscription.upfrontPayment.id,
    appointments: (await customer.post("/appointments", booking)).id,
    waitlist: (await customer.post("/waitlist", { marketId: "austin" })).id,
    "payment-method-setups": (await customer.post("/payment-method-setups")).setupId,
    uploads: ref,
  };
  const inFields = {
    subscriptionId,
    imageRef: ref,
    frontImageRef: ref,
    backImageRef: ref,
    attachmentRef: ref,
  };
  const others = [
    customer.id,
    subscription.vehicleId,
    slot.lotId,
    (await customer.all("/license-scans"))[0].id,
  ];
  return { customer, owned, inFields, ids: [...Object.values(owned), ...others] };
}

const ODD_VALUES = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, [], [[]], [null], {}, { a: 1 }],
  ...[
    "",
    " ",
    "\u0000",
    "\ud800",
    "%",
    "_\\",
    "'; --",
    "<b>",
    "a".repeat(5000),
    "1_2",
    "9".repeat(30),
  ],
  ...[
    "0000-00-00",
    "2027-02-30",
    "2999-12-31",
    "1900-01-01",
    "2027-01-01T23:59:60Z",
    "0000-01-01T00:00:00Z",
  ],
];
const odd = fc.constantFrom(...ODD_VALUES);

function fitting(schema, ids) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === "uuid") return fc.constantFrom(...ids);
  if (schema.format === "date") return fc.constantFrom("2027-06-01", "1990-01-01");
  if (schema.format === "date-time") return fc.constant("2027-06-01T15:00:00Z");
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "array") return fc.array(mostlyFitting(schema.items, ids), { maxLength: 3 });
  if (schema.type === "string")
    return fc.constantFrom("chicago", "a@example.com", "12345678", "IL", "1");
  if (schema.type !== "object")
    return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 9, 40);
  const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
    name,
    mostlyFitting(field, ids),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

// Mostly well formed, so that one odd value gets past the others and into the action.
const mostlyFitting = (schema, ids) =>
  fc.oneof({ arbitrary: fitting(schema, ids), weight: 4 }, { arbitrary: odd, weight: 1 });

// A generated object may have no way to become a string.
const asText = (value) =>
  encodeURIComponent(
    (typeof value === "object" ? JSON.stringify(value) : String(value))
      .toWellFormed()
      .slice(0, 500),
  );

function urlOf({ path }, param, query) {
  const search = Object.entries(query).map(([name, value]) => `${name}=${asText(value)}`);
  return `${path.replace(/\{.*?\}/g, asText(param) || "x")}?${search.join("&")}`;
}

const querySchema = ({ query }) => ({
  type: "object",
  properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
  required: query.filter(({ required }) => required).map(({ name }) => name),
});

test("malformed input never gets a 500", async () => {
  const { customer, ids } = await customerWithRecords();
  // Signing out would end the walk, and the clock would run years of billing.
  const walked = ROUTES.filter(({ path }) => !["/auth/logout", "/demo/clock"].includes(path));
  assert.ok(walked.length > 70);
  const failures = [];
  for (const route of walked.sort((a, b) => a.isStaff - b.isStaff)) {
    const requests = fc.record({
      param: mostlyFitting({ format: "uuid" }, ids),
      query: fitting(querySchema(route), ids),
      body: route.body ? mostlyFitting(route.body, ids) : odd,
    });
    const numRuns = route.body || route.query.length > 0 ? 60 : 12;
    for (const { param, query, body } of fc.sample(requests, { seed: 7, numRuns })) {
      const sent =
        route.method === "GET"
          ? []
          : [JSON.stringify(body), { "content-type": "application/json" }];
      const url = urlOf(route, param, query);
      const answer = await (route.isStaff ? server.staff : customer).send(
        route.method,
        url,
        ...sent,
      );
      const refusedProperly = answer.status < 500 && answer.body.error?.message;
      if (answer.status >= 400 && !refusedProperly)
        failures.push(`${answer.status} ${route.method} ${url} ${sent[0]}`.slice(0, 300));
    }
  }
  assert.deepEqual(failures, []);
});

test("every route that takes an id answers 404 to another user", async () => {
  const { owned, inFields } = await customerWithRecords();
  const other = await server.approved();
  const wellFormed = {
    ...(await licenseScan(other)),
    strokes: strokesOf(30),
    termsVersion: "1",
    consent: true,
    returnDate: "2030-01-01",
    kind: "maintenance",
    slotStart: "2030-01-01T15:00:00Z",
    clientId: "a",
    ...inFields,
  };
  const fill = ({ properties = {} } = {}) =>
    Object.fromEntries(
      Object.keys(properties)
        .filter((name) => name in wellFormed)
        .map((name) => [name, wellFormed[name]]),
    );

  let tried = 0;
  for (const route of ROUTES.filter(({ isOpen, isStaff }) => !isOpen && !isStaff)) {
    const [, kind] = route.path.split("/");
    const [query, body] = [fill(querySchema(route)), fill(route.body)];
    const inPath = route.path.includes("{") && kind !== "saved-vehicles";
    if (!inPath && !Object.keys({ ...query, ...body }).some((name) => name in inFields)) continue;
    assert.ok(!inPath || owned[kind], `Give this test a record for ${route.path}`);
    await other.refused(
      "404 not_found",
      route.method,
      urlOf(route, owned[kind], query),
      route.body && body,
    );
    tried += 1;
  }
  assert.ok(tried >= 20, `${tried} routes were tried`);
});
