import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { countAttempt } from "../accounts/attempts.js";
import { withAccount, withUserLock } from "../accounts/lock.js";
import { syncPayments } from "./payments.js";
import {
  askProvider,
  isForsaken,
  methodColumns,
  nextCheck,
  providerUnavailable,
} from "./provider.js";

const SETUP_STATUSES = { open: "pending", processing: "pending", succeeded: "succeeded" };

// A setup is an intent for no money.
async function bringInLine(ctx, provider, { id, userId, providerRef, createdAt }) {
  const intent = await (providerRef
    ? provider.get(providerRef)
    : provider.createIntent({
        key: id,
        customerKey: userId,
        amountCents: 0,
        methods: ["card", "bank"],
      }));
  const forsaken = intent.status === "open" && isForsaken(ctx, { createdAt });
  return forsaken ? provider.cancel(intent.ref) : intent;
}

async function record(ctx, trx, user, id, intent) {
  const before = await findRow(trx, "methodSetups", id);
  if (!before) return {};
  const answered = intent && before.status === "pending";
  const status = answered ? (SETUP_STATUSES[intent.status] ?? "failed") : before.status;
  const setup = await updateRow(trx, "methodSetups", id, {
    status,
    checkAt: status === "pending" ? nextCheck(ctx, before.createdAt) : null,
    ...(answered && { providerRef: intent.ref, failureMessage: intent.failureMessage }),
  });
  if (!answered || status !== "succeeded") return { setup };
  const payer = await updateRow(trx, "users", user.id, methodColumns(intent));
  return { setup, retries: await ctx.settlement.methodChanged(ctx, trx, payer) };
}

export async function syncSetup(ctx, id) {
  const asked = await findRow(ctx.db, "methodSetups", id);
  if (!asked) return {};
  const intent = await askProvider(ctx, (provider) => bringInLine(ctx, provider, asked));
  const { setup, retries = [] } = await withUserLock(ctx, asked.userId, (trx, user) =>
    record(ctx, trx, user, id, intent),
  );
  await syncPayments(ctx, retries);
  return { setup, intent };
}

export async function startSetup(ctx, userId) {
  await countAttempt(ctx, `method ${userId}`, { max: 20, minutes: 60 });
  const now = ctx.clock.now();
  const { id } = await withAccount(ctx, userId, (trx) =>
    insertRow(trx, "methodSetups", { userId, createdAt: now, checkAt: now }),
  );
  const { intent } = await syncSetup(ctx, id);
  if (!intent) throw providerUnavailable();
  return { setupId: id, clientSecret: intent.clientSecret, sheetUrl: intent.sheetUrl };
}
