import * as s from "../../http/schema.js";
import { PaymentSheet, withPublicUrl } from "../payments/routes.js";
import { describeSubscription } from "../overview/present.js";
import { Subscription, subscriptionRoute } from "../subscriptions/schemas.js";
import { cancelHold } from "./holds.js";
import { sign } from "./sign.js";
import { startSubscription } from "./start.js";
import { upfrontIntent } from "./upfront.js";

const SIGNATURE_BODY_BYTES = 2 * 2 ** 20;
const coordinate = { type: "number", minimum: -100_000, maximum: 100_000 };
const Point = s.input({ x: coordinate, y: coordinate, t: s.number });

export async function checkoutRoutes(app, { ctx }) {
  app.post(
    "/subscriptions",
    s.route("Hold a car for 30 minutes. The amounts say what the user saw", {
      body: s.input(
        { vehicleId: s.id },
        { upfrontCents: s.cents, monthlyCents: s.cents, replace: s.boolean },
      ),
      reply: Subscription,
    }),
    async ({ user, body }) =>
      describeSubscription(ctx, await startSubscription(ctx, user.id, body)),
  );

  app.post(
    "/subscriptions/:id/cancel",
    subscriptionRoute("Give up an unpaid hold"),
    async ({ user, params }) => {
      await cancelHold(ctx, user.id, params.id);
      return describeSubscription(ctx, params);
    },
  );

  app.post(
    "/subscriptions/:id/signature",
    subscriptionRoute("Sign the contract", {
      options: { bodyLimit: SIGNATURE_BODY_BYTES },
      body: s.input(
        {
          strokes: s.arrayOf(s.arrayOf(Point)),
          termsVersion: s.text(20),
          consent: {
            type: "boolean",
            enum: [true],
            description: "Agree to sign electronically and to be charged monthly.",
          },
        },
        { textHash: s.text(64) },
      ),
    }),
    async ({ user, params, body }) => {
      await sign(ctx, user.id, params.id, body);
      return describeSubscription(ctx, params);
    },
  );

  app.post(
    "/subscriptions/:id/payment-intent",
    s.route("The open intent for the upfront amount, or a new one after a failure", {
      params: s.idParams,
      reply: PaymentSheet,
    }),
    async (request) => {
      const intent = await upfrontIntent(ctx, request.user.id, request.params.id);
      return withPublicUrl(ctx, request, intent);
    },
  );
}
