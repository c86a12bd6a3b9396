// Bounds what strangers can try against an account, without letting them lock its owner out.
// Each address has its own allowance for each account. The wider limits, on an account from
// everywhere and on an address against everyone, spare the addresses that the owner has used.
import { addToCount, forgetAttempts, readCounts, tooManyAttempts } from "./attempts.js";

const FAMILIAR_MINUTES = 90 * 24 * 60;

export const PASSWORD_GUESSES = {
  name: "password",
  own: { max: 10, minutes: 15 },
  account: { max: 100, minutes: 60 },
  address: { max: 1000, minutes: 15 },
};
export const CODE_GUESSES = {
  name: "code",
  own: { max: 5, minutes: 15 },
  account: { max: 50, minutes: 60 },
  address: { max: 1000, minutes: 60 },
};
export const CODE_MAILS = {
  name: "code mail",
  own: { max: 5, minutes: 60 },
  account: { max: 20, minutes: 60 },
  address: { max: 1000, minutes: 60 },
};

const familiarKey = ({ email, address }) => `familiar ${address} ${email}`;
const ownKey = ({ name }, { email, address }) => `${name} from ${address} for ${email}`;

/** For when `caller` has shown that the account is theirs. */
export async function rememberOwner(ctx, caller) {
  if (ctx.config.rateLimits === "off") return;
  await forgetAttempts(ctx, ownKey(PASSWORD_GUESSES, caller));
  await addToCount(ctx, familiarKey(caller), FAMILIAR_MINUTES, 0);
}

async function limitsWithRoom(ctx, kind, caller) {
  const all = [
    { ...kind.own, key: ownKey(kind, caller) },
    { ...kind.address, key: `${kind.name} from ${caller.address}` },
    { ...kind.account, key: `${kind.name} for ${caller.email}` },
  ];
  const [familiar, ...counts] = await readCounts(ctx, [
    familiarKey(caller),
    ...all.map(({ key }) => key),
  ]);
  const limits = familiar ? all.slice(0, 1) : all;
  const spent = counts.find((counted, index) => counted?.count >= limits[index]?.max);
  if (spent) throw tooManyAttempts(ctx, spent);
  return limits;
}

/**
 * Answers `check()` for a `caller` of `{ email, address }`. Only a falsy answer, a wrong guess, is
 * counted. Past a limit, right and wrong are refused alike.
 */
export async function limitGuesses(ctx, kind, caller, check) {
  if (ctx.config.rateLimits === "off") return check();
  const limits = await limitsWithRoom(ctx, kind, caller);
  const answer = await check();
  const amount = answer ? 0 : 1;
  // A right guess queues for the same rows, so guesses sent all at once gain nothing.
  for (const { key, max, minutes } of limits) {
    const counted = await addToCount(ctx, key, minutes, amount);
    if (counted.count - amount >= max) throw tooManyAttempts(ctx, counted);
  }
  return answer;
}

/** The same limits on something of which every use counts. */
export const limitUses = (ctx, kind, caller) => limitGuesses(ctx, kind, caller, () => false);
