import { AWAITING_HANDOVER_STATES } from "../../../rules/subscription-states.js";
import { vehicleName } from "../../../rules/vehicle.js";
import * as s from "../../http/schema.js";
import { closeAppointments } from "../appointments/appointments.js";
import { HANDOVER_KINDS } from "../appointments/slots.js";
import { voidBills } from "../billing/bills.js";
import { notify } from "../notifications/notify.js";
import { syncPayments } from "../payments/payments.js";
import { describeSubscription } from "../subscriptions/present.js";
import { subscriptionRoute } from "../subscriptions/schemas.js";
import { requireState, withStaffAction } from "../subscriptions/subscriptions.js";
import { cancelAndRefund } from "./holds.js";
import { publishTerms } from "./new-terms.js";

const MAX_TERMS_LENGTH = 200_000;

async function cancelPaid(ctx, staff, id) {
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

export async function checkoutStaffRoutes(app, { ctx }) {
  app.post(
    "/staff/subscriptions/:id/cancel",
    subscriptionRoute("Cancel a paid or scheduled subscription, and refund it"),
    async ({ user, params }) => {
      await cancelPaid(ctx, user, params.id);
      return describeSubscription(ctx, params);
    },
  );

  app.post(
    "/staff/terms",
    s.route("Publish new terms. Whoever has signed but not paid must sign again", {
      body: s.input({ text: s.filledText(MAX_TERMS_LENGTH) }),
      reply: s.record({ termsVersion: s.string, text: s.string, publishedAt: s.instant }),
    }),
    async ({ user, body }) => {
      const terms = await publishTerms(ctx, user, body.text);
      return { ...terms, termsVersion: String(terms.version) };
    },
  );
}
