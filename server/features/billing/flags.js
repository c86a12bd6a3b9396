import { sql } from "kysely";
import { MAX_ATTEMPTS } from "../../../rules/billing.js";
import { amend } from "../subscriptions/subscriptions.js";

const owedBill = (condition) => sql`exists (select from bills
  where subscription_id = subscriptions.id and status = 'owed' and ${condition})`;
const payment = (condition) =>
  sql`exists (select from payments where subscription_id = subscriptions.id and ${condition})`;

// What keeps each flag about money up. An agent can clear one sooner.
const CAUSES = {
  unpaid: owedBill(sql`failures >= ${MAX_ATTEMPTS}`),
  reversed: owedBill(
    payment(
      sql`stage = 'reversed' and kind = bills.kind and (bill_id = bills.id or bill_id is null)`,
    ),
  ),
  slow_debit: payment(sql`flagged and stage = 'processing'`),
  unsettled: payment(sql`flagged and stage <> 'processing'`),
  refund_failed: payment(sql`stage = 'refund_failed'`),
};

/** Takes down the flags whose cause has ended. */
export async function dropSettledFlags(trx, subscription) {
  const raised = subscription.flags.filter((flag) => flag in CAUSES);
  if (raised.length === 0) return;
  const flags = raised.reduce(
    (kept, flag) =>
      sql`array_remove(${kept}, case when not ${CAUSES[flag]} then ${flag}::text end)`,
    sql`flags`,
  );
  await amend(trx, subscription, { flags });
}
