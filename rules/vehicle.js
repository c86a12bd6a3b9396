export const BODY_TYPES = [
  "sedan",
  "suv",
  "hatchback",
  "minivan",
  "truck",
  "coupe",
  "wagon",
  "convertible",
];

/** Each kind of fuel and its label. The database reads a car's typed `fuel` into its `fuelKind`. */
export const FUEL_LABELS = {
  gasoline: "Gasoline",
  hybrid: "Hybrid",
  "plug-in hybrid": "Plug-in hybrid",
  electric: "Electric",
  diesel: "Diesel",
};
export const FUELS = Object.keys(FUEL_LABELS);

/** The kind of fuel with this name in any letter case, or undefined. */
export const fuelNamed = (name) => FUELS.find((fuel) => fuel === String(name).toLowerCase());

export const fuelLabel = ({ fuelKind, fuel }) => FUEL_LABELS[fuelKind] ?? fuel;

export const MAX_SEARCH_LENGTH = 100;

export const VEHICLE_STATUSES = ["available", "held", "subscribed", "in_service", "retired"];

export const vehicleName = ({ year, make, model }) => `${year} ${make} ${model}`;

export const formatMiles = (miles) => `${miles.toLocaleString("en-US")} mi`;
