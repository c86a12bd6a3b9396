import { VEHICLE_STATUSES } from "../../../../rules/vehicle.js";
import { optionsFrom, STATUSES } from "../../constants/statuses.js";
import { BODY_OPTIONS } from "./fleetForms.js";

export const marketChoice = (markets) => ({
  name: "marketId",
  label: "Market",
  any: "All markets",
  options: markets.options,
});

export const fleetChoices = (markets) => [
  marketChoice(markets),
  { name: "bodyType", label: "Body type", any: "All bodies", options: BODY_OPTIONS },
  {
    name: "status",
    label: "Status",
    any: "Any status",
    options: optionsFrom(STATUSES, VEHICLE_STATUSES),
  },
  {
    name: "driverOffer",
    label: "Driver offer",
    any: "Offer or not",
    options: [
      { value: "true", label: "With its own offer" },
      { value: "false", label: "With none of its own" },
    ],
  },
];

export const CAR_SEARCH_HINT = "Search by VIN, plate, year, make or model";
