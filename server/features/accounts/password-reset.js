import { later, MINUTE } from "../../clock.js";
import { updateRow } from "../../db/rows.js";
import { unprocessable } from "../../errors.js";
import { randomToken, sameSecret, signText } from "../../secrets.js";
import { callerOf, findByEmail, hashPassword, openSession } from "./accounts.js";
import { CODE_GUESSES, CODE_MAILS, limitGuesses, limitUses, rememberOwner } from "./guesses.js";
import { withAccount } from "./lock.js";

const CODE_MINUTES = 15;

const hashCode = (ctx, code) => signText(ctx.config.appSecret, code.replace(/\s/g, ""));

const codeFrom = (ctx, seed) =>
  String(BigInt(`0x${signText(ctx.config.appSecret, `reset code ${seed}`)}`) % 10n ** 8n).padStart(
    8,
    "0",
  );

const findLiveReset = (ctx, db, userId) =>
  db
    .selectFrom("passwordResets")
    .selectAll()
    .where("userId", "=", userId)
    .where("expiresAt", ">", ctx.clock.now())
    .executeTakeFirst();

// Anyone can ask, so asking again repeats a live code rather than spoil the one that the owner holds.
const issueCode = (ctx, userId) =>
  withAccount(ctx, userId, async (trx) => {
    const seed = (await findLiveReset(ctx, trx, userId))?.seed ?? randomToken();
    const code = codeFrom(ctx, seed);
    const expiresAt = later(ctx.clock.now(), CODE_MINUTES * MINUTE);
    const reset = { userId, seed, codeHash: hashCode(ctx, code), expiresAt };
    await trx
      .insertInto("passwordResets")
      .values(reset)
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(reset))
      .execute();
    return code;
  });

/** Mails a code. It answers alike whether or not the email has an account. */
export async function sendResetCode(ctx, email, address) {
  await limitUses(ctx, CODE_MAILS, callerOf(email, address));
  const user = await findByEmail(ctx.db, email);
  if (!user) return;

  const text =
    `Your code is ${await issueCode(ctx, user.id)}. It works once, for ${CODE_MINUTES} minutes.\n\n` +
    "If you did not ask for it, your password is unchanged and you can ignore this email.";
  ctx.providers.mail
    .send({ to: user.email, subject: "Reset your password", text })
    .catch((error) => ctx.log.error({ code: error.code }, "a reset code was not sent"));
}

async function codeFits(ctx, db, user, code) {
  const reset = user && (await findLiveReset(ctx, db, user.id));
  return reset && sameSecret(reset.codeHash, hashCode(ctx, code));
}

function badCode() {
  const message = "That code is wrong or has expired. Check it, or ask for a new one.";
  return unprocessable("bad_code", message, { fields: { code: message } });
}

export async function resetPassword(ctx, { email, code, password }, address) {
  const caller = callerOf(email, address);
  const user = await findByEmail(ctx.db, email);
  const fits = (db) => codeFits(ctx, db, user, code);
  if (!(await limitGuesses(ctx, CODE_GUESSES, caller, () => fits(ctx.db)))) throw badCode();

  const passwordHash = await hashPassword(password);
  const session = await withAccount(ctx, user.id, async (trx) => {
    if (!(await fits(trx))) throw badCode();
    await trx.deleteFrom("passwordResets").where("userId", "=", user.id).execute();
    await trx.deleteFrom("sessions").where("userId", "=", user.id).execute();
    return openSession(trx, ctx.clock, await updateRow(trx, "users", user.id, { passwordHash }));
  });
  await rememberOwner(ctx, caller);
  return session;
}
