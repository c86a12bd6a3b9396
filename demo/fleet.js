// The demo's lots and cars. Every choice comes from a hash of its name, so each start sees the same.
import { createHash } from "node:crypto";
import { VIEW_NAMES } from "./cars/draw-car.js";
import { PAINTS } from "./cars/paints.js";
import { LOTS_BY_MARKET } from "./lots.js";
import { EVERYDAY_MODELS, PREMIUM_MODELS, SHOWCASE_MODELS } from "./models.js";

const NEWEST_YEAR = 2025;
const DOLLARS_LESS_A_YEAR = 20;
const HOURS = [
  { hours: "Daily 9 AM – 6 PM", opensHour: 9, closesHour: 18 },
  { hours: "Daily 8 AM – 7 PM", opensHour: 8, closesHour: 19 },
  { hours: "Daily 9 AM – 7 PM", opensHour: 9, closesHour: 19 },
];
const PAINT_NAMES = Object.keys(PAINTS);
const VIN_YEARS = { 2022: "N", 2023: "P", 2024: "R", 2025: "S" };
const VIN_LETTERS = "ABCDEFGHJKLMNPRSTUVWXYZ";
const VIN_LETTER_VALUES = "12345678123457923456789";
const VIN_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

const hash = (name) => createHash("sha256").update(name).digest("hex");
const numberBelow = (limit, name) => parseInt(hash(name).slice(0, 8), 16) % limit;

const stableUuid = (name) =>
  hash(name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

function makeVin({ maker, model }, year, serial) {
  const letter = (place) => VIN_LETTERS[numberBelow(VIN_LETTERS.length, `${model} ${place}`)];
  const start = `${maker}${letter(1)}${letter(2)}${numberBelow(10, model)}${letter(3)}${letter(4)}`;
  const end = `${VIN_YEARS[year]}${letter(5)}${serial}`;
  const sum = [...`${start}0${end}`].reduce((total, character, index) => {
    const value = VIN_LETTER_VALUES[VIN_LETTERS.indexOf(character)] ?? character;
    return total + Number(value) * VIN_WEIGHTS[index];
  }, 0);
  return `${start}${"0123456789X"[sum % 11]}${end}`;
}

function makePlate(name) {
  const letter = (place) => VIN_LETTERS[numberBelow(VIN_LETTERS.length, `${name} plate ${place}`)];
  return `${[1, 2, 3].map(letter).join("")}-${1000 + numberBelow(9000, `${name} plate`)}`;
}

function pricesFor(spec, age, hasOffer) {
  const isShowcase = SHOWCASE_MODELS.includes(spec);
  const monthly = isShowcase ? spec.monthly : spec.monthly - age * DOLLARS_LESS_A_YEAR;
  const offer = hasOffer ? monthly - Math.round(monthly * 0.013) * 10 : null;
  const driverMonthly = isShowcase ? spec.driverMonthly : offer;
  return {
    upfrontCents: (Math.round((monthly * 1.5) / 50) * 50 - 1) * 100,
    monthlyCents: monthly * 100,
    driverMonthlyCents: driverMonthly ? driverMonthly * 100 : null,
  };
}

function marketVehicles(marketId, lots, marketIndex) {
  return [...EVERYDAY_MODELS, ...PREMIUM_MODELS, ...SHOWCASE_MODELS].map((spec, index) => {
    const { maker, monthly, driverMonthly, ...facts } = spec;
    const { model, bodyType } = facts;
    const choose = (what, limit) => numberBelow(limit, `${marketId} ${model} ${what}`);
    const age = choose("age", 4);
    const year = NEWEST_YEAR - age;
    const paint = PAINT_NAMES[(index * 3 + marketIndex) % PAINT_NAMES.length];
    // Ride-hailing needs four doors and a back seat for passengers.
    const hasOffer =
      !["coupe", "convertible", "truck"].includes(bodyType) && (index + marketIndex) % 2 === 0;
    return {
      vin: makeVin(spec, year, 204_000 + marketIndex * 1_000 + index * 13),
      marketId,
      lotId: lots[index % lots.length].id,
      ...facts,
      year,
      mileage: 6_000 + age * 10_500 + choose("mileage", 9_000),
      color: PAINTS[paint].label,
      plate: makePlate(`${marketId} ${model}`),
      photos: VIEW_NAMES.map((view) => `/demo/cars/${bodyType}-${paint}-${view}.svg`),
      ...pricesFor(spec, age, hasOffer),
    };
  });
}

const marketLots = (marketId) =>
  LOTS_BY_MARKET[marketId].map(([name, address, lat, lng], index) => ({
    id: stableUuid(`${marketId} ${name}`),
    marketId,
    name,
    address,
    lat,
    lng,
    ...HOURS[index],
  }));

export function demoFleet() {
  const marketIds = Object.keys(LOTS_BY_MARKET);
  return {
    lots: marketIds.flatMap(marketLots),
    vehicles: marketIds.flatMap((id, index) => marketVehicles(id, marketLots(id), index)),
  };
}
