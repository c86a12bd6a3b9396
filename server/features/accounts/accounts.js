import { hash, verify } from "@node-rs/argon2";
import { DAY, HOUR, later } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { isDuplicate } from "../../db/transaction.js";
import { conflict, invalid, Refusal } from "../../errors.js";
import { randomToken, sha256 } from "../../secrets.js";
import { countAttempt, forgetAttempts } from "./attempts.js";
import { withAccount } from "./lock.js";

const SESSION_LIFE_MS = { customer: 90 * DAY, staff: 12 * HOUR };
// One of OWASP's settings. Above 32 MB, glibc gives the memory back when a hash is done.
const ARGON2_COST = { memoryCost: 46 * 1024, timeCost: 1 };

export const normalEmail = (email) => email.trim().toLowerCase();

// The same password typed on two keyboards can differ in how its accents are encoded.
export const hashPassword = (password) => hash(password.normalize("NFKC"), ARGON2_COST);

export const findByEmail = (db, email) =>
  db.selectFrom("users").selectAll().where("email", "=", normalEmail(email)).executeTakeFirst();

export async function requireMarket(db, marketId) {
  const market = await findRow(db, "markets", marketId);
  if (!market) throw invalid("marketId", "Choose a market from the list.");
  return market;
}

export async function openSession(db, clock, user) {
  const token = randomToken();
  const expiresAt = later(clock.wall(), SESSION_LIFE_MS[user.role]);
  await insertRow(db, "sessions", { tokenHash: sha256(token), userId: user.id, expiresAt });
  return { token, user };
}

export async function createUser(ctx, { name, email, password, phone, marketId, role }) {
  if (marketId != null) await requireMarket(ctx.db, marketId);
  return insertRow(ctx.db, "users", {
    role,
    name: name.trim(),
    email: normalEmail(email),
    phone: phone?.trim(),
    marketId,
    passwordHash: await hashPassword(password),
    createdAt: ctx.clock.now(),
  }).catch((error) => {
    if (!isDuplicate(error, "users_email_key")) throw error;
    const message = "An account with this email already exists. Sign in instead.";
    throw conflict("email_taken", message, { fields: { email: message } });
  });
}

export async function signUp(ctx, details, ip) {
  await countAttempt(ctx, `sign-up ${ip}`, { max: 30, minutes: 60 });
  return openSession(ctx.db, ctx.clock, await createUser(ctx, details));
}

async function passwordFits(user, password) {
  if (user) return verify(user.passwordHash, password.normalize("NFKC"));
  // As slow as a real check, so that timing does not tell who has an account.
  await hashPassword(password);
  return false;
}

export const signInKey = (email) => `sign-in ${normalEmail(email)}`;

export async function signIn(ctx, { email, password }, ip) {
  await countAttempt(ctx, `sign-in from ${ip}`, { max: 100, minutes: 15 });
  await countAttempt(ctx, signInKey(email), { max: 10, minutes: 15 });
  const user = await findByEmail(ctx.db, email);
  const wrong = new Refusal(401, "wrong_credentials", "That email and password do not match.");
  if (!(await passwordFits(user, password))) throw wrong;
  await forgetAttempts(ctx, signInKey(email));
  return withAccount(ctx, user.id, (trx, current) => {
    if (current.passwordHash !== user.passwordHash) throw wrong;
    return openSession(trx, ctx.clock, current);
  });
}

export const signOut = (ctx, tokenHash) =>
  ctx.db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();

export const updateProfile = (ctx, userId, changes) =>
  withAccount(ctx, userId, async (trx, user) => {
    if (changes.marketId != null) await requireMarket(trx, changes.marketId);
    return updateRow(trx, "users", userId, {
      ...changes,
      name: (changes.name ?? user.name).trim(),
      phone: changes.phone?.trim(),
    });
  });
