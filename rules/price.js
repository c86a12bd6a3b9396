/** The one price rule: what this viewer pays a month, the standard price, and why. */
export function priceFor(vehicle, driverLinked) {
  const standardMonthlyCents = vehicle.monthlyCents;
  const offerCents = driverLinked && (vehicle.promotionMonthlyCents ?? vehicle.driverMonthlyCents);
  const promoted = offerCents ? vehicle : {};
  return {
    monthlyCents: offerCents || standardMonthlyCents,
    standardMonthlyCents,
    basis: offerCents ? "driver" : "standard",
    promotionId: promoted.promotionId ?? null,
    offerName: promoted.promotionName ?? null,
    offerEndsOn: promoted.promotionEndsOn ?? null,
  };
}

// In hundredths of a percent, so that the arithmetic is exact and rounds once, half up.
const discounted = (cents, { amountOffCents, percentOff }) =>
  amountOffCents
    ? cents - amountOffCents
    : Math.round((cents * (10_000 - Math.round(percentOff * 100))) / 10_000);

const NEVER = "9999-12-31";

/**
 * Of the running promotions that cover a car, the one that gives it the lowest price, as the fields
 * that the car then carries. Nothing stacks. A tie goes to the car's own offer, then to the
 * promotion that lasts longest, then to the first.
 */
export function bestPromotion({ monthlyCents, driverMonthlyCents }, promotions) {
  const [best] = promotions
    .map((promotion) => ({ ...promotion, cents: discounted(monthlyCents, promotion) }))
    .filter(({ cents }) => isValidDriverPrice(cents, driverMonthlyCents ?? monthlyCents))
    .sort((a, b) => a.cents - b.cents || (b.endsOn ?? NEVER).localeCompare(a.endsOn ?? NEVER));
  return {
    promotionId: best?.id ?? null,
    promotionMonthlyCents: best?.cents ?? null,
    promotionName: best?.name ?? null,
    promotionEndsOn: best?.endsOn ?? null,
  };
}

export const isValidDriverPrice = (driverMonthlyCents, monthlyCents) =>
  driverMonthlyCents > 0 && driverMonthlyCents < monthlyCents;

/** How far a monthly price is above an approved limit; zero when it fits. */
export const centsOverLimit = (monthlyCents, limitCents) => Math.max(0, monthlyCents - limitCents);

export const weeklyCents = (monthlyCents) => Math.round((monthlyCents * 12) / 52);

/** What a linked driver gains on a car with an offer. `limitCents` is null until approval. */
export function offerTerms(vehicle, limitCents) {
  const { monthlyCents, standardMonthlyCents } = priceFor(vehicle, true);
  const fits = (cents) => limitCents != null && centsOverLimit(cents, limitCents) === 0;
  return {
    savingCents: standardMonthlyCents - monthlyCents,
    weeklyCents: weeklyCents(monthlyCents),
    unlockedByOffer: fits(monthlyCents) && !fits(standardMonthlyCents),
  };
}
