/**
 * Which step of checkout a subscription shows. Once `timeUp`, a signed one is only "closing": a
 * payment from the last second may have landed, and the server alone can say.
 */
export function checkoutStep({ state, upfrontPayment }, timeUp) {
  if (state === "cancelled") return "ended";
  if (state === "draft") return timeUp ? "ended" : "review";
  if (state !== "signed") return "paid";
  if (upfrontPayment?.processing) return "debit";
  return timeUp ? "closing" : "pay";
}
