// What the demo fleet is made of. `monthly` is in dollars for a 2025 car; `maker` starts its VINs.
const model = (make, name, trim, bodyType, monthly, maker, more) => ({
  make,
  model: name,
  trim,
  bodyType,
  monthly,
  maker,
  transmission: "Automatic",
  drivetrain: "FWD",
  fuel: "Gasoline",
  mpg: null,
  rangeMiles: null,
  seats: 5,
  ...more,
});
const HYBRID = { fuel: "Hybrid" };
const ELECTRIC = { fuel: "Electric" };

/** Always within the default approval limit. */
export const EVERYDAY_MODELS = [
  model("Toyota", "Corolla", "LE", "sedan", 369, "5YF", { mpg: 35 }),
  model("Honda", "Civic", "Sport", "sedan", 389, "2HG", { mpg: 33 }),
  model("Hyundai", "Elantra", "SEL", "sedan", 349, "KMH", { mpg: 34 }),
  model("Nissan", "Sentra", "SV", "sedan", 329, "3N1", { mpg: 34 }),
  model("Toyota", "Camry Hybrid", "LE", "sedan", 459, "4T1", { mpg: 51, ...HYBRID }),
  model("Honda", "Accord", "EX", "sedan", 469, "1HG", { mpg: 32 }),
  model("Kia", "K5", "GT-Line", "sedan", 419, "5XX", { mpg: 29 }),
  model("Toyota", "Prius", "XLE", "hatchback", 429, "JTD", { mpg: 52, ...HYBRID }),
  model("Mazda", "Mazda3", "Preferred", "hatchback", 379, "JM1", { mpg: 30 }),
  model("Nissan", "Leaf", "SV Plus", "hatchback", 339, "1N4", { rangeMiles: 212, ...ELECTRIC }),
  model("Subaru", "Impreza", "Sport", "hatchback", 359, "JF1", { drivetrain: "AWD", mpg: 30 }),
  model("Kia", "Soul", "LX", "hatchback", 319, "KND", { mpg: 30 }),
  model("Honda", "CR-V", "EX", "suv", 489, "7FA", { drivetrain: "AWD", mpg: 29 }),
  model("Toyota", "RAV4", "XLE", "suv", 479, "2T3", { drivetrain: "AWD", mpg: 29 }),
  model("Mazda", "CX-5", "Select", "suv", 459, "JM3", { drivetrain: "AWD", mpg: 26 }),
  model("Chevrolet", "Equinox", "LT", "suv", 409, "3GN", { mpg: 27 }),
  model("Hyundai", "Tucson", "SEL", "suv", 439, "5NM", { drivetrain: "AWD", mpg: 26 }),
  model("Subaru", "Outback", "Premium", "wagon", 479, "4S4", { drivetrain: "AWD", mpg: 28 }),
  model("Ford", "Maverick", "XLT", "truck", 449, "3FT", { mpg: 37, ...HYBRID }),
  model("Subaru", "BRZ", "Limited", "coupe", 489, "JF1", {
    drivetrain: "RWD",
    mpg: 22,
    seats: 4,
    transmission: "Manual",
  }),
  model("Chrysler", "Voyager", "LX", "minivan", 499, "2C4", { mpg: 22, seats: 7 }),
];

/** Always above it. */
export const PREMIUM_MODELS = [
  model("Tesla", "Model 3", "Long Range", "sedan", 649, "5YJ", {
    drivetrain: "AWD",
    rangeMiles: 341,
    ...ELECTRIC,
  }),
  model("BMW", "330i", "xDrive", "sedan", 719, "3MW", { drivetrain: "AWD", mpg: 28 }),
  model("Volkswagen", "Golf GTI", "SE", "hatchback", 589, "WVW", { mpg: 27 }),
  model("Kia", "Telluride", "EX", "suv", 689, "5XY", { drivetrain: "AWD", mpg: 20, seats: 8 }),
  model("Jeep", "Grand Cherokee", "4xe", "suv", 669, "1C4", {
    drivetrain: "4WD",
    mpg: 23,
    rangeMiles: 26,
    fuel: "Plug-in hybrid",
  }),
  model("Honda", "Odyssey", "EX-L", "minivan", 639, "5FN", { mpg: 22, seats: 8 }),
  model("Toyota", "Sienna", "XLE", "minivan", 679, "5TD", { mpg: 36, seats: 8, ...HYBRID }),
  model("Ford", "F-150", "XLT", "truck", 749, "1FT", { drivetrain: "4WD", mpg: 20 }),
  model("Toyota", "Tacoma", "SR5", "truck", 629, "3TM", { drivetrain: "4WD", mpg: 21 }),
  model("BMW", "430i", "M Sport", "convertible", 799, "WBA", {
    drivetrain: "RWD",
    mpg: 28,
    seats: 4,
  }),
  model("Volvo", "V60 Cross Country", "Plus", "wagon", 709, "YV4", { drivetrain: "AWD", mpg: 27 }),
  model("Audi", "A4 allroad", "Premium", "wagon", 739, "WA1", { drivetrain: "AWD", mpg: 26 }),
];

/** At fixed prices in every market, to show the limit: one is over it, and two only for non-drivers. */
export const SHOWCASE_MODELS = [
  model("Ford", "Mustang", "EcoBoost", "coupe", 600, "1FA", {
    drivetrain: "RWD",
    mpg: 26,
    seats: 4,
  }),
  model("Toyota", "Highlander", "XLE", "suv", 549, "5TD", {
    drivetrain: "AWD",
    mpg: 24,
    seats: 7,
    driverMonthly: 489,
  }),
  model("Kia", "Carnival", "LX", "minivan", 559, "KND", { mpg: 21, seats: 7, driverMonthly: 499 }),
];
