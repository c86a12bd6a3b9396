import * as s from "../../http/schema.js";
import { StaffVehicle } from "../catalog/schemas.js";
import { findVehicle, presentToStaff } from "../catalog/vehicles.js";
import { importRoutes } from "./import/routes.js";
import { photoRoutes } from "./photo-routes.js";
import { placeRoutes } from "./place-routes.js";
import { carEssentials, carExtras, changeOf, fleetFilters } from "./schemas.js";
import { addVehicle, changeVehicle, listFleet } from "./vehicles.js";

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
    s.route("One car, with its own offer and its promotion", {
      params: s.idParams,
      reply: StaffVehicle,
    }),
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
}
