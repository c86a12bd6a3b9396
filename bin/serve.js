import { buildApp } from "../server/app.js";
import { systemClock } from "../server/clock.js";
import { connect, withoutTimeouts } from "../server/db/connect.js";
import { claimForMode, migrate } from "../server/db/migrate.js";
import { JOBS } from "../server/features.js";
import { ensureFirstStaff } from "../server/features/accounts/staff.js";
import { createBarcodeReader } from "../server/features/approval/barcode-reader.js";
import { ensureTerms } from "../server/features/contracts/terms.js";
import { readFeedSoon } from "../server/features/payments/reports.js";
import { settlement } from "../server/features/settlement/settlement.js";
import { startHousekeeping } from "../server/housekeeping.js";
import { createLog } from "../server/log.js";
import { createProviders } from "../server/providers/providers.js";
import { createSweeper } from "../server/sweep.js";
import { listen } from "./listener.js";

async function assemble(given, onClose) {
  const log = createLog(given);
  const listener = await listen(given);
  onClose(listener.close);
  const { origin } = listener;

  const { db, pool } = await connect(given, log);
  onClose(() => pool.end());
  await (given.databaseUrl ? withoutTimeouts(given, log, migrate) : migrate(db));
  await claimForMode(db, given.production ? "production" : "demo");

  const demo = given.production
    ? undefined
    : await (await import("../demo/demo.js")).openDemo({ db, log, origin, config: given });
  if (demo) onClose(demo.close);

  const config = demo?.config ?? given;
  const providers = await createProviders(config, demo?.mail);
  const barcodeReader = createBarcodeReader();
  onClose(() => Promise.all([providers.payments.close?.(), barcodeReader.close()]));
  const clock = demo?.clock ?? systemClock;
  const ctx = { config, log, db, pool, clock, providers, barcodeReader, settlement };
  ctx.sweeper = createSweeper(ctx, [...(demo?.jobs ?? []), ...JOBS]);

  await ensureTerms(ctx);
  await ensureFirstStaff(ctx);
  await readFeedSoon(ctx);
  onClose(await startHousekeeping(ctx));

  const app = await buildApp(ctx, demo?.apiRoutes);
  if (demo) await app.register(demo.pages);
  if (providers.payments.sheet)
    await app.register(providers.payments.sheet, { prefix: "/payment-sheet" });
  await app.ready();
  listener.answerWith(app.routing);
  // Again, so that requests finish while the database and providers are still there.
  onClose(listener.close);
  ctx.sweeper.start(config.sweepEveryMs);
  onClose(ctx.sweeper.stop);
  return { origin, ctx, app };
}

/** Puts the server together, with the demo unless in production, and listens. */
export async function serve(config) {
  const closers = [];
  async function close() {
    while (closers.length > 0) await closers.pop()();
  }
  try {
    return { ...(await assemble(config, (closer) => closers.push(closer))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
