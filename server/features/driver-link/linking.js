import { randomUUID } from "node:crypto";
import { FIELDS } from "../../../rules/fields.js";
import { lockName } from "../../db/transaction.js";
import { invalid } from "../../errors.js";
import { normalEmail } from "../accounts/accounts.js";
import { countAttempt } from "../accounts/attempts.js";
import { limitGuesses, PASSWORD_GUESSES, rememberOwner } from "../accounts/guesses.js";
import { withAccount } from "../accounts/lock.js";
import { IS_OPEN } from "../subscriptions/subscriptions.js";
import { takeConsent } from "./consent.js";
import { findLink, findLiveLinkOfAccount, verifiedColumns } from "./records.js";
import * as refusals from "./refusals.js";
import { seal } from "./sealing.js";
import { changeLink } from "./status.js";
import { giveBackTokens } from "./tokens.js";

const { askPartner } = refusals;

async function grantByPassword(ctx, { email, password }, userId, address) {
  refusals.requireMethod(ctx.config, "password", "password");
  if (!email) throw invalid("email", FIELDS.email.message);
  if (!password) throw invalid("password", FIELDS.partnerPassword.message);
  await countAttempt(ctx, `link by ${userId}`, { max: 10, minutes: 15 });

  // Marked, since anyone can sign up here under a driver's email and pass for its owner.
  const caller = { email: `partner ${normalEmail(email)}`, address };
  const tokens = await limitGuesses(ctx, PASSWORD_GUESSES, caller, () =>
    askPartner(ctx, (p) => p.grantByPassword({ email, password })),
  );
  if (!tokens) throw refusals.wrongCredentials(ctx.config);
  await rememberOwner(ctx, caller);
  return tokens;
}

async function grantByConsent(ctx, { code, state, email, password }, userId) {
  refusals.requireMethod(ctx.config, "consent", "code");
  if (!code || !state || email || password) {
    throw invalid("code", "Send either email and password, or code and state.");
  }
  const consent = await takeConsent(ctx, userId, state);
  const tokens = await askPartner(ctx, (p) => p.grantByCode({ ...consent, code }));
  if (!tokens) throw refusals.consentExpired(ctx.config);
  return tokens;
}

// The order matters: once no other link is live, no new driver-priced draft can appear.
async function backsSomeoneElse(trx, accountId, userId) {
  await lockName(trx, `partner account ${accountId}`);
  const holder = await findLiveLinkOfAccount(trx, accountId);
  if (holder && holder.userId !== userId) return true;
  const subscription = await trx
    .selectFrom("subscriptions")
    .select("id")
    .where("driverAccountId", "=", accountId)
    .where("userId", "<>", userId)
    .where(IS_OPEN)
    .executeTakeFirst();
  return Boolean(subscription);
}

const storeLink = (ctx, userId, columns) =>
  withAccount(ctx, userId, async (trx, user) => {
    if (await backsSomeoneElse(trx, columns.accountId, userId)) {
      throw refusals.accountInUse(ctx.config);
    }
    return changeLink(ctx, trx, user, await findLink(trx, userId), {
      ...columns,
      status: "active",
      grantId: randomUUID(),
      refreshingUntil: null,
      linkedAt: ctx.clock.now(),
    });
  });

/** Links a partner account. A refusal leaves any link that the user has as it was. */
export async function linkAccount(ctx, userId, credentials, address) {
  const byConsent = "code" in credentials || "state" in credentials;
  const tokens = await (byConsent ? grantByConsent : grantByPassword)(
    ctx,
    credentials,
    userId,
    address,
  );
  const askedAt = ctx.clock.now();
  const profile = await askPartner(ctx, (partner) => partner.profile(tokens));
  if (!profile) throw refusals.notADriver(ctx.config);

  const grant = { accountId: profile.accountId, sealedTokens: seal(ctx, tokens) };
  try {
    if (!profile.active) throw refusals.notADriver(ctx.config);
    return await storeLink(ctx, userId, {
      ...grant,
      ...verifiedColumns(ctx, askedAt),
      accountName: profile.name,
      accountEmail: profile.email ?? credentials.email ?? null,
      cause: byConsent ? "consent" : "password",
    });
  } catch (error) {
    await giveBackTokens(ctx, ctx.db, grant);
    throw error;
  }
}
