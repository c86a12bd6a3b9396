import { findRow } from "../../db/rows.js";
import { ownedBy } from "../../errors.js";
import { publicUrl } from "../../http/origin.js";
import * as s from "../../http/schema.js";
import { webhookRoute } from "../../http/webhook.js";
import { startSetup, syncSetup } from "./method-setups.js";
import { syncPayment } from "./payments.js";

export const Sheet = { clientSecret: s.string, sheetUrl: s.string };

const MethodSetup = s.record({
  id: s.id,
  status: s.oneOf(["pending", "succeeded", "failed"]),
  failureMessage: s.nullable(s.string),
});

// A webhook only says which intent to look at. Its state is fetched afresh, so late, repeated and
// reordered webhooks are harmless.
async function hearFromProvider(ctx, { key }) {
  if (!s.ID_PATTERN.test(key)) return;
  await ((await findRow(ctx.db, "payments", key)) ? syncPayment : syncSetup)(ctx, key);
}

export async function paymentRoutes(app, { ctx }) {
  const { db } = ctx;
  await app.register(webhookRoute, {
    path: "/webhooks/payments",
    summary: "The payment provider's signed webhook",
    read: (body, headers) => ctx.providers.payments.readWebhook(body, headers),
    handle: (event) => hearFromProvider(ctx, event),
  });

  app.post(
    "/payment-method-setups",
    s.route("Open the provider's sheet to change the saved method", {
      reply: s.record({ setupId: s.id, ...Sheet }),
    }),
    async (request) => {
      const sheet = await startSetup(ctx, request.user.id);
      return { ...sheet, sheetUrl: publicUrl(ctx.config, request, sheet.sheetUrl) };
    },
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
