import { chargeDate } from "../../../rules/billing.js";
import { fuelNamed } from "../../../rules/vehicle.js";
import { dayIn } from "../../clock.js";
import { pageOfArray } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import * as s from "../../http/schema.js";
import { createPageFinder, createPageWriter } from "./browse.js";
import { createCatalogCache } from "./cache.js";
import { Lot, Market, Vehicle, vehicleFilters } from "./schemas.js";
import { findVehicle, listLots, listMarkets, presentVehicle, similarVehicles } from "./vehicles.js";

const inMarket = { marketId: s.marketId };
const sort = s.oneOf(["price_asc", "price_desc"]);

function tidyFilters({ query }, reply, done) {
  if (query.fuel) query.fuel = fuelNamed(query.fuel) ?? query.fuel;
  if (query.q?.trim?.() === "") query.q = undefined;
  done();
}

export async function catalogRoutes(app, { ctx }) {
  app.addHook("preValidation", tidyFilters);
  const { db, clock } = ctx;
  const remember = createCatalogCache();
  const findPage = createPageFinder(ctx);
  const writePage = createPageWriter(db);
  const allMarkets = (request) => remember(request, "markets", () => listMarkets(db));
  const canLink = ctx.config.partnerLinkMethods.length > 0;

  app.get(
    "/markets",
    s.route("Markets", { open: true, querystring: s.listQuery(), reply: s.listOf(Market) }),
    async (request) => {
      const markets = await allMarkets(request);
      const dated = markets.map((market) => ({
        ...market,
        today: dayIn(market.timeZone, clock.now()),
        maxDriverSavingCents: canLink ? market.maxDriverSavingCents : null,
      }));
      return pageOfArray(dated, request.query);
    },
  );

  app.get(
    "/lots",
    s.route("A market's lots, each with its count of cars that match the filters", {
      open: true,
      querystring: s.listQuery(inMarket, vehicleFilters),
      reply: s.listOf(Lot),
    }),
    (request) =>
      remember(request, request.url, async (driverLinked) =>
        pageOfArray(await listLots(db, request.query, driverLinked), request.query),
      ),
  );

  app.get(
    "/vehicles",
    s.route("Available cars, filtered and sorted by the price that this viewer would pay", {
      open: true,
      querystring: s.listQuery(inMarket, { ...vehicleFilters, sort }),
      reply: s.listOf(Vehicle, { total: s.integer }),
    }),
    async (request, reply) => {
      const page = await remember(request, request.url, (driverLinked) =>
        findPage(request.query, driverLinked),
      );
      reply.type("application/json; charset=utf-8");
      return writePage(page);
    },
  );

  app.get(
    "/vehicles/:id",
    s.route("One car, in any status", {
      open: true,
      params: s.idParams,
      reply: s.record({ ...Vehicle.properties, lot: Lot, firstChargeEstimate: s.day }),
    }),
    async (request) => {
      const vehicle = await findVehicle(db, request.params.id);
      const { timeZone } = (await allMarkets(request)).find(({ id }) => id === vehicle.marketId);
      return {
        ...presentVehicle(vehicle, request.user?.driverLinked),
        lot: await findRow(db, "lots", vehicle.lotId),
        firstChargeEstimate: chargeDate(dayIn(timeZone, clock.now()), 1),
      };
    },
  );

  app.get(
    "/vehicles/:id/similar",
    s.route("A few cars like this one that the viewer could start", {
      open: true,
      params: s.idParams,
      reply: s.listOf(Vehicle),
    }),
    async ({ user, params }) => {
      const viewer = user && (await findRow(db, "users", user.id));
      const items = await similarVehicles(db, await findVehicle(db, params.id), {
        driverLinked: user?.driverLinked,
        limitCents: viewer?.approvedMonthlyLimitCents ?? undefined,
      });
      return { items, nextCursor: null };
    },
  );
}
