import * as s from "../../http/schema.js";
import { StaffVehicle, vehicleDescription } from "../catalog/schemas.js";
import { findVehicle, presentToStaff } from "../catalog/vehicles.js";
import { importRoutes } from "./import/routes.js";
import { changeOffers } from "./offers.js";
import { photoRoutes } from "./photo-routes.js";
import { placeRoutes } from "./place-routes.js";
import {
  carEssentials,
  carExtras,
  changeOf,
  dryRunQuery,
  fleetFilters,
  isDryRun,
} from "./schemas.js";
import { addVehicle, changeVehicle, listFleet } from "./vehicles.js";

const OfferChange = s.input(
  { filter: s.input({}, { ...fleetFilters, vehicleId: s.id }) },
  {
    amountOffCents: s.positiveCents,
    percentOff: {
      ...s.number,
      minimum: 0.01,
      maximum: 99.99,
      description: "Enter a percentage above 0 and below 100.",
    },
    withdraw: s.boolean,
    expectedCount: s.integer,
  },
);

const OfferOutcome = s.record({
  matched: s.integer,
  changed: s.integer,
  skipped: s.integer,
  sample: s.arrayOf(
    s.record({
      id: s.id,
      ...vehicleDescription,
      monthlyCents: s.integer,
      driverMonthlyCents: s.nullable(s.integer),
      newDriverMonthlyCents: s.nullable(s.integer),
    }),
  ),
});

export async function fleetStaffRoutes(app, { ctx }) {
  for (const routes of [placeRoutes, photoRoutes, importRoutes])
    await app.register(routes, { ctx });

  app.get(
    "/staff/vehicles",
    s.route(
      "Cars in any status, newest first. `q` searches VIN, plate, year, make, model and trim",
      {
        querystring: s.listQuery({}, fleetFilters),
        reply: s.listOf(StaffVehicle),
      },
    ),
    ({ query }) => listFleet(ctx.db, query),
  );

  app.post(
    "/staff/vehicles",
    s.route("Add a car. Its market is its lot's", {
      body: s.input(carEssentials, carExtras),
      reply: StaffVehicle,
    }),
    ({ user, body }) => addVehicle(ctx, user, body),
  );

  app.get(
    "/staff/vehicles/:id",
    s.route("One car, with its real driver price", { params: s.idParams, reply: StaffVehicle }),
    async ({ params }) => presentToStaff(await findVehicle(ctx.db, params.id)),
  );

  app.patch(
    "/staff/vehicles/:id",
    s.route("Change a car. Drafts and contracts keep the amounts that they have", {
      params: s.idParams,
      body: changeOf({ ...carEssentials, ...carExtras }),
      reply: StaffVehicle,
    }),
    ({ user, params, body }) => changeVehicle(ctx, user, params.id, body),
  );

  app.post(
    "/staff/offers",
    s.route("Set or withdraw the driver offer of every car that a filter matches", {
      querystring: dryRunQuery,
      body: OfferChange,
      reply: OfferOutcome,
    }),
    ({ user, body, query }) => changeOffers(ctx, user, body, isDryRun(query)),
  );
}
