import { hash, verify } from "@node-rs/argon2";
import { cleanEmail } from "../../../rules/typed-text.js";
import { DAY, HOUR, later } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { isDuplicate } from "../../db/transaction.js";
import { conflict, invalid, Refusal } from "../../errors.js";
import { randomToken, sha256 } from "../../secrets.js";
import { countAttempt } from "./attempts.js";
import { limitGuesses, PASSWORD_GUESSES, rememberOwner } from "./guesses.js";
import { withAccount } from "./lock.js";

const SESSION_LIFE_MS = { customer: 90 * DAY, staff: 12 * HOUR };
// Above what a launch event brings behind one router.
const SIGN_UPS_PER_ADDRESS = { max: 5000, minutes: 60 };
// One of OWASP's settings. Above 32 MB, glibc gives the memory back when a hash is done.
const ARGON2_COST = { memoryCost: 46 * 1024, timeCost: 1 };

export const normalEmail = (email) => cleanEmail(email).toLowerCase();

export const callerOf = (email, address) => ({ email: normalEmail(email), address });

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
    name,
    email: normalEmail(email),
    phone,
    marketId,
    passwordHash: await hashPassword(password),
    createdAt: ctx.clock.now(),
  }).catch((error) => {
    if (!isDuplicate(error, "users_email_key")) throw error;
    const message = "An account with this email already exists. Sign in instead.";
    throw conflict("email_taken", message, { fields: { email: message } });
  });
}

export async function signUp(ctx, details, address) {
  await countAttempt(ctx, `sign-up ${address}`, SIGN_UPS_PER_ADDRESS);
  const user = await createUser(ctx, details);
  await rememberOwner(ctx, callerOf(user.email, address));
  return openSession(ctx.db, ctx.clock, user);
}

/** Where an alias makes an email name several accounts, the password chooses among them. */
async function findByPassword(db, email, password) {
  const users = await db
    .selectFrom("users")
    .selectAll()
    .where((row) => row.or([row("email", "=", email), row("emailAlias", "=", email)]))
    .orderBy("emailAlias", (order) => order.nullsFirst())
    .execute();
  // As slow as a real check, so that timing does not tell who has an account.
  if (users.length === 0) await hashPassword(password);
  for (const user of users) {
    if (await verify(user.passwordHash, password.normalize("NFKC"))) return user;
  }
  return undefined;
}

export async function signIn(ctx, { email, password }, address) {
  const caller = callerOf(email, address);
  const user = await limitGuesses(ctx, PASSWORD_GUESSES, caller, () =>
    findByPassword(ctx.db, caller.email, password),
  );
  const wrong = new Refusal(401, "wrong_credentials", "That email and password do not match.");
  if (!user) throw wrong;
  await rememberOwner(ctx, caller);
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
    return updateRow(trx, "users", userId, { name: user.name, ...changes });
  });
