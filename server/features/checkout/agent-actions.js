import { AWAITING_HANDOVER_STATES } from "../../../rules/subscription-states.js";
import { vehicleName } from "../../../rules/vehicle.js";
import { closeAppointments } from "../appointments/appointments.js";
import { HANDOVER_KINDS } from "../appointments/slots.js";
import { voidBills } from "../billing/bills.js";
import { notify } from "../notifications/notify.js";
import { syncPayments } from "../payments/payments.js";
import { requireState, withStaffAction } from "../subscriptions/subscriptions.js";
import { cancelAndRefund } from "./holds.js";

export async function cancelPaid(ctx, staff, id) {
  const refunds = await withStaffAction(
    ctx,
    staff,
    id,
    "cancelled",
    {},
    async (trx, subscription, user) => {
      requireState(subscription, AWAITING_HANDOVER_STATES, "cancel with a refund");
      await closeAppointments(trx, subscription, HANDOVER_KINDS, "cancelled");
      await voidBills(trx, subscription);
      await notify(ctx, trx, user, {
        kind: "subscription_cancelled",
        title: "Your subscription was cancelled",
        body: `Support cancelled the ${vehicleName(subscription.vehicle)}. You get back all that you paid.`,
      });
      return cancelAndRefund(ctx, trx, subscription, "staff");
    },
  );
  await syncPayments(ctx, refunds);
}
