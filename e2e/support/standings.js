// What each screen must say, and must never say, about a standing. Amounts are the server's.
import { remainingBills } from "../../rules/billing.js";
import { formatExactMoney as exact, formatMoney as money, totalOf } from "../../rules/money.js";
import { weeklyCents } from "../../rules/price.js";
import { COMMITTED_STATES, HOLD_STATES, OPEN_STATES } from "../../rules/subscription-states.js";
import { vehicleName } from "../../rules/vehicle.js";

const FEE_LABELS = {
  due: "Due today",
  checking: "Being checked",
  processing: "On its way",
  paid: "Paid upfront",
  owed: "Owed again",
  refunded: "Refunded",
};

const STATE_PILLS = {
  draft: "ON HOLD",
  signed: "SIGNED",
  paid: "PAID",
  scheduled: "SCHEDULED",
  active: "ACTIVE",
  returning: "RETURNING",
  returned: "RETURNED",
};

/** `says` must be on the screen when `condition` holds, and otherwise must not. */
const onlyIf = (condition, says, never = says) => (condition ? { says } : { never });
const when = (condition, says) => (condition ? { says } : {});
const unless = (condition, never) => (condition ? {} : { never });

const isOpen = ({ state }) => OPEN_STATES.includes(state);
const isHold = ({ state }) => HOLD_STATES.includes(state);

const feeLine = ({ fee, subscription: { upfrontCents } }) =>
  Object.entries(FEE_LABELS).map(([status, label]) =>
    onlyIf(fee === status, `${label} ${money(upfrontCents)}`),
  );

