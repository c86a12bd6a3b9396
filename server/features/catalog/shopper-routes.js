import { sql } from "kysely";
import { mapPage, pageOf } from "../../db/paging.js";
import { insertRow } from "../../db/rows.js";
import { conflict, found, invalid } from "../../errors.js";
import * as s from "../../http/schema.js";
import { requireMarket } from "../accounts/accounts.js";
import { withAccount } from "../accounts/lock.js";
import { Vehicle } from "./schemas.js";
import { findVehicle, presentVehicle, withDetails } from "./vehicles.js";

const MAX_SAVED = s.MAX_PAGE_SIZE;
const MAX_WAITLISTS = 50;

const WaitlistEntry = s.record({
  id: s.id,
  userId: s.id,
  marketId: s.nullable(s.string),
  area: s.nullable(s.string),
  createdAt: s.instant,
});
const vehicleParams = s.input({ vehicleId: s.id });

const rowsOf = (db, table, userId) => db.selectFrom(table).selectAll().where("userId", "=", userId);

const joinWaitlist = (ctx, userId, { marketId = null, area }) =>
  withAccount(ctx, userId, async (trx) => {
    if (marketId !== null) await requireMarket(trx, marketId);
    else if (!area) throw invalid("area", s.field("area").description);
    const place = { marketId, area: marketId === null ? area.trim() : null };
    const entries = await rowsOf(trx, "waitlistEntries", userId)
      .select(
        sql`coalesce(market_id = ${marketId} or lower(area) = lower(${place.area}), false)`.as(
          "same",
        ),
      )
      .execute();
    const earlier = entries.find(({ same }) => same);
    if (earlier) return earlier;
    if (entries.length >= MAX_WAITLISTS) {
      throw conflict("list_full", `You can wait for at most ${MAX_WAITLISTS} places.`);
    }
    return insertRow(trx, "waitlistEntries", { userId, ...place, createdAt: ctx.clock.now() });
  });

const saveVehicle = (ctx, userId, vehicleId) =>
  withAccount(ctx, userId, async (trx) => {
    const { monthlyCents, linkedMonthlyCents } = await findVehicle(trx, vehicleId);
    const saved = await rowsOf(trx, "savedVehicles", userId).execute();
    if (saved.some((row) => row.vehicleId === vehicleId)) return;
    if (saved.length >= MAX_SAVED) {
      throw conflict("list_full", `You can save ${MAX_SAVED} cars. Remove one to save another.`);
    }
    const now = ctx.clock.now();
    // The offer that the car has now is no news, but its end will be.
    const known = { knownSavingCents: monthlyCents - linkedMonthlyCents, newsAt: now };
    await insertRow(trx, "savedVehicles", { userId, vehicleId, ...known, createdAt: now });
  });

/** What a shopper keeps: waitlist entries and saved cars. */
export async function shopperRoutes(app, { ctx }) {
  const { db } = ctx;

  app.post(
    "/waitlist",
    s.route("Ask to be told when a market, or an area outside all of them, opens", {
      body: s.input({}, { marketId: s.nullable(s.marketId), area: s.nullable(s.field("area")) }),
      reply: WaitlistEntry,
    }),
    ({ user, body }) => joinWaitlist(ctx, user.id, body),
  );

  app.get(
    "/waitlist",
    s.route("My waitlist entries", { querystring: s.listQuery(), reply: s.listOf(WaitlistEntry) }),
    ({ user, query }) => pageOf(rowsOf(db, "waitlistEntries", user.id), query),
  );

  app.delete(
    "/waitlist/:id",
    s.route("Leave a waitlist", { params: s.idParams }),
    async ({ user, params }) => {
      const removed = await db
        .deleteFrom("waitlistEntries")
        .where("id", "=", params.id)
        .where("userId", "=", user.id)
        .returning("id")
        .executeTakeFirst();
      found(removed, "waitlist entry");
    },
  );

  app.get(
    "/saved-vehicles",
    s.route("My saved cars in any status, newest first", {
      querystring: s.listQuery(),
      reply: s.listOf(Vehicle),
    }),
    async ({ user, query }) => {
      const saved = withDetails(db.selectFrom("vehicles"))
        .innerJoin("savedVehicles as saved", "saved.vehicleId", "vehicles.id")
        .select("saved.seq as savedSeq")
        .where("saved.userId", "=", user.id);
      const page = await pageOf(db.selectFrom(saved.as("cars")).selectAll(), query, {
        by: ["savedSeq"],
      });
      return mapPage(page, (vehicle) => presentVehicle(vehicle, user.driverLinked));
    },
  );

  app.put(
    "/saved-vehicles/:vehicleId",
    s.route("Save a car", { params: vehicleParams }),
    ({ user, params }) => saveVehicle(ctx, user.id, params.vehicleId),
  );

  app.delete(
    "/saved-vehicles/:vehicleId",
    s.route("Stop saving a car", { params: vehicleParams }),
    async ({ user, params }) => {
      await db
        .deleteFrom("savedVehicles")
        .where("userId", "=", user.id)
        .where("vehicleId", "=", params.vehicleId)
        .execute();
    },
  );
}
