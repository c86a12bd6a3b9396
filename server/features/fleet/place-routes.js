import { sql } from "kysely";
import { pageOf, pageOfArray } from "../../db/paging.js";
import { matching } from "../../db/search.js";
import * as s from "../../http/schema.js";
import { Lot, Market } from "../catalog/schemas.js";
import { addLot, changeLot } from "./lots.js";
import {
  addMarket,
  changeMarket,
  launchMarket,
  marketRecords,
  pauseMarket,
  wantedAreas,
} from "./markets.js";
import { changeOf, closedDays, lotFields, marketFields } from "./schemas.js";

const marketParams = s.input({ id: s.marketId });
const marketWith = (extra) => s.record({ ...Market.properties, ...extra });

export async function placeRoutes(app, { ctx }) {
  const { db } = ctx;

  app.get(
    "/staff/lots",
    s.route("Lots, oldest first. `q` is part of a name or address", {
      querystring: s.listQuery({}, { marketId: s.marketId, q: s.text(200) }),
      reply: s.listOf(Lot),
    }),
    ({ query }) => {
      const lots = db
        .selectFrom("lots")
        .selectAll()
        .$call(matching({ marketId: query.marketId }))
        .where(sql`strpos(lower(name || ' ' || address), lower(${query.q?.trim() ?? ""})) > 0`);
      return pageOf(lots, query, { direction: "asc" });
    },
  );

  app.post(
    "/staff/lots",
    s.route("Add a lot", {
      body: s.input({ marketId: s.marketId, ...lotFields }, { closedDays }),
      reply: Lot,
    }),
    ({ user, body }) => addLot(ctx, user, body),
  );

  app.patch(
    "/staff/lots/:id",
    s.route("Change or retire a lot. New slots follow its hours and `closedDays` (0 is Sunday)", {
      params: s.idParams,
      body: changeOf({ ...lotFields, closedDays, retired: s.boolean }),
      reply: Lot,
    }),
    ({ user, params, body }) => changeLot(ctx, user, params.id, body),
  );

  app.get(
    "/staff/markets",
    s.route("Markets, those not yet live first. Waitlists are counted up to 1,000", {
      querystring: s.listQuery(),
      reply: s.listOf(marketWith({ lotCount: s.integer, waitlistCount: s.integer })),
    }),
    async ({ query }) =>
      pageOfArray(await marketRecords(db).orderBy("status").orderBy("name").execute(), query),
  );

  app.get(
    "/staff/waitlist-areas",
    s.route("The 100 places outside every market that most people wait for", {
      querystring: s.listQuery(),
      reply: s.listOf(s.record({ area: s.string, waitlistCount: s.integer })),
    }),
    async ({ query }) => pageOfArray(await wantedAreas(db), query),
  );

  app.post(
    "/staff/markets",
    s.route("Add a market, as coming soon", { body: s.input(marketFields), reply: Market }),
    ({ user, body }) => addMarket(ctx, user, body),
  );

  app.patch(
    "/staff/markets/:id",
    s.route("Change a market. Its subscriptions keep their time zone", {
      params: marketParams,
      body: changeOf(marketFields),
      reply: Market,
    }),
    ({ user, params, body }) => changeMarket(ctx, user, params.id, body),
  );

  app.post(
    "/staff/markets/:id/pause",
    s.route("Put a market back to coming soon. Its subscriptions carry on", {
      params: marketParams,
      reply: Market,
    }),
    ({ user, params }) => pauseMarket(ctx, user, params.id),
  );

  app.post(
    "/staff/markets/:id/launch",
    s.route("Make a market live, and notify its waitlist", {
      params: marketParams,
      reply: marketWith({ notified: s.integer }),
    }),
    ({ user, params }) => launchMarket(ctx, user, params.id),
  );
}
