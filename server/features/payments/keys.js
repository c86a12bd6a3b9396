// A payment's key says what is owed and which try it is, and nothing in it is random. A database
// restored from a backup so asks for the same keys again, and the provider charges none twice.

const KEY = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):(upfront|\d{4}-\d\d-\d\d):(\d{1,6})$/;

/** Names a subscription's upfront fee, or the bill that starts on `fromDate`. */
export const debtOf = ({ subscriptionId, fromDate }) =>
  `${subscriptionId}:${fromDate ?? "upfront"}`;

export const keyOf = (debt, attempt) => `${debt}:${attempt}`;

export const refundKeyOf = ({ key, refundAttempt }) => `${key}:refund:${refundAttempt}`;

/** What a key was made from, or undefined if it is not a payment's. */
export function readKey(key) {
  const [, subscriptionId, owedFor, attempt] = KEY.exec(key) ?? [];
  if (!subscriptionId) return undefined;
  const fromDate = owedFor === "upfront" ? null : owedFor;
  return { subscriptionId, fromDate, attempt: Number(attempt) };
}
