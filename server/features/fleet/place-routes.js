import { sql } from "kysely";
import { pageOf, pageOfArray } from "../../db/paging.js";
import { matching } from "../../db/search.js";
import * as s from "../../http/schema.js";
import { Lot, Market } from "../catalog/schemas.js";
import { addLot, changeLot, launchMarket, marketRecords } from "./places.js";
import { changeOf, lotFields } from "./schemas.js";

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
    s.route("Add a lot", { body: s.input({ marketId: s.marketId, ...lotFields }), reply: Lot }),
    ({ user, body }) => addLot(ctx, user, body),
  );

  app.patch(
    "/staff/lots/:id",
    s.route("Change a lot. New slots follow its hours, and bookings stay", {
      params: s.idParams,
      body: changeOf(lotFields),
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

  app.post(
    "/staff/markets/:id/launch",
    s.route("Make a market live, and notify its waitlist", {
      params: s.input({ id: s.marketId }),
      reply: marketWith({ notified: s.integer }),
    }),
    ({ user, params }) => launchMarket(ctx, user, params.id),
  );
}
