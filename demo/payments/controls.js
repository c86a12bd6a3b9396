import { mapPage, pageOf } from "../../server/db/paging.js";
import { recordAudit } from "../../server/features/audit/audit.js";
import * as s from "../../server/http/schema.js";
import { DISPUTE_STATUSES, HOLDING_MONEY } from "./books.js";

const Charge = s.record({ providerRef: s.string, amountCents: s.integer, status: s.string });

const present = ({ id, amountCents, status }) => ({
  providerRef: id,
  amountCents,
  status: HOLDING_MONEY.includes(status) ? "succeeded" : status,
});

/** The demo's view of the stand-in provider's books, and its part as the customer's bank. */
export const paymentControls = (standIn) =>
  async function paymentControlRoutes(app, { ctx }) {
    const querystring = s.listQuery();
    querystring.properties.limit.default = s.MAX_PAGE_SIZE;
    app.get(
      "/demo/provider-charges",
      s.route("The stand-in provider's own books", { querystring, reply: s.listOf(Charge) }),
      async ({ query }) => {
        const charges = ctx.db
          .selectFrom("providerIntents")
          .selectAll()
          .where("amountCents", ">", 0);
        return mapPage(await pageOf(charges, query), present);
      },
    );

    app.put(
      "/demo/provider-charges/:providerRef",
      s.route("Have the bank take a payment back, or the operator win that dispute", {
        params: s.input({ providerRef: s.text(100) }),
        body: s.input({ status: s.oneOf(DISPUTE_STATUSES) }),
        reply: Charge,
      }),
      async ({ user, params: { providerRef }, body }) => {
        const charge = await standIn.decideDispute(providerRef, body.status);
        await recordAudit(ctx, ctx.db, user, `charge_${body.status}`, ["demo", providerRef]);
        return present(charge);
      },
    );
  };
