import { DAY, HOUR, later } from "../../clock.js";
import { findRow } from "../../db/rows.js";

const GIVE_UP_AFTER_MS = 3 * DAY;

async function emailNotification({ db, clock, providers, log }, id) {
  const notification = await findRow(db, "notifications", id);
  if (!notification?.emailAt) return;
  const { email } = await findRow(db, "users", notification.userId);
  let emailAt = null;
  try {
    await providers.mail.send({ to: email, subject: notification.title, text: notification.body });
  } catch (error) {
    log.warn({ code: error.code, id }, "a notification was not emailed");
    if (clock.now() - notification.createdAt < GIVE_UP_AFTER_MS) emailAt = later(clock.now(), HOUR);
  }
  await db.updateTable("notifications").set({ emailAt }).where("id", "=", id).execute();
}

export const notificationJobs = [
  { table: "notifications", column: "emailAt", run: emailNotification },
];
