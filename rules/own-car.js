/** A car at the price of the viewer's own subscription to it, which is then its `own`. */
export function asOwnCar(vehicle, subscription) {
  if (!vehicle || subscription?.vehicleId !== vehicle.id) return vehicle;
  const { upfrontCents, monthlyCents, standardMonthlyCents, priceBasis, offerName } = subscription;
  const driverOffer = priceBasis === "driver";
  return {
    ...vehicle,
    own: subscription,
    upfrontCents,
    monthlyCents: standardMonthlyCents,
    shownMonthlyCents: monthlyCents,
    driverOffer,
    driverMonthlyCents: driverOffer ? monthlyCents : null,
    offerName,
    offerEndsOn: null,
  };
}
