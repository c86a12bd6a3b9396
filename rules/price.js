/** The one price rule: what this viewer pays a month, the standard price, and why. */
export function priceFor(vehicle, driverLinked) {
  const standardMonthlyCents = vehicle.monthlyCents;
  return driverLinked && vehicle.driverMonthlyCents != null
    ? { monthlyCents: vehicle.driverMonthlyCents, standardMonthlyCents, basis: "driver" }
    : { monthlyCents: standardMonthlyCents, standardMonthlyCents, basis: "standard" };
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
