import { formatMoney } from "../../../rules/money.js";
import { isValidDriverPrice } from "../../../rules/price.js";
import { updateRow } from "../../db/rows.js";
import { transaction } from "../../db/transaction.js";
import { found, invalid, wrongState } from "../../errors.js";
import { recordAudit } from "../audit/audit.js";
import { findVehicle, presentToStaff } from "../catalog/vehicles.js";

/** The statuses that staff set. The other two follow from a subscription. */
export const STAFF_STATUSES = ["available", "in_service"];

function requireValidChange(vehicle, changes) {
  const { status, monthlyCents, driverMonthlyCents } = { ...vehicle, ...changes };
  if (status !== vehicle.status) {
    if (!STAFF_STATUSES.includes(status))
      throw invalid("status", "Choose available or in_service.");
    if (!STAFF_STATUSES.includes(vehicle.status)) {
      throw wrongState(`This car is ${vehicle.status}, so its status follows its subscription.`);
    }
  }
  if (driverMonthlyCents !== null && !isValidDriverPrice(driverMonthlyCents, monthlyCents)) {
    throw invalid(
      "driverMonthlyCents",
      `The driver price must be above zero and below the standard ${formatMoney(monthlyCents)}.`,
    );
  }
}

export const changeVehicle = (ctx, staff, id, changes) =>
  transaction(ctx.db, async (trx) => {
    const locked = trx.selectFrom("vehicles").selectAll().where("id", "=", id).forNoKeyUpdate();
    requireValidChange(found(await locked.executeTakeFirst(), "car"), changes);
    if (Object.keys(changes).length > 0) {
      await updateRow(trx, "vehicles", id, changes);
      await recordAudit(ctx, trx, staff, "vehicle_changed", ["vehicle", id], changes);
    }
    return presentToStaff(await findVehicle(trx, id));
  });
