import { carFieldNames, mapCarFields } from "../../../rules/fleet.js";
import { BODY_TYPES, FUELS, MAX_SEARCH_LENGTH, VEHICLE_STATUSES } from "../../../rules/vehicle.js";
import * as s from "../../http/schema.js";

export const Market = s.record({
  id: s.string,
  name: s.string,
  status: s.oneOf(["live", "coming_soon"]),
  centerLat: s.number,
  centerLng: s.number,
  timeZone: s.string,
  today: s.day,
  maxDriverSavingCents: s.nullable(s.integer),
});

export const Lot = s.record({
  id: s.id,
  marketId: s.string,
  name: s.string,
  address: s.string,
  lat: s.number,
  lng: s.number,
  hours: s.string,
  opensHour: s.integer,
  closesHour: s.integer,
  closedDays: s.arrayOf(s.integer),
  retired: s.boolean,
  vehicleCount: s.integer,
  fromCents: s.nullable(s.integer),
});

const carFields = (test) =>
  mapCarFields(carFieldNames(test), ({ rule, required }) => {
    const schema = rule.enum ? s.oneOf(rule.enum) : s[rule.type];
    return required ? schema : s.nullable(schema);
  });

export const vehicleDescription = {
  marketId: s.string,
  lotId: s.id,
  ...carFields(({ inContract }) => inContract),
  photos: s.arrayOf(s.string),
};

const listing = {
  id: s.id,
  ...vehicleDescription,
  ...carFields(({ secret }) => !secret),
  lotName: s.string,
  shownMonthlyCents: s.integer,
  driverOffer: s.boolean,
  status: s.oneOf(VEHICLE_STATUSES),
};

export const Vehicle = s.record({
  ...listing,
  fuelKind: s.nullable(s.oneOf(FUELS)),
  offerName: s.nullable(s.string),
  offerEndsOn: s.nullable(s.day),
});

export const StaffVehicle = s.record({
  ...listing,
  ...carFields(),
  promotionId: s.nullable(s.id),
  promotionName: s.nullable(s.string),
  promotionMonthlyCents: s.nullable(s.integer),
});

const priceBound = { type: "integer", minimum: 0, maximum: 2 ** 31 - 1 };

export const vehicleFilters = {
  q: { ...s.text(MAX_SEARCH_LENGTH), pattern: "^[^\\x00]*$" },
  bodyType: s.oneOf(BODY_TYPES),
  fuel: s.oneOf(FUELS),
  minSeats: { type: "integer", minimum: 1, maximum: 99 },
  minCents: priceBound,
  maxCents: priceBound,
  driverOffer: s.boolean,
  lotId: s.id,
};
