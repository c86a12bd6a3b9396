import { BODY_LOOKS } from "../../../../app/constants/bodyTypes.js";
import { fleetFieldError } from "../../../../rules/fleet.js";
import { VEHICLE_STATUSES } from "../../../../rules/vehicle.js";
import { optionsFrom, STATUSES } from "../../constants/statuses.js";

export const BODY_OPTIONS = optionsFrom(BODY_LOOKS);

/** A form's rules for the named fields. The `optional` ones may be left empty. */
export const rulesFor = (required, optional = []) =>
  Object.fromEntries(
    [...required, ...optional].map((name) => [
      name,
      (value) =>
        optional.includes(name) && (value ?? "") === ""
          ? undefined
          : fleetFieldError(name, value?.trim?.() ?? value),
    ]),
  );

/** The entries of `values` that the agent changed, so that saving overwrites nobody else's change. */
export const editedSince = (opened, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
    ),
  );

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
      { value: "true", label: "With an offer" },
      { value: "false", label: "With no offer" },
    ],
  },
];

export const CAR_SEARCH_HINT = "Search by VIN, year, make or model";
