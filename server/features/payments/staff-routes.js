import { lockRow, updateRow } from "../../db/rows.js";
import { transaction } from "../../db/transaction.js";
import { found, wrongState } from "../../errors.js";
import * as s from "../../http/schema.js";
import { recordAudit } from "../audit/audit.js";

export async function paymentStaffRoutes(app, { ctx }) {
  app.post(
    "/staff/unknown-payments/:id/close",
    s.route("Say how a payment that we have no record of was dealt with", {
      params: s.idParams,
      body: s.input({ reason: s.reason }),
    }),
    ({ user, params, body }) =>
      transaction(ctx.db, async (trx) => {
        const unknown = found(await lockRow(trx, "unknownPayments", params.id), "payment");
        if (unknown.closedAt) throw wrongState("This payment is already closed.");
        await updateRow(trx, "unknownPayments", unknown.id, { closedAt: ctx.clock.now() });
        const subject = ["unknown_payment", unknown.providerRef ?? unknown.key];
        await recordAudit(ctx, trx, user, "unknown_payment_closed", subject, body);
      }),
  );
}
