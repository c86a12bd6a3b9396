import { randomInt } from "node:crypto";
import { later, MINUTE } from "../../clock.js";
import { updateRow } from "../../db/rows.js";
import { Refusal, unprocessable } from "../../errors.js";
import { sameSecret, signText } from "../../secrets.js";
import { findByEmail, hashPassword, normalEmail, openSession, signInKey } from "./accounts.js";
import { countAttempt, forgetAttempts } from "./attempts.js";
import { withAccount } from "./lock.js";

const CODE_MINUTES = 15;
const MAX_GUESSES = 5;

const hashCode = (ctx, code) => signText(ctx.config.appSecret, code.replace(/\s/g, ""));

/** Mails a code. It answers alike whether or not the email has an account. */
export async function sendResetCode(ctx, email, ip) {
  const { mail } = ctx.providers;
  if (!mail) {
    throw new Refusal(503, "mail_unavailable", "We cannot send email. Please contact support.");
  }
  await countAttempt(ctx, `reset from ${ip}`, { max: 30, minutes: 60 });
  await countAttempt(ctx, `reset ${normalEmail(email)}`, { max: 5, minutes: 60 });
  const user = await findByEmail(ctx.db, email);
  if (!user) return;

  const code = String(randomInt(1e8)).padStart(8, "0");
  const expiresAt = later(ctx.clock.now(), CODE_MINUTES * MINUTE);
  const reset = { userId: user.id, codeHash: hashCode(ctx, code), guesses: 0, expiresAt };
  await ctx.db
    .insertInto("passwordResets")
    .values(reset)
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(reset))
    .execute();
  const text =
    `Your code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\n` +
    "If you did not ask for it, your password is unchanged and you can ignore this email.";
  mail
    .send({ to: user.email, subject: "Reset your password", text })
    .catch((error) => ctx.log.error({ code: error.code }, "a reset code was not sent"));
}

const useCode = (ctx, userId, code, passwordHash) =>
  withAccount(ctx, userId, async (trx) => {
    const reset = await trx
      .updateTable("passwordResets")
      .set((row) => ({ guesses: row("guesses", "+", 1) }))
      .where("userId", "=", userId)
      .where("expiresAt", ">", ctx.clock.now())
      .where("guesses", "<", MAX_GUESSES)
      .returning("codeHash")
      .executeTakeFirst();
    if (!reset || !sameSecret(reset.codeHash, hashCode(ctx, code))) return null;
    await trx.deleteFrom("passwordResets").where("userId", "=", userId).execute();
    await trx.deleteFrom("sessions").where("userId", "=", userId).execute();
    return openSession(trx, ctx.clock, await updateRow(trx, "users", userId, { passwordHash }));
  });

export async function resetPassword(ctx, { email, code, password }, ip) {
  await countAttempt(ctx, `reset code from ${ip}`, { max: 50, minutes: 60 });
  const passwordHash = await hashPassword(password);
  const user = await findByEmail(ctx.db, email);
  const session = user && (await useCode(ctx, user.id, code, passwordHash));
  if (!session) {
    const message = "That code is wrong or has expired. Check it, or ask for a new one.";
    throw unprocessable("bad_code", message, { fields: { code: message } });
  }
  await forgetAttempts(ctx, signInKey(email));
  return session;
}