const holdNews = (it) => [
  onlyIf(isHold(it), `Your ${vehicleName(it.car)} is on hold`, "is on hold"),
  onlyIf(isHold(it) && it.fee === "checking", /We're checking your payment(?! of)/),
  onlyIf(it.state === "signed" && it.fee === "due", "Pay to finish"),
  onlyIf(it.ended, `${vehicleName(it.car)} ${it.ended}`, /hold on the .* has ended|was cancelled/),
  onlyIf(it.ended && it.fee === "none", "Hold it again"),
];

const overdueNews = (it) => onlyIf(it.overdue, `${money(it.extraCents)} so far`, "overdue");

const debtNews = (it) => [
  onlyIf(it.debt === "unpaid", `${money(it.debtCents)} is unpaid`, "is unpaid"),
];

/** Every payment that was sent, in order, with no other row before, between or after them. */
function historyOf({ history }) {
  if (history.length === 0) return "No payments yet";
  const rows = history.map(
    ({ amountCents, stage }) => `\\${exact(amountCents)}[^$]*${PAYMENT_PILLS[stage]}[^$]*`,
  );
  return new RegExp(`HISTORY[^$]*${rows.join("")}$`);
}

/** For each screen: its address, and its claims. `strict` ones may show no other amount. */
export const SCREENS = {
  Browse: {
    url: () => "/cars",
    claims: (it) => [{ says: "Cars in" }, ...holdNews(it), ...debtNews(it), overdueNews(it)],
  },
  Car: {
    url: ({ car }) => `/cars/${car.id}`,
    claims: (it) => [
      { says: `Every month ${money(it.monthlyCents)}` },
      onlyIf(isHold(it), `Held for you at ${money(it.monthlyCents)}`, "Held for you"),
      onlyIf(COMMITTED_STATES.includes(it.state), `locked at ${money(it.monthlyCents)}`),
      { never: "Someone else" },
      ...(isOpen(it) ? feeLine(it) : []),
    ],
  },
  Saved: {
    url: () => "/saved",
    strict: true,
    claims: (it) => [{ says: `${money(it.monthlyCents)}/mo` }, onlyIf(isOpen(it), "YOURS")],
  },
  MyCar: {
    url: () => "/my-car",
    strict: true,
    claims: (it) => [
      ...holdNews(it),
      ...debtNews(it),
      onlyIf(it.debt === "checking", `checking your payment of ${money(it.debtCents)}`),
      when(it.state !== "cancelled", it.pill ?? STATE_PILLS[it.state]),
      onlyIf(isOpen(it), `Monthly ${money(it.monthlyCents)}`),
      when(it.subscription.nextChargeDate, money(it.subscription.nextChargeCents)),
      overdueNews(it),
      { never: "Every day is billed" },
      ...(isOpen(it) ? feeLine(it) : []),
    ],
  },
  Checkout: {
    url: ({ subscription }) => `/checkout/${subscription.id}`,
    strict: true,
    claims: (it) => [
      onlyIf(it.state === "draft", "Accept and sign"),
      onlyIf(it.state === "signed" && it.fee === "due", /Pay now|Try again/, "Try again"),
      unless(it.fee === "due", "Cancel this hold"),
      onlyIf(isHold(it) && it.fee === "checking", "Checking your payment"),
      onlyIf(COMMITTED_STATES.includes(it.state) && it.fee !== "owed", "is yours"),
      unless(it.fee === "paid", "We received"),
      unless(["due", "none"].includes(it.fee), /You pay nothing|haven't been charged/i),
      when(it.checkout, it.checkout),
      ...(it.state === "cancelled" ? [] : feeLine(it)),
    ],
  },
  Payments: {
    url: () => "/payments",
    strict: true,
    claims: (it) => [
      onlyIf(it.debt, `Left to pay ${exact(it.debtCents)}`, "Left to pay"),
      onlyIf(["unpaid", "early"].includes(it.debt), "Pay now"),
      onlyIf([it.debt, it.fee].includes("checking"), "We're checking a payment"),
      onlyIf(it.fee === "processing", "A bank payment can take a few days"),
      overdueNews(it),
      when(it.state === "cancelled" && it.subscription.signedAt, "VOID"),
      { says: historyOf(it) },
    ],
  },
  Delivery: {
    url: ({ subscription }) => `/delivery/${subscription.id}`,
    claims: (it) => [
      onlyIf(it.state === "paid", "Book pickup"),
      onlyIf(it.state === "scheduled", "We're getting your car ready"),
      onlyIf(["active", "returning"].includes(it.state), "The car is yours"),
      onlyIf(!COMMITTED_STATES.includes(it.state), "Nothing to arrange"),
      ...(it.state === "paid" ? [] : debtNews(it)),
    ],
  },
  Return: {
    url: () => "/return",
    claims: (it) => [
      onlyIf(it.state === "active", "Earliest return"),
      onlyIf(!["active", "returning"].includes(it.state), "No car to return"),
      when(it.state === "returning", `Total ${exact(it.unbilledCents)}`),
      onlyIf(it.overdue, "It was due back"),
    ],
  },
  Offers: {
    url: () => "/offers",
    claims: (it) => [
      onlyIf(it.link === "revoked", "Your driver link has ended"),
      when(isOpen(it) && it.subscription.priceBasis === "driver", money(it.monthlyCents)),
      when(it.link === "active", "LINKED"),
    ],
  },
};

const PAYMENT_PILLS = {
  checking: "CHECKING",
  processing: "PROCESSING",
  succeeded: "SUCCEEDED",
  failed: "FAILED",
  reversed: "REVERSED",
  refunded: "REFUNDED",
};

/** The server's records, read through other calls than the one that the app relies on. */
export async function readFacts(customer, { id, vehicleId }) {
  const [me, car, billing, subscriptions, payments] = await Promise.all([
    customer.get("/me"),
    customer.get(`/vehicles/${vehicleId}`),
    customer.get("/billing"),
    customer.all("/subscriptions"),
    customer.all("/payments"),
  ]);
  const subscription = subscriptions.find((other) => other.id === id);
  const { state, today, returnDate, monthlyCents, standardMonthlyCents } = subscription;
  const lastBilled = payments.find(({ untilDate }) => untilDate)?.untilDate;
  const costUntil = (day) =>
    totalOf(remainingBills({ ...subscription, billedUntil: lastBilled, returnDate: day }));
  const quoted = state === "returning" ? costUntil(returnDate < today ? today : returnDate) : 0;
  const extraCents = state === "returning" ? quoted - costUntil(returnDate) : 0;
  const debtCents = billing.balanceDueCents + billing.pendingCents;
  const prices = isOpen(subscription)
    ? [monthlyCents, standardMonthlyCents]
    : [car.shownMonthlyCents, car.monthlyCents, car.upfrontCents];
  return {
    car,
    subscription,
    link: me.driverLinkStatus,
    monthlyCents: prices[0],
    debtCents,
    unbilledCents: quoted,
    extraCents,
    history: payments.filter(({ stage }) => stage in PAYMENT_PILLS),
    amounts: [
      ...prices,
      monthlyCents,
      standardMonthlyCents,
      standardMonthlyCents - monthlyCents,
      weeklyCents(monthlyCents),
      subscription.upfrontCents,
      debtCents,
      extraCents,
      ...subscriptions.map(({ nextChargeCents }) => nextChargeCents),
      ...payments.map(({ amountCents }) => amountCents),
    ].filter(Boolean),
  };
}

const has = (text, words) => (words instanceof RegExp ? words.test(text) : text.includes(words));

/** What is wrong with a screen's text. */
export function faultsIn(text, { claims, strict }, facts) {
  const faults = claims(facts).flatMap(({ says, never }) => [
    says && !has(text, says) && `lacks "${says}"`,
    never && has(text, never) && `says "${never}"`,
  ]);
  const shown = strict ? (text.match(/\$\d+(,\d{3})*(\.\d\d)?/g) ?? []) : [];
  const strays = shown.filter(
    (sum) => !facts.amounts.some((cents) => [money(cents), exact(cents)].includes(sum)),
  );
  return [
    ...faults.filter(Boolean),
    ...strays.map((sum) => `shows ${sum}, which is not the server's`),
  ];
}
