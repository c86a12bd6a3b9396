import { randomInt } from "node:crypto";

export const FLEET_HEADER = "vin,market,lot,make,model,year,mileage,body_type,upfront,monthly";

let serial = randomInt(1e9);

export const newVin = () => `TEST${String((serial += 1)).padStart(13, "0")}`;

/** One line of a fleet file, with any cells that differ from a new Camry's. */
export const fleetRow = (cells) =>
  Object.values({
    vin: newVin(),
    market: "Chicago",
    lot: "West Loop",
    make: "Toyota",
    model: "Camry",
    year: 2023,
    mileage: 21450,
    bodyType: "sedan",
    upfront: 699,
    monthly: 469,
    ...cells,
  }).join(",");

export const fleetFile = (rows, header = FLEET_HEADER) => [header, ...rows].join("\n");

/** Answers `{ status, body }`. */
export const sendFleet = (caller, file, { dryRun = false } = {}) =>
  caller.send("POST", `/staff/fleet-imports?dryRun=${dryRun}`, file, {
    "content-type": "text/csv",
  });
