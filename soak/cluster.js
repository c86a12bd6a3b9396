import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { sql } from "kysely";
import { openDemoClock } from "../demo/clock.js";
import { DEMO_SCHEMA } from "../demo/schema.js";
import { later, MINUTE } from "../server/clock.js";
import { writeBackup } from "../server/db/backup.js";
import { connect, withoutTimeouts } from "../server/db/connect.js";
import { migrate, SERVER_SCHEMA } from "../server/db/migrate.js";
import { restoreBackup } from "../server/db/restore.js";
import {
  freePort,
  launch,
  scratchFolder,
  startCommand,
  waitUntilServing,
} from "../server/testing/command.js";
import { startPostgres } from "../server/testing/postgres.js";
import { TEST_ENV } from "../server/testing/server.js";

const STAND_IN = fileURLToPath(new URL("stand-in.js", import.meta.url));
const FAULT_RATE = 0.03;
const QUIET = { warn() {} };

export const postJson = (url, body) =>
  fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  }).then((response) => response.json());

/** The provider's books and clock, which no restore of ours touches. */
async function openProviderDatabase(ours, ourUrl) {
  await sql`create database provider`.execute(ours);
  const databaseUrl = new URL("provider", ourUrl).href;
  const { db } = await connect({ databaseUrl }, QUIET);
  await migrate(db, DEMO_SCHEMA);
  const state = await ours.selectFrom("demoState").selectAll().executeTakeFirstOrThrow();
  await db.insertInto("demoState").values(state).execute();
  return { db, databaseUrl, clock: await openDemoClock(db, databaseUrl) };
}

/** PostgreSQL, three servers and the two stand-ins, each a process on loopback that can be hurt. */
export async function startCluster({ seed, breakIdempotency }) {
  const postgres = await startPostgres();
  const ports = [];
  while (ports.length < 5) ports.push(await freePort());
  const [payments, partner, ...origins] = ports.map((port) => `http://127.0.0.1:${port}`);
  const env = {
    ...TEST_ENV,
    LOG_LEVEL: "silent",
    DATABASE_URL: postgres.url,
    DEMO_NOW: "2027-01-04T15:00:00Z",
    SWEEP_EVERY_MS: "100",
    SLOT_CAPACITY: "100",
    PAYMENTS_URL: `${payments}/stand-ins/payments`,
    PAYMENTS_API_KEY: "soak",
    PAYMENTS_WEBHOOK_SECRET: "soak payments",
    PAYMENTS_TIMEOUT_MS: "600",
    PARTNER_URL: `${partner}/stand-ins/partner`,
    PARTNER_CLIENT_ID: "soak",
    PARTNER_CLIENT_SECRET: "soak",
    PARTNER_WEBHOOK_SECRET: "soak partner",
    PARTNER_TIMEOUT_MS: "600",
  };
  const tally = {};
  const count = (what, times = 1) => void (tally[what] = (tally[what] ?? 0) + times);

  const startServer = (origin) => startCommand({ ...env, PORT: new URL(origin).port });
  let servers = await Promise.all(origins.map(startServer));

  const { db } = await connect({ databaseUrl: postgres.url }, QUIET);
  const clock = await openDemoClock(db, postgres.url);
  const provider = await openProviderDatabase(db, postgres.url);

  async function startStandIn(kind, origin, DATABASE_URL) {
    const standIn = launch([STAND_IN, kind], {
      ...env,
      DATABASE_URL,
      PORT: new URL(origin).port,
      SEED: seed,
      SERVERS: origins.join(),
      FORGET_KEYS: breakIdempotency ? "yes" : "",
    });
    await waitUntilServing(standIn, `${origin}/health`);
  }
  await Promise.all([
    startStandIn("payments", payments, provider.databaseUrl),
    startStandIn("partner", partner, postgres.url),
  ]);
  const setMoods = (mood) =>
    Promise.all([payments, partner].map((origin) => postJson(`${origin}/mood`, mood)));
  await setMoods({ faultRate: FAULT_RATE });

  async function kill(server) {
    if (!server.isRunning())
      throw new Error(`A server ended by itself:\n${(await server.ended).output}`);
    await server.stop("SIGKILL");
  }

  // Straight in the databases, so that the three servers' sweeps race for the work that falls due.
  async function moveClock(milliseconds) {
    const target = later(clock.now(), milliseconds);
    for (const each of [provider.clock, clock]) {
      while (each.now() < target) await each.moveTo(target).catch(() => sleep(100));
    }
  }

  const backup = path.join(scratchFolder(), "backup");
  const atLength = (work) => withoutTimeouts({ databaseUrl: postgres.url }, QUIET, work);

  return {
    db,
    clock,
    providerDb: provider.db,
    origins,
    standInOrigins: { payments, partner },
    config: { paymentsUrl: env.PAYMENTS_URL, paymentsApiKey: env.PAYMENTS_API_KEY },
    tally,
    count,
    moveClock,
    setOutage: (outage) => postJson(`${payments}/mood`, { outage }),
    backUp: () => atLength((source) => writeBackup(source, backup)),

    async killServer(index) {
      await kill(servers[index]);
      count("servers killed with SIGKILL");
      servers[index] = await startServer(origins[index]);
    },

    async crashPostgres() {
      await postgres.crashAndRestart();
      count("PostgreSQL crashes");
    },

    /** Loses all that happened since `backUp`. Only the time, and the provider, have gone on. */
    async restore() {
      await Promise.all(servers.map(kill));
      await atLength(async (target) => {
        await sql`drop schema public cascade; create schema public`.execute(target);
        await restoreBackup(target, backup, () => [SERVER_SCHEMA, DEMO_SCHEMA]);
      });
      await moveClock(MINUTE);
      servers = await Promise.all(origins.map(startServer));
      count("restores");
    },

    /** Leaves only the first server, so that its sweep's end is the end of all work. */
    async stopFaults() {
      await Promise.all(servers.slice(1).map(kill));
      for (const faults of await setMoods({ faultRate: 0, servers: [origins[0]] })) {
        for (const [fault, times] of Object.entries(faults)) count(fault, times);
      }
    },
  };
}
