// Lives many subscriptions through a year of faults, then audits the books. See docs/reliability.md.
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import pMap from "p-map";
import { DAY, HOUR, later, MINUTE } from "../server/clock.js";
import { createJourneys } from "../server/testing/journeys.js";
import { addCars } from "../server/testing/large-fleet.js";
import { seededDice } from "../server/testing/random.js";
import { journeysAt } from "../server/testing/server.js";
import { audit } from "./audit.js";
import { startCluster } from "./cluster.js";
import { createCustomer } from "./customer.js";

const SIZES = {
  full: { customers: 1100, days: 365, kills: 120, crashes: 5, atLeast: 1000 },
  short: { customers: 60, days: 90, kills: 9, crashes: 1, atLeast: 45 },
};
const TIME_LIMIT_MS = HOUR;
const MARKETS = ["boston", "chicago", "denver", "seattle"];

const { values: options } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    short: { type: "boolean" },
    "break-idempotency": { type: "boolean" },
  },
});
const size = SIZES[options.short ? "short" : "full"];
const seed = Number(options.seed);
const dice = seededDice(seed);
const startedAt = Date.now();
setTimeout(() => {
  console.error("The fault run took over an hour and was stopped.");
  process.exit(1);
}, TIME_LIMIT_MS);

const cluster = await startCluster({ seed, breakIdempotency: options["break-idempotency"] });
const { db, clock } = cluster;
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

// Straight in the database, so that the three servers' sweeps race for the work that falls due.
async function moveClock(milliseconds) {
  const target = later(clock.now(), milliseconds);
  while (clock.now() < target) await clock.moveTo(target).catch(() => sleep(100));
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
  if (day % 30 === 29) console.log(`Day ${day + 1} of ${size.days}`);
}

console.log("Letting the last bills and refunds settle…");
await cluster.stopFaults();
for (let day = 0; day < 75; day += 1) {
  await moveClock(DAY);
  await servers[0].advance({});
}
// Work that the other servers had claimed may still be running.
await sleep(2000);
await servers[0].advance({ minutes: 5 });
const { results, figures } = await audit(db);

const seconds = Math.round((Date.now() - startedAt) / 1000);
console.table({ ...figures, ...cluster.tally, seed, seconds });
for (const { rule, breaches } of results) {
  console.log(
    breaches.length === 0 ? `holds   ${rule}` : `BROKEN  ${rule}: ${breaches.length} times`,
  );
  if (breaches.length > 0) console.log(breaches.slice(0, 3));
}
const enough = figures["handed over"] >= size.atLeast;
if (!enough) console.log(`BROKEN  fewer than ${size.atLeast} subscriptions were handed over`);
process.exit(enough && results.every(({ breaches }) => breaches.length === 0) ? 0 : 1);
