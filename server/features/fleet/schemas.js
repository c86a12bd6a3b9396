import { carFieldNames, FLEET_FIELDS, MAX_CAR_PHOTOS } from "../../../rules/fleet.js";
import { BODY_TYPES, VEHICLE_STATUSES } from "../../../rules/vehicle.js";
import * as s from "../../http/schema.js";

function fleetField(name) {
  const { message, ...rule } = FLEET_FIELDS[name];
  return { ...rule, description: message };
}

const fieldsNamed = (names, wrap = (schema) => schema) =>
  Object.fromEntries(names.map((name) => [name, wrap(fleetField(name))]));

export const carEssentials = {
  lotId: { ...s.id, description: "Choose a lot." },
  ...fieldsNamed(carFieldNames(({ required }) => required)),
};

export const carExtras = {
  ...fieldsNamed(
    carFieldNames(({ required }) => !required),
    s.nullable,
  ),
  photos: s.arrayOf(fleetField("photo"), { maxItems: MAX_CAR_PHOTOS }),
  status: s.oneOf(VEHICLE_STATUSES),
};

export const lotFields = fieldsNamed(["name", "address", "lat", "lng", "opensHour", "closesHour"]);

export const closedDays = s.arrayOf(
  { ...s.integer, minimum: 0, maximum: 6 },
  { uniqueItems: true, maxItems: 6, description: "Leave the lot open on one day at least." },
);

export const marketFields = {
  name: { ...s.text(60), pattern: "^\\s*[A-Za-zÀ-ÖØ-öø-ž]", description: "Enter the city's name." },
  centerLat: fleetField("lat"),
  centerLng: fleetField("lng"),
  timeZone: { ...s.text(60), description: "Choose a time zone." },
};

/** The body of a change to any of `fields`. */
export const changeOf = (fields) => s.input({}, { ...fields, seen: s.seen(Object.keys(fields)) });

export const fleetFilters = {
  q: s.text(200),
  marketId: s.marketId,
  status: s.oneOf(VEHICLE_STATUSES),
  bodyType: s.oneOf(BODY_TYPES),
  driverOffer: s.boolean,
};

export const dryRunQuery = s.query({}, { dryRun: s.oneOf(["true", "1", "false", "0", ""]) });

export const isDryRun = ({ dryRun }) => ["true", "1"].includes(dryRun);
