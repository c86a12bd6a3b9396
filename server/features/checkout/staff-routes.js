import * as s from "../../http/schema.js";
import { describeSubscription } from "../overview/present.js";
import { subscriptionRoute } from "../subscriptions/schemas.js";
import { cancelPaid } from "./agent-actions.js";
import { publishTerms } from "./new-terms.js";

const MAX_TERMS_LENGTH = 200_000;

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
      body: s.input({ text: s.filledText(MAX_TERMS_LENGTH) }, { seen: s.seen(["termsVersion"]) }),
      reply: s.record({ termsVersion: s.string, text: s.string, publishedAt: s.instant }),
    }),
    async ({ user, body }) => {
      const terms = await publishTerms(ctx, user, body);
      return { ...terms, termsVersion: String(terms.version) };
    },
  );
}
