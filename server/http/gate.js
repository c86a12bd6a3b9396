import DataLoader from "dataloader";
import { runPrepared } from "../db/prepared.js";
import { Refusal, signedOut } from "../errors.js";
import { sha256 } from "../secrets.js";

const STAFF_PATHS = /^\/api\/(staff|demo)\//;

// Every call needs this, so it is one prepared statement, shared by calls that arrive together.
const LOOK_UP = {
  name: "gate",
  text: `
    select (select version from catalog_version) as version,
      (select min(hold_expires_at) from subscriptions
        where state in ('draft', 'signed') and debit_since is null) as "nextHoldEnd",
      (select min(changes_at) from promotions) as "nextPriceChange",
      s.token_hash as "tokenHash", u.id, u.role, u.driver_linked as "driverLinked"
    from (values (1)) as always
    left join sessions s on s.token_hash = any($1) and s.expires_at > $2
    left join lateral (select * from users where id = s.user_id limit 1) u on true`,
};

async function lookUp({ pool, clock }, tokenHashes) {
  const rows = await runPrepared(pool, LOOK_UP, [[...new Set(tokenHashes)], clock.wall()]);
  const users = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((hash) => ({ ...rows[0], user: users.get(hash) }));
}

/**
 * What happens before every API call: finds who is calling, checks that they may, ends holds and
 * turns promotions whose time has come, so that no answer depends on when the sweep last ran.
 */
export function addGate(app, ctx, { endOverdueHolds, turnPrices }) {
  const loader = new DataLoader((hashes) => lookUp(ctx, hashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  app.decorateRequest("user", null);
  app.decorateRequest("catalogVersion", 0);
  app.decorateRequest("holdsOverdue", false);

  app.addHook("onRequest", async (request, reply) => {
    reply.headers({
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
      "x-server-time": ctx.clock.now().toISOString(),
    });
    const { url, config } = request.routeOptions;
    if (config.webhook) return;

    const { authorization } = request.headers;
    const tokenHash = authorization ? sha256(authorization.replace(/^Bearer /i, "")) : "";
    const state = await loader.load(tokenHash);
    if (!state.user && (authorization || !config.open)) throw signedOut();
    if (STAFF_PATHS.test(url) && state.user.role !== "staff") {
      throw new Refusal(403, "forbidden", "Only staff can do this.");
    }
    request.user = state.user ?? null;
    request.catalogVersion = state.version;
    const seesOffers = state.user?.driverLinked || state.user?.role === "staff";
    if (seesOffers && state.nextPriceChange && state.nextPriceChange <= ctx.clock.now()) {
      await turnPrices();
      request.catalogVersion = (await loader.load("")).version;
    }
    request.holdsOverdue = Boolean(state.nextHoldEnd) && state.nextHoldEnd <= ctx.clock.now();
  });

  async function catchUp(request) {
    await endOverdueHolds(request);
    request.catalogVersion = (await loader.load("")).version;
  }

  // Only now is the body read, which may say what car the call is about.
  app.addHook("preHandler", (request, reply, done) => {
    if (request.holdsOverdue) catchUp(request).then(() => done(), done);
    else done();
  });
}
