import * as s from "../../http/schema.js";
import { decideAsAgent } from "./agent-actions.js";
import { LicenseScan } from "./schemas.js";

export async function approvalStaffRoutes(app, { ctx }) {
  app.post(
    "/staff/license-scans/:id/decision",
    s.route("Approve a scan with a limit, or decline it with a reason", {
      params: s.idParams,
      body: s.input(
        { decision: s.oneOf(["approved", "declined"]) },
        {
          limitCents: s.positiveCents,
          reason: s.text(500),
          seen: s.seen(["decision", "limitCents", "reason"]),
        },
      ),
      reply: LicenseScan,
    }),
    ({ user, params, body }) => decideAsAgent(ctx, user, params.id, body),
  );
}
