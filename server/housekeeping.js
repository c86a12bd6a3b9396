import { DAY, HOUR, later } from "./clock.js";

const UNUSED_UPLOAD_MS = 7 * DAY;

async function clearExpired({ db, clock }) {
  const now = clock.now();
  await db.deleteFrom("sessions").where("expiresAt", "<", clock.wall()).execute();
  await db.deleteFrom("attempts").where("expiresAt", "<", now).execute();
  await db.deleteFrom("passwordResets").where("expiresAt", "<", now).execute();
  await db.deleteFrom("driverConsents").where("expiresAt", "<", now).execute();
  // These are mostly license photos that were retaken, which we have no reason to hold.
  await db
    .deleteFrom("uploads")
    .where("purpose", "is", null)
    .where("createdAt", "<", later(now, -UNUSED_UPLOAD_MS))
    .execute();
}

/** Clears expired rows now and every hour, and answers a function that stops doing so. */
export async function startHousekeeping(ctx) {
  const run = () => clearExpired(ctx).catch((err) => ctx.log.error({ err }, "housekeeping failed"));
  await run();
  const timer = setInterval(run, HOUR).unref();
  return () => clearInterval(timer);
}
