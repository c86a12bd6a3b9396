import { VEHICLE_STATUSES } from "../../../rules/vehicle.js";
import * as s from "../../http/schema.js";
import { Vehicle } from "../catalog/schemas.js";
import { changeVehicle } from "./vehicles.js";

export async function fleetStaffRoutes(app, { ctx }) {
  app.patch(
    "/staff/vehicles/:id",
    s.route("Change a car. Drafts and contracts keep the amounts that they have", {
      params: s.idParams,
      body: s.input(
        {},
        {
          upfrontCents: s.cents,
          monthlyCents: s.positiveCents,
          driverMonthlyCents: s.nullable(s.positiveCents),
          status: s.oneOf(VEHICLE_STATUSES),
        },
      ),
      reply: Vehicle,
    }),
    ({ user, params, body }) => changeVehicle(ctx, user, params.id, body),
  );
}
