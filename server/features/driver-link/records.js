import { sql } from "kysely";
import { LAPSE_DAYS, isLive } from "../../../rules/driver-link.js";
import { DAY, HOUR, later } from "../../clock.js";

/** Written out, so that PostgreSQL uses the index that allows one live link per account. */
const IS_LIVE = sql`status in ('active', 'lapsed')`;

export const links = (db) =>
  db
    .selectFrom("driverLinks")
    .innerJoin("users", "users.id", "driverLinks.userId")
    .selectAll("driverLinks")
    .select("users.linkRevision");

export const findLink = (db, userId) => links(db).where("userId", "=", userId).executeTakeFirst();

export const findLiveLinkOfAccount = (db, accountId) =>
  links(db).where("accountId", "=", accountId).where(IS_LIVE).executeTakeFirst();

export const historyOf = (db, userId) =>
  db.selectFrom("driverLinkEvents").selectAll().where("userId", "=", userId);

export const lapseTime = ({ verifiedAt }) => later(verifiedAt, LAPSE_DAYS * DAY);

/** On the hour, so that the sweep takes links in batches. */
export const hoursFromNow = ({ clock }, hours) =>
  new Date((Math.floor(clock.now() / HOUR) + hours) * HOUR);

/** The columns of a link that the partner vouched for at `verifiedAt`. */
export const verifiedColumns = (ctx, verifiedAt) => ({
  verifiedAt,
  checkFailing: false,
  checkAt: hoursFromNow(ctx, 24),
});

const NO_LINK = {
  status: "none",
  linkRevision: 0,
  cause: null,
  accountName: null,
  linkedAt: null,
  changedAt: null,
  verifiedAt: null,
};

export const presentLink = (link = NO_LINK) => ({
  ...link,
  driverLinked: link.status === "active",
  driverAccountId: isLive(link.status) ? link.accountId : null,
  lapsesAt: link.status === "active" && link.checkFailing ? lapseTime(link) : null,
});
