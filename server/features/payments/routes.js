import { findRow } from "../../db/rows.js";
import { ownedBy } from "../../errors.js";
import { publicUrl } from "../../http/origin.js";
import * as s from "../../http/schema.js";
import { webhookRoute } from "../../http/webhook.js";
import { startSetup, syncSetup } from "./method-setups.js";
import { hearWebhook } from "./reports.js";

const Sheet = { clientSecret: s.string, sheetUrl: s.string };

export const PaymentSheet = s.record({ paymentId: s.id, amountCents: s.integer, ...Sheet });

/** An adapter may name its sheet by a path on this server. */
export const withPublicUrl = ({ config }, request, sheet) => ({
  ...sheet,
  sheetUrl: publicUrl(config, request, sheet.sheetUrl),
});

const MethodSetup = s.record({
  id: s.id,
  status: s.oneOf(["pending", "succeeded", "failed"]),
  failureMessage: s.nullable(s.string),
});

export async function paymentRoutes(app, { ctx }) {
  const { db } = ctx;
  await app.register(webhookRoute, {
    path: "/webhooks/payments",
    summary: "The payment provider's signed webhook",
    read: (body, headers) => ctx.providers.payments.readWebhook(body, headers),
    handle: (event) => hearWebhook(ctx, event),
  });

  app.post(
    "/payment-method-setups",
    s.route("Open the provider's sheet to change the saved method", {
      reply: s.record({ setupId: s.id, ...Sheet }),
    }),
    async (request) => withPublicUrl(ctx, request, await startSetup(ctx, request.user.id)),
  );

  app.get(
    "/payment-method-setups/:id",
    s.route("How a change of method went", { params: s.idParams, reply: MethodSetup }),
    async ({ user, params }) => {
      const setup = ownedBy(user.id, await findRow(db, "methodSetups", params.id), "payment setup");
      return setup.status === "pending" ? (await syncSetup(ctx, setup.id)).setup : setup;
    },
  );
}
