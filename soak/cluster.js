import { fileURLToPath } from "node:url";
import { openDemoClock } from "../demo/clock.js";
import { connect } from "../server/db/connect.js";
import { freePort, launch, startCommand, waitUntilServing } from "../server/testing/command.js";
import { startPostgres } from "../server/testing/postgres.js";
import { TEST_ENV } from "../server/testing/server.js";

const STAND_IN = fileURLToPath(new URL("stand-in.js", import.meta.url));
const FAULT_RATE = 0.03;
const QUIET = { warn() {} };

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
  const count = (what) => (tally[what] = (tally[what] ?? 0) + 1);

  const startServer = (origin) => startCommand({ ...env, PORT: new URL(origin).port });
  const servers = await Promise.all(origins.map(startServer));

  const startStandIns = (faultRate) =>
    Promise.all(
      Object.entries({ payments, partner }).map(async ([kind, origin]) => {
        const standIn = launch([STAND_IN, kind], {
          ...env,
          PORT: new URL(origin).port,
          SEED: seed,
          FAULT_RATE: faultRate,
          SERVERS: origins.join(),
          FORGET_KEYS: breakIdempotency ? "yes" : "",
        });
        await waitUntilServing(standIn, `${origin}/health`);
        return standIn;
      }),
    );
  const standIns = await startStandIns(FAULT_RATE);

  const { db } = await connect({ databaseUrl: postgres.url }, QUIET);
  return {
    db,
    clock: await openDemoClock(db, postgres.url),
    origins,
    standInOrigins: { payments, partner },
    config: { paymentsUrl: env.PAYMENTS_URL, paymentsApiKey: env.PAYMENTS_API_KEY },
    tally,

    async killServer(index) {
      if (!servers[index].isRunning())
        throw new Error(`A server ended by itself:\n${(await servers[index].ended).output}`);
      await servers[index].stop("SIGKILL");
      count("servers killed with SIGKILL");
      servers[index] = await startServer(origins[index]);
    },

    async crashPostgres() {
      await postgres.crashAndRestart();
      count("PostgreSQL crashes");
    },

    async stopFaults() {
      for (const standIn of standIns) {
        const { output } = await standIn.stop("SIGKILL");
        for (const [, fault] of output.matchAll(/^fault: (.*)$/gm)) count(fault);
      }
      await startStandIns(0);
    },
  };
}
