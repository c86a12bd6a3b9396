import { fieldError } from "../../rules/fields.js";
import { pageOf } from "../../server/db/paging.js";
import { invalid } from "../../server/errors.js";
import { recordAudit } from "../../server/features/audit/audit.js";
import * as s from "../../server/http/schema.js";
import { isOutage, setOutage } from "./accounts.js";

const status = s.oneOf(["active", "ineligible", "revoked"]);
const Account = s.record({ id: s.string, email: s.string, name: s.string, status });
const outage = { outage: s.boolean };

/** The demo's switches for a stand-in partner, as a plugin under /api. */
export const partnerControls = (standIn) =>
  async function routes(app, { ctx }) {
    const { db } = ctx;
    const record = (staff, action, detail) =>
      recordAudit(ctx, db, staff, action, ["demo", "partner"], detail);

    app.get(
      "/demo/partner",
      s.route("Whether the stand-in partner is down", { reply: s.record(outage) }),
      async () => ({ outage: await isOutage(db) }),
    );

    app.put(
      "/demo/partner",
      s.route("Have the stand-in partner answer 503, or work again", {
        body: s.input(outage),
        reply: s.record(outage),
      }),
      async ({ user, body }) => {
        await setOutage(db, body.outage);
        await record(user, "partner_outage_set", body);
        return body;
      },
    );

    app.get(
      "/demo/partner-accounts",
      s.route("The stand-in partner's accounts, oldest first", {
        querystring: s.listQuery(),
        reply: s.listOf(Account),
      }),
      ({ query }) =>
        pageOf(db.selectFrom("partnerAccounts").selectAll(), query, { direction: "asc" }),
    );

    app.put(
      "/demo/partner-accounts/:email",
      s.route("Make or change a partner account. Its webhook is delivered before the answer", {
        params: s.input({ email: s.string }),
        body: s.input(
          { status },
          { password: s.field("partnerPassword"), name: s.field("name"), notify: s.boolean },
        ),
        reply: Account,
      }),
      async ({ user, params: { email }, body }) => {
        const problem = fieldError("email", email);
        if (problem) throw invalid("email", problem);
        const account = await standIn.changeAccount(email, body);
        await record(user, "partner_account_set", { id: account.id, status: account.status });
        return account;
      },
    );
  };
