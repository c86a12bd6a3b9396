import { BODY_TYPES, VEHICLE_STATUSES } from "../../../rules/vehicle.js";
import * as s from "../../http/schema.js";

export const Market = s.record({
  id: s.string,
  name: s.string,
  status: s.oneOf(["live", "coming_soon"]),
  centerLat: s.number,
  centerLng: s.number,
  timeZone: s.string,
  today: s.day,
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
  vehicleCount: s.integer,
  fromCents: s.nullable(s.integer),
});

export const vehicleDescription = {
  vin: s.string,
  marketId: s.string,
  lotId: s.id,
  make: s.string,
  model: s.string,
  year: s.integer,
  mileage: s.integer,
  bodyType: s.oneOf(BODY_TYPES),
  color: s.nullable(s.string),
  photos: s.arrayOf(s.string),
};

export const Vehicle = s.record({
  id: s.id,
  ...vehicleDescription,
  lotName: s.string,
  transmission: s.nullable(s.string),
  fuel: s.nullable(s.string),
  seats: s.nullable(s.integer),
  upfrontCents: s.integer,
  monthlyCents: s.integer,
  shownMonthlyCents: s.integer,
  driverOffer: s.boolean,
  driverMonthlyCents: s.nullable(s.integer),
  status: s.oneOf(VEHICLE_STATUSES),
});

const priceBound = { type: "integer", minimum: 0, maximum: 2 ** 31 - 1 };

export const vehicleFilters = {
  bodyType: s.oneOf(BODY_TYPES),
  minCents: priceBound,
  maxCents: priceBound,
  driverOffer: s.boolean,
  lotId: s.id,
};
