import { HOUR, later, MINUTE } from "../../clock.js";
import { Refusal } from "../../errors.js";

const SHEET_OPEN_MS = HOUR;

export const providerUnavailable = () =>
  new Refusal(
    503,
    "provider_unavailable",
    "The payment provider is not answering. Please try again: a payment is taken only once.",
  );

/** Answers null when the provider did not answer, which never means that nothing happened. */
export async function askProvider(ctx, ask) {
  try {
    return await ask(ctx.providers.payments);
  } catch (err) {
    ctx.log.warn({ err }, "the payment provider did not answer");
    return null;
  }
}

/** When to ask again about something unsettled: soon at first, then less and less often. */
export function nextCheck(ctx, since) {
  const now = ctx.clock.now();
  return later(now, Math.min(Math.max((now - since) / 2, MINUTE), 6 * HOUR));
}

/** Whether a sheet that is still open has been left for good. */
export const isForsaken = (ctx, { createdAt }) => ctx.clock.now() - createdAt > SHEET_OPEN_MS;

export const methodColumns = ({ method, customerRef }) => ({
  methodRef: method.ref,
  methodKind: method.kind,
  methodLabel: method.label,
  paymentCustomerId: customerRef,
});
