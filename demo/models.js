// What the demo fleet is made of. `monthly` is in dollars for a 2025 car; `maker` starts its VINs.
const model = (make, name, bodyType, monthly, maker, more) => ({
  make,
  model: name,
  bodyType,
  monthly,
  maker,
  transmission: "Automatic",
  fuel: "Gasoline",
  seats: 5,
  ...more,
});
const HYBRID = { fuel: "Hybrid" };
const ELECTRIC = { fuel: "Electric" };

/** Always within the default approval limit. */
export const EVERYDAY_MODELS = [
  model("Toyota", "Corolla", "sedan", 369, "5YF"),
  model("Honda", "Civic", "sedan", 389, "2HG"),
  model("Hyundai", "Elantra", "sedan", 349, "KMH"),
  model("Nissan", "Sentra", "sedan", 329, "3N1"),
  model("Toyota", "Camry Hybrid", "sedan", 459, "4T1", HYBRID),
  model("Honda", "Accord", "sedan", 469, "1HG"),
  model("Kia", "K5", "sedan", 419, "5XX"),
  model("Toyota", "Prius", "hatchback", 429, "JTD", HYBRID),
  model("Mazda", "Mazda3", "hatchback", 379, "JM1"),
  model("Nissan", "Leaf", "hatchback", 339, "1N4", ELECTRIC),
  model("Subaru", "Impreza", "hatchback", 359, "JF1"),
  model("Kia", "Soul", "hatchback", 319, "KND"),
  model("Honda", "CR-V", "suv", 489, "7FA"),
  model("Toyota", "RAV4", "suv", 479, "2T3"),
  model("Mazda", "CX-5", "suv", 459, "JM3"),
  model("Chevrolet", "Equinox", "suv", 409, "3GN"),
  model("Hyundai", "Tucson", "suv", 439, "5NM"),
  model("Subaru", "Outback", "wagon", 479, "4S4"),
  model("Ford", "Maverick", "truck", 449, "3FT", HYBRID),
  model("Subaru", "BRZ", "coupe", 489, "JF1", { seats: 4, transmission: "Manual" }),
  model("Chrysler", "Voyager", "minivan", 499, "2C4", { seats: 7 }),
];

/** Always above it. */
export const PREMIUM_MODELS = [
  model("Tesla", "Model 3", "sedan", 649, "5YJ", ELECTRIC),
  model("BMW", "330i", "sedan", 719, "3MW"),
  model("Volkswagen", "Golf GTI", "hatchback", 589, "WVW"),
  model("Kia", "Telluride", "suv", 689, "5XY", { seats: 8 }),
  model("Jeep", "Grand Cherokee", "suv", 669, "1C4"),
  model("Honda", "Odyssey", "minivan", 639, "5FN", { seats: 8 }),
  model("Toyota", "Sienna", "minivan", 679, "5TD", { seats: 8, ...HYBRID }),
  model("Ford", "F-150", "truck", 749, "1FT"),
  model("Toyota", "Tacoma", "truck", 629, "3TM"),
  model("BMW", "430i", "coupe", 799, "WBA", { seats: 4 }),
  model("Volvo", "V60 Cross Country", "wagon", 709, "YV4"),
  model("Audi", "A4 allroad", "wagon", 739, "WA1"),
];

/** At fixed prices in every market, to show the limit: one is over it, and two only for non-drivers. */
export const SHOWCASE_MODELS = [
  model("Ford", "Mustang", "coupe", 600, "1FA", { seats: 4 }),
  model("Toyota", "Highlander", "suv", 549, "5TD", { seats: 7, driverMonthly: 489 }),
  model("Kia", "Carnival", "minivan", 559, "KND", { seats: 7, driverMonthly: 499 }),
];
