// Random sequences of events, checked after every step against a small model of the rules.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { HOLD_STATES } from "../../../rules/subscription-states.js";
import { linkStatus } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(() => server.close());

// No other figure of the demo ends in these cents, so a leak shows in any field of any answer.
const STANDARD = 450_00;
const OFFERS = [401_37, 382_37];
const DAYS_TO_LAPSE = 7;

const isLive = ({ status }) => status === "active" || status === "lapsed";
const priceIn = ({ status, offer }) => (status === "active" && offer) || STANDARD;

function modelCheck(model) {
  if (!isLive(model)) return;
  if (model.outage) {
    if (model.daysUnverified >= DAYS_TO_LAPSE) model.status = "lapsed";
  } else {
    Object.assign(model, { status: model.revoked ? "revoked" : "active", daysUnverified: 0 });
  }
}

async function revoke(model, notify) {
  await server.setPartnerAccount(model.partner.email, { status: "revoked", notify });
  model.revoked = true;
  if (notify && isLive(model)) model.status = "revoked";
}

async function setOffer(model, offer) {
  await server.staff.patch(`/staff/vehicles/${model.vehicleId}`, { driverMonthlyCents: offer });
  model.offer = offer;
}

async function setOutage(model, outage) {
  await server.setPartnerOutage(outage);
  model.outage = outage;
}

async function passDays(model, days) {
  await server.advance({ days });
  model.daysUnverified += days;
  modelCheck(model);
  assert.equal(await linkStatus(model.customer), model.status);
  // The daily check fell at some hour of the last day. One more makes the model's days exact.
  await model.customer.send("POST", "/driver-link/check");
  if (HOLD_STATES.includes(model.state)) model.state = undefined;
  model.holdsToday = 0;
}

const inState = (states, step) => async (model) => {
  if (states.includes(model.state)) await step(model);
};

const STEPS = {
  async link(model) {
    await server.setPartnerAccount(model.partner.email, { status: "active", notify: false });
    const { status } = await model.customer.send("POST", "/driver-link", model.partner);
    assert.equal(status, model.outage ? 503 : 200);
    if (!model.outage)
      Object.assign(model, { status: "active", revoked: false, daysUnverified: 0 });
  },
  async unlink(model) {
    await model.customer.delete("/driver-link");
    if (isLive(model)) model.status = "unlinked";
  },
  revokeByWebhook: (model) => revoke(model, true),
  revokeSilently: (model) => revoke(model, false),
  outage: (model) => setOutage(model, true),
  recovery: (model) => setOutage(model, false),
  changeOffer: (model) => setOffer(model, model.offer === OFFERS[0] ? OFFERS[1] : OFFERS[0]),
  withdrawOffer: (model) => setOffer(model, null),
  passDay: (model) => passDays(model, 1),
  passWeek: (model) => passDays(model, DAYS_TO_LAPSE),
  start: inState([undefined, ...HOLD_STATES], async (model) => {
    if (model.holdsToday === 10) return;
    const { vehicleId, customer } = model;
    const monthlyCents = priceIn(model);
    const seen = { vehicleId, monthlyCents, replace: true };
    const { body } = await customer.send("POST", "/subscriptions", seen);
    if (monthlyCents !== STANDARD) modelCheck(model);
    if (priceIn(model) !== monthlyCents) return assert.equal(body.error?.code, "price_changed");

    assert.equal(body.monthlyCents, monthlyCents);
    assert.equal(body.priceBasis, monthlyCents === STANDARD ? "standard" : "driver");
    model.drafted.set(body.id, [body.upfrontCents, monthlyCents]);
    Object.assign(model, { state: "draft", subscription: body, holdsToday: model.holdsToday + 1 });
  }),
  sign: inState(["draft"], async (model) => {
    await server.sign(model.customer, model.subscription);
    model.state = "signed";
  }),
  pay: inState(["signed"], async (model) => {
    await server.pay(model.customer, model.subscription);
    model.state = "paid";
  }),
  goOn: (model) => STEPS[{ draft: "sign", signed: "pay" }[model.state] ?? "start"](model),
  cancel: inState([...HOLD_STATES, "paid"], async (model) => {
    const path = `/subscriptions/${model.subscription.id}/cancel`;
    await (model.state === "paid" ? server.staff.post(`/staff${path}`) : model.customer.post(path));
    model.state = undefined;
  }),
};

async function assertAgrees(model) {
  const { customer, vehicleId, drafted } = model;
  const paths = [
    "/me",
    `/vehicles/${vehicleId}`,
    "/subscriptions?limit=100",
    "/vehicles?marketId=chicago&limit=100",
    "/lots?marketId=chicago&minCents=38000",
    "/saved-vehicles",
    "/driver-offers?marketId=chicago",
    "/driver-link/unlink-preview",
  ];
  const answers = await Promise.all(paths.map((path) => customer.get(path)));
  const [me, vehicle, { items: subscriptions }] = answers;
  assert.deepEqual(
    [me.driverLinkStatus, me.driverLinked],
    [model.status, model.status === "active"],
  );
  assert.equal(vehicle.shownMonthlyCents, priceIn(model));
  assert.equal(subscriptions[0]?.state ?? "cancelled", model.state ?? "cancelled");
  assert.deepEqual(
    new Map(subscriptions.map((held) => [held.id, [held.upfrontCents, held.monthlyCents]])),
    drafted,
  );

  if (me.driverLinked) return;
  const withoutOwnPrice = (key, value) =>
    drafted.has(value?.id) ? { ...value, monthlyCents: undefined } : value;
  const leak = new RegExp(`:(${OFFERS.join("|")})\\b|"driverOffer":true|"driverMonthlyCents":\\d`);
  assert.doesNotMatch(JSON.stringify(answers, withoutOwnPrice), leak);
}

async function freshModel() {
  const [customer, partner] = await Promise.all([server.approved(), server.partnerAccount()]);
  const { id: vehicleId } = await server.cheapestCar(customer);
  const price = { monthlyCents: STANDARD, driverMonthlyCents: OFFERS[0] };
  await server.staff.patch(`/staff/vehicles/${vehicleId}`, price);
  await customer.put(`/saved-vehicles/${vehicleId}`);
  const start = { status: "none", offer: OFFERS[0], holdsToday: 0, drafted: new Map() };
  return { ...start, customer, partner, vehicleId };
}

test("no sequence moves a drafted price, or shows a driver price without a link", async () => {
  // Without the extra weight, few sequences would get as far as paying at a driver price.
  const often = ["link", "link", "link", "outage", "changeOffer", ...Array(7).fill("goOn")];
  const step = fc.noBias(fc.constantFrom(...Object.keys(STEPS), ...often));
  const reached = new Set();

  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 25, maxLength: 35 }),
    async (steps) => {
      const model = await freshModel();
      try {
        for (const name of steps) {
          await STEPS[name](model);
          await assertAgrees(model);
          reached.add(model.status).add(`${model.state} ${model.subscription?.priceBasis}`);
        }
      } finally {
        for (const name of ["recovery", "cancel", "unlink"]) await STEPS[name](model);
      }
    },
  );
  const { SEED = 4, RUNS = 12 } = process.env;
  await fc.assert(holds, { seed: Number(SEED), numRuns: Number(RUNS) });

  for (const wanted of ["lapsed", "revoked", "unlinked", "paid driver", "paid standard"]) {
    assert.ok(reached.has(wanted), `no sequence reached ${wanted}`);
  }
});
