// Lives many subscriptions through a year of faults, then audits the books. See docs/reliability.md.
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import pMap from "p-map";
import { DAY, HOUR, MINUTE } from "../server/clock.js";
import { readFeedSoon } from "../server/features/payments/reports.js";
import { createJourneys } from "../server/testing/journeys.js";
import { addCars } from "../server/testing/large-fleet.js";
import { seededDice } from "../server/testing/random.js";
import { journeysAt } from "../server/testing/server.js";
import { audit, UNSETTLED } from "./audit.js";
import { startCluster } from "./cluster.js";
import { createCustomer } from "./customer.js";

const SIZES = {
  full: { customers: 1100, days: 365, kills: 120, crashes: 5, restores: 3, outages: 4 },
  short: { customers: 60, days: 90, kills: 9, crashes: 1, restores: 1, outages: 1 },
};
const SHARE_HANDED_OVER = 0.75;
const DAYS_LOST = 10;
const OUTAGE_DAYS = 3;
const TIME_LIMIT_MS = HOUR;
const MARKETS = ["boston", "chicago", "denver", "seattle"];

const { values: options } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    short: { type: "boolean" },
    customers: { type: "string" },
    days: { type: "string" },
    "break-idempotency": { type: "boolean" },
  },
});
const preset = SIZES[options.short ? "short" : "full"];
const days = Number(options.days ?? preset.days);
// A run of other length has its faults as far apart.
const scaled = Object.entries(preset).map(([name, count]) => [
  name,
  Math.ceil((count * days) / preset.days),
]);
const size = {
  ...Object.fromEntries(scaled),
  customers: Number(options.customers ?? preset.customers),
};
const seed = Number(options.seed);
const dice = seededDice(seed);
const startedAt = Date.now();
setTimeout(() => {
  console.error("The fault run took over an hour and was stopped.");
  process.exit(1);
}, TIME_LIMIT_MS);

const cluster = await startCluster({ seed, breakIdempotency: options["break-idempotency"] });
const { db, clock, moveClock } = cluster;
const servers = await Promise.all(cluster.origins.map(journeysAt));
const anyServer = () => dice.pick(servers);
const { confirm } = createJourneys(cluster.standInOrigins.payments);
for (const marketId of MARKETS) await addCars(db, size.customers, { marketId, maxCents: 500_00 });

async function enrol(index) {
  const server = anyServer();
  const approved = await server.approved({ marketId: MARKETS[index % MARKETS.length] });
  const account = index % 9 === 0 ? await server.linked(approved).catch(() => approved) : approved;
  const own = seededDice(seed * 10_000 + index);
  return createCustomer({ account, dice: own, days: size.days, cluster, anyServer, confirm });
}

/** True on `times` evenly spread days of the run. */
const onSpreadDay = (day, times) =>
  Math.floor(((day + 1) * times) / size.days + 0.5) > Math.floor((day * times) / size.days + 0.5);

const soon = (act) => sleep(dice.below(300)).then(act);

async function liveThrough(day, customers) {
  await moveClock(DAY);
  const publish = () => anyServer().staff.post("/staff/terms", { text: `Terms of day ${day}` });
  await Promise.all([
    pMap(
      customers.filter(({ isAwake }) => isAwake(day)),
      ({ live }) => live(day),
      { concurrency: 16 },
    ),
    dice.chance(0.3) && soon(() => moveClock(31 * MINUTE)),
    dice.chance(0.05) && soon(publish).catch(() => {}),
    onSpreadDay(day, size.kills) && soon(() => cluster.killServer(dice.below(3))),
  ]);
}

async function loseData(day, customers) {
  if (onSpreadDay(day, size.restores)) await cluster.backUp();
  if (day < DAYS_LOST || !onSpreadDay(day - DAYS_LOST, size.restores)) return;
  await cluster.restore();
  for (const { wakeIfGone } of customers) wakeIfGone();
}

// Shifted, so that the short run's outage does not fall among the days that its restore loses.
async function silenceProvider(day) {
  const since = day + DAYS_LOST;
  if (onSpreadDay(since, size.outages)) {
    await cluster.setOutage(true);
    cluster.count(`provider outages of ${OUTAGE_DAYS} days`);
  }
  if (onSpreadDay(since - OUTAGE_DAYS, size.outages)) await cluster.setOutage(false);
}

const customers = await pMap(Array(size.customers).keys(), enrol, { concurrency: 8 });
let crashing;
for (let day = 0; day < size.days; day += 1) {
  // A server cannot start while the database is down, so a crash waits for a day with no kill.
  crashing ||= onSpreadDay(day, size.crashes);
  const crashes = crashing && !onSpreadDay(day, size.kills);
  await Promise.all([
    liveThrough(day, customers),
    crashes && soon(cluster.crashPostgres),
    sleep(150),
  ]);
  if (crashes) crashing = false;
  await loseData(day, customers);
  await silenceProvider(day);
  if (day % 30 === 29) console.log(`Day ${day + 1} of ${size.days}`);
}

async function passDays(times, daysAtOnce) {
  for (let time = 0; time < times; time += 1) {
    await moveClock(daysAtOnce * DAY);
    await servers[0].advance({});
  }
}

console.log("A last outage, then the last bills and refunds settle…");
await cluster.stopFaults();
await cluster.setOutage(true);
await passDays(OUTAGE_DAYS, 1);
const inOutage = await audit(cluster, [UNSETTLED]);
await cluster.setOutage(false);
await passDays(15, 3);
// The provider settles the last debits on its own time, and its webhooks may still be on their way.
const settling = cluster.providerDb.selectFrom("providerIntents").select("id");
while (await settling.where("settlesAt", "<=", clock.now()).executeTakeFirst()) await sleep(100);
await readFeedSoon(cluster);
await servers[0].advance({});
const { results, figures } = await audit(cluster);
results.push({ ...inOutage.results[0], rule: `${UNSETTLED}, also in the last outage` });
figures["late payments in the last outage"] = inOutage.figures["late payments"];

const seconds = Math.round((Date.now() - startedAt) / 1000);
console.table({ ...figures, ...cluster.tally, seed, seconds });
for (const { rule, breaches } of results) {
  console.log(
    breaches.length === 0 ? `holds   ${rule}` : `BROKEN  ${rule}: ${breaches.length} times`,
  );
  if (breaches.length > 0) console.log(breaches.slice(0, 3));
}
const atLeast = Math.ceil(size.customers * SHARE_HANDED_OVER);
const enough = figures["handed over"] >= atLeast;
if (!enough) console.log(`BROKEN  fewer than ${atLeast} subscriptions were handed over`);
process.exit(enough && results.every(({ breaches }) => breaches.length === 0) ? 0 : 1);
