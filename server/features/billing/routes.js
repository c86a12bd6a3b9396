import * as s from "../../http/schema.js";
import { payNow, readBalance } from "./balance.js";

const Balance = s.record({
  method: s.nullable(s.record({ kind: s.oneOf(["card", "bank"]), label: s.string })),
  balanceDueCents: s.integer,
  paymentPending: s.boolean,
});

export async function billingRoutes(app, { ctx }) {
  app.get("/billing", s.route("My saved method and what I owe", { reply: Balance }), ({ user }) =>
    readBalance(ctx, user.id),
  );

  app.post("/billing/pay", s.route("Pay now all that I owe", { reply: Balance }), ({ user }) =>
    payNow(ctx, user.id),
  );
}
