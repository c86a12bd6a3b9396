import { sql } from "kysely";
import { formatMoney } from "../../../rules/money.js";
import { COMMITTED_STATES } from "../../../rules/subscription-states.js";
import { findRow, updateRow } from "../../db/rows.js";
import { conflict, Refusal } from "../../errors.js";
import { withAccount } from "../accounts/lock.js";
import { rememberLicenses } from "../approval/same-license.js";
import { balanceOf } from "../billing/balance.js";
import { cancelAndRefund, closeOpenPayment } from "../checkout/holds.js";
import { eraseLink } from "../driver-link/status.js";
import { pendingPayments } from "../payments/marks.js";
import { findOpenSubscription } from "../subscriptions/subscriptions.js";

// In an order that their references allow. Contracts, bills and payments stay.
const PERSONAL_TABLES = [
  "sessions",
  "passwordResets",
  "licenseScans",
  "chatThreads",
  "chatMessages",
  "uploads",
  "savedVehicles",
  "waitlistEntries",
  "notifications",
  "methodSetups",
];

const EMPTY_PROFILE = {
  name: "",
  email: null,
  emailAlias: null,
  phone: "",
  passwordHash: null,
  marketId: null,
  approvalStatus: "none",
  approvedMonthlyLimitCents: null,
  licenseName: null,
  licenseExpiry: null,
  driverLinked: false,
  driverAccountId: null,
  driverAccountName: null,
  driverLinkStatus: "none",
  methodRef: null,
  methodKind: null,
  methodLabel: null,
};

const moneyPending = () =>
  conflict(
    "balance_due",
    "A payment or refund is still on its way. You can delete your account once it settles.",
  );

/** Refuses while anything is unsettled, and otherwise answers the user's hold, if any. */
async function requireSettled(db, user) {
  if (user.role === "staff")
    throw new Refusal(403, "forbidden", "Staff cannot delete their account.");
  const open = await findOpenSubscription(db, user.id);
  if (COMMITTED_STATES.includes(open?.state)) {
    throw conflict(
      "subscription_active",
      "You have an active subscription. You can delete your account once the car is returned.",
    );
  }
  const { balanceDueCents, paymentPending, refundPending } = await balanceOf(db, user);
  if (paymentPending || refundPending) throw moneyPending();
  if (balanceDueCents > 0) {
    throw conflict(
      "balance_due",
      `You owe ${formatMoney(balanceDueCents)}. Choose Pay now in Payments, then delete your account.`,
    );
  }
  return open;
}

async function erase(ctx, trx, userId) {
  await eraseLink(ctx, trx, userId);
  await rememberLicenses(ctx, trx, userId);
  for (const table of PERSONAL_TABLES) {
    await trx.deleteFrom(table).where("userId", "=", userId).execute();
  }
  const onTheirSubscriptions = sql`subscription_id in (select id from subscriptions where user_id = ${userId})`;
  await trx.deleteFrom("roadsideRequests").where(onTheirSubscriptions).execute();
  await trx
    .updateTable("appointments")
    .set({ address: null })
    .where(onTheirSubscriptions)
    .execute();
  await trx
    .updateTable("subscriptions")
    .set({ driverAccountId: null, driverAccountName: null })
    .where("userId", "=", userId)
    .execute();
  await updateRow(trx, "users", userId, { ...EMPTY_PROFILE, deletedAt: ctx.clock.now() });
}

export async function deleteAccount(ctx, userId) {
  const hold = await requireSettled(ctx.db, await findRow(ctx.db, "users", userId));
  if (hold) await closeOpenPayment(ctx, hold.id);
  await withAccount(ctx, userId, async (trx, user) => {
    const stillHeld = await requireSettled(trx, user);
    if (await pendingPayments(trx).where("userId", "=", userId).executeTakeFirst())
      throw moneyPending();
    if (stillHeld) await cancelAndRefund(ctx, trx, stillHeld, "user");
    await erase(ctx, trx, userId);
  });
}
