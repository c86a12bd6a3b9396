/** Adds a promotion that ends with the test. Unless told otherwise, it is $30 off every car. */
export async function promote(t, staff, terms) {
  const discount = !terms.percentOff && { amountOffCents: 30_00 };
  const promotion = await staff.post("/staff/promotions", {
    name: "Spring",
    ...discount,
    ...terms,
  });
  t.after(() => staff.send("POST", `/staff/promotions/${promotion.id}/end`));
  return promotion;
}

/** The price that a viewer is shown for a car, and the promotion that gives it. */
export async function offerOn(viewer, { id }) {
  const { shownMonthlyCents, offerName } = await viewer.get(`/vehicles/${id}`);
  return [shownMonthlyCents, offerName];
}

/** An available car of a market at $450 a month, with no offer and a make that no other car has. */
export async function plainCar({ guest, staff }, marketId, changes) {
  const cars = await guest.all(`/vehicles?marketId=${marketId}`);
  const { id, vin } = cars.find((car) => car.make !== car.vin);
  const plain = { make: vin, fuel: "Gasoline", monthlyCents: 450_00, driverMonthlyCents: null };
  return staff.patch(`/staff/vehicles/${id}`, { ...plain, ...changes });
}
