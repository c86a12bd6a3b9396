import { sql } from "kysely";
import { totalOf } from "../../../rules/money.js";
import { nextChargeOf } from "../../../rules/standing.js";
import * as s from "../../http/schema.js";
import { Balance, balanceOf } from "../billing/balance.js";
import { collectableBills } from "../billing/bills.js";

export const Money = s.record({
  ...Balance.properties,
  unpaidCents: s.integer,
  failureMessage: s.nullable(s.string),
  checkingPaymentId: s.nullable(s.id),
  nextCharge: s.nullable(s.record({ date: s.day, cents: s.integer, payableNow: s.boolean })),
});

const LAST_FAILURE = sql`(select case when stage = 'failed' then failure_message end from payments
  where bill_id = bills.id and stage not in ('open', 'cancelled') order by seq desc limit 1)`;

/** The balance, with the part of it that has fallen due, why it is unpaid, and what comes next. */
export async function readMoney({ db, clock }, user, subscriptions) {
  const [balance, bills, inDoubt] = await Promise.all([
    balanceOf(db, user),
    collectableBills(db, user.id).select(LAST_FAILURE.as("failureMessage")).execute(),
    db
      .selectFrom("payments")
      .select("id")
      .where("userId", "=", user.id)
      .where("stage", "=", "checking")
      .executeTakeFirst(),
  ]);
  return {
    ...balance,
    unpaidCents: totalOf(bills.filter(({ dueAt }) => dueAt <= clock.now())),
    failureMessage: bills.find(({ failureMessage }) => failureMessage)?.failureMessage ?? null,
    checkingPaymentId: inDoubt?.id ?? null,
    nextCharge: nextChargeOf(subscriptions),
  };
}
