// Random sequences of events, checked after every step against a small model of the rules.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { addDays } from "../../../rules/days.js";
import { HOLD_STATES } from "../../../rules/subscription-states.js";
import { dayIn } from "../../clock.js";
import { linkStatus } from "../../testing/partner.js";
import { plainCar } from "../../testing/promotions.js";
import { startServer } from "../../testing/server.js";

// Midday, so that no run drifts over a midnight.
const server = await startServer({ DEMO_NOW: "2027-04-01T17:00:00Z" });
after(() => server.close());

// No other figure of the demo ends in these cents, so a leak shows in any field of any answer.
const STANDARDS = [450_00, 470_00];
const OFFERS = [401_37, 382_37];
const DISCOUNTS = [35_63, 60_63, 95_63];
const DRIVER_PRICES = [
  ...OFFERS,
  ...STANDARDS.flatMap((cents) => DISCOUNTS.map((off) => cents - off)),
];
const DAYS_TO_LAPSE = 7;

const isLive = ({ status }) => status === "active" || status === "lapsed";
const today = () => dayIn("America/Chicago", server.ctx.clock.now());
const unended = ({ promotions }) => promotions.filter(({ endsOn }) => endsOn >= today());
const running = (model) => unended(model).filter(({ startsOn }) => startsOn <= today());

function priceIn(model) {
  const { status, standard, offer } = model;
  const promoted = running(model).map(({ amountOffCents }) => standard - amountOffCents);
  return status === "active" ? Math.min(offer ?? standard, ...promoted) : standard;
}

async function promote(model, firstIn, lastIn) {
  const { promotions, make } = model;
  const [startsOn, endsOn] = [firstIn, lastIn].map((days) => addDays(today(), days));
  const amountOffCents = DISCOUNTS[promotions.length % DISCOUNTS.length];
  const terms = { name: "Secret sale", make, amountOffCents, startsOn, endsOn };
  promotions.push(await server.staff.post("/staff/promotions", terms));
}

const onPromotion = (step) => async (model) => {
  const [promotion] = unended(model);
  if (promotion) await step(promotion, `/staff/promotions/${promotion.id}`);
};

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
  async changeStandard(model) {
    model.standard = STANDARDS.find((cents) => cents !== model.standard);
    await server.staff.patch(`/staff/vehicles/${model.vehicleId}`, {
      monthlyCents: model.standard,
    });
  },
  promoteToday: (model) => promote(model, 0, 0),
  promoteForDays: (model) => promote(model, 0, 7),
  promoteFromTomorrow: (model) => promote(model, 1, 8),
  editPromotion: onPromotion(async (promotion, path) => {
    promotion.amountOffCents = DISCOUNTS.findLast((cents) => cents !== promotion.amountOffCents);
    await server.staff.patch(path, { amountOffCents: promotion.amountOffCents });
  }),
  endPromotion: onPromotion(async (promotion, path) => {
    await server.staff.post(`${path}/end`);
    promotion.endsOn = "";
  }),
  passDay: (model) => passDays(model, 1),
  passWeek: (model) => passDays(model, DAYS_TO_LAPSE),
  start: inState([undefined, ...HOLD_STATES], async (model) => {
    if (model.holdsToday === 10) return;
    const { vehicleId, customer } = model;
    const monthlyCents = priceIn(model);
    const seen = { vehicleId, monthlyCents, replace: true };
    const { body } = await customer.send("POST", "/subscriptions", seen);
    if (monthlyCents !== model.standard) modelCheck(model);
    if (priceIn(model) !== monthlyCents) return assert.equal(body.error?.code, "price_changed");

    assert.equal(body.monthlyCents, monthlyCents);
    assert.equal(body.priceBasis, monthlyCents === model.standard ? "standard" : "driver");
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
    "/notifications",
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
    drafted.has(value?.id) ? { ...value, monthlyCents: undefined, offerName: undefined } : value;
  const leak = new RegExp(
    `:(${DRIVER_PRICES.join("|")})\\b|Secret sale|"driverOffer":true|"(driverMonthlyCents|offerEndsOn)":[^n]`,
  );
  assert.doesNotMatch(JSON.stringify(answers, withoutOwnPrice), leak);
}

async function freshModel() {
  const [customer, partner] = await Promise.all([server.approved(), server.partnerAccount()]);
  const { id: vehicleId, make } = await plainCar(server, "chicago", {
    driverMonthlyCents: OFFERS[0],
  });
  await customer.put(`/saved-vehicles/${vehicleId}`);
  const start = { status: "none", offer: OFFERS[0], holdsToday: 0, drafted: new Map() };
  return { ...start, standard: STANDARDS[0], promotions: [], customer, partner, vehicleId, make };
}

test("no sequence moves a drafted price, or shows a driver price without a link", async () => {
  // Without the extra weight, few sequences would get as far as paying at a driver price.
  const often = ["link", "link", "link", "outage", "passDay", "passWeek", ...Array(8).fill("goOn")];
  const step = fc.noBias(fc.constantFrom(...Object.keys(STEPS), ...often));
  const reached = new Set();

  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      const model = await freshModel();
      try {
        for (const name of steps) {
          const before = priceIn(model);
          await STEPS[name](model);
          await assertAgrees(model);
          if (model.status === "active" && priceIn(model) !== before) {
            reached.add(`${name} ${priceIn(model) > before ? "raises" : "lowers"}`);
            if (running(model).length > 0) reached.add(`${name} under ${running(model).length}`);
          }
          if (model.state === "paid" && model.subscription.offerName) reached.add("paid promotion");
          reached.add(model.status).add(`${model.state} ${model.subscription?.priceBasis}`);
        }
      } finally {
        for (const name of ["recovery", "cancel", "unlink"]) await STEPS[name](model);
      }
    },
  );
  const { SEED = 4, RUNS = 12 } = process.env;
  const overlapping = [
    ...[
      "withdrawOffer",
      "link",
      "promoteToday",
      "changeStandard",
      "promoteForDays",
      "editPromotion",
    ],
    ...[
      "passDay",
      "promoteFromTomorrow",
      "passDay",
      "start",
      "sign",
      "pay",
      "endPromotion",
      "endPromotion",
    ],
  ];
  await fc.assert(holds, {
    seed: Number(SEED),
    numRuns: Number(RUNS) + 1,
    examples: [[overlapping]],
  });

  for (const wanted of [
    ...["lapsed", "revoked", "unlinked", "paid driver", "paid standard", "paid promotion"],
    ...["passDay lowers", "passDay raises", "endPromotion raises", "editPromotion lowers"],
    ...["changeStandard under 1", "promoteForDays under 2"],
  ]) {
    assert.ok(reached.has(wanted), `no sequence reached ${wanted}`);
  }
});
