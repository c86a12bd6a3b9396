import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { formatExactMoney } from "../../../../rules/money.js";
import { FLEET_HEADER, fleetFile, fleetRow } from "../../../testing/fleet.js";
import { csvRows } from "./csv.js";
import { readCars } from "./read-file.js";
import { SAMPLE_FILE } from "./routes.js";
import { BadValue, readCents, readMiles } from "../../../../rules/typed-values.js";

const market = (name, ...lots) => ({
  id: name,
  name,
  lots: lots.map((lot) => ({ id: lot, name: lot })),
});
const markets = [
  market("Chicago", "West Loop", "Logan Square", "Midway"),
  market("Dallas", "Love Field"),
  market("Denver", "RiNo"),
  market("Los Angeles", "Culver City"),
];

const read = (file, choices) => readCars(csvRows(Buffer.from(file)), markets, choices);
const problemsIn = (file) =>
  read(file).rows.flatMap(({ row, problems }) => problems.map((text) => `${row}: ${text}`));

const SAMPLE = fs.readFileSync(SAMPLE_FILE, "utf8");
const withHeader = (change) => SAMPLE.replace(/.*/, change);
const semicolons = SAMPLE.replaceAll(",", ";");

const SAME_AS_THE_SAMPLE = {
  "a byte order mark": `\ufeff${SAMPLE}`,
  CRLF: SAMPLE.replaceAll("\n", "\r\n"),
  CR: SAMPLE.replaceAll("\n", "\r"),
  "Windows-1252": Buffer.from(SAMPLE, "latin1"),
  "UTF-16 with tabs": Buffer.from(`\ufeff${SAMPLE.replaceAll(",", "\t")}`, "utf16le"),
  "big-endian UTF-16": Buffer.from(`\ufeff${SAMPLE}`, "utf16le").swap16(),
  "decomposed accents": SAMPLE.normalize("NFD"),
  "semicolons and decimal commas": semicolons.replaceAll(".", ","),
  "a title with commas above semicolons": `Fleet, by make, model, year\n\n${semicolons}`,
  "empty rows": SAMPLE.replaceAll("\n", "\n,,,\n \n"),
  "headers as people write them": withHeader((line) =>
    line.toUpperCase().replaceAll("_", " ").replaceAll(",", " , "),
  ),
  "dollar signs and thousands": SAMPLE.replace(
    /(\d?)(\d{3}\.\d\d)/g,
    (_, high, low) => `"$${high && `${high},`}${low}"`,
  ),
  "a separator ending every row": SAMPLE.replaceAll("\n", ",\n").replace(",\n", "\n"),
  "other letter case": SAMPLE.replace("Chicago,West Loop", "CHICAGO,west loop").replace(
    "suv",
    "SUV",
  ),
};

for (const [name, file] of Object.entries(SAME_AS_THE_SAMPLE)) {
  test(`a file with ${name} reads as the clean one does`, () => {
    const contents = (source) => read(source).rows.map(({ row, ...rest }) => rest);
    const cars = contents(file);
    assert.deepEqual(cars, contents(SAMPLE));
    assert.deepEqual(
      cars.flatMap(({ problems }) => problems),
      [],
    );
    assert.deepEqual([cars[5].values.model, cars[5].values.upfrontCents], ["C 300 Coupé", 1499_00]);
  });
}

test("rows are numbered as a spreadsheet shows them", () => {
  const rows = [fleetRow({ model: '"Camry\nHybrid"' }), "", ",,,", fleetRow({ year: "soon" })];
  const file = `"Our\nfleet"\n\n${fleetFile(rows)}`;
  const expected = ["7: year is “soon”. Write a number, like 2024."];
  assert.deepEqual(problemsIn(file), expected);
  assert.deepEqual(problemsIn(`sep=,\n${file}`), expected);
});

test("every bad row is named, with each of its causes", () => {
  const vin = "4T1G11AK5PU700101";
  const rows = [
    [{ vin }],
    [{ vin: vin.toLowerCase() }, /Row 2 has it too/],
    [{ vin: "4T1G11AK5PU7OO101" }, /no I, O or Q/],
    [{ market: "Paris" }, /market is “Paris”/],
    [{ lot: "RiNo" }, /Chicago has no such lot. Its lots include West Loop/],
    [{ make: "", bodyType: "boat" }, /make is empty. body_type is “boat”. Use one of sedan/],
    [{ upfront: "1.299" }, /upfront is “1.299”. It could mean 1299 or about 1/],
    [{ upfront: "$1,299.00" }, /more cells than the header/],
    [{ monthly: "0" }, /monthly is “0”. Enter an amount from \$0.01/],
    [{ mileage: "10.5" }, /Enter whole miles/],
    [{ model: "A\u0000" }, /cannot be read/],
    [{ model: '"Camry' }, /quotation mark/],
  ];
  const answer = read(fleetFile(rows.map(([cells]) => fleetRow(cells))));
  assert.equal(answer.rows.length, rows.length);
  answer.rows.forEach(({ problems }, index) =>
    assert.match(problems.join(" "), rows[index][1] ?? /^$/),
  );
});

test("a file with no usable header or no cars says so", () => {
  const cases = [
    ["", /^1: No header was found/],
    [fleetRow(), /^1: No header was found/],
    [`Title\n${FLEET_HEADER.replace(",lot", "")}\nx`, /^2: The header lacks lot\./],
    [`${FLEET_HEADER},Monthly\nx`, /monthly twice/],
    [FLEET_HEADER, /no cars below the header/],
  ];
  for (const [file, expected] of cases) assert.match(problemsIn(file).join(), expected);
});

test("photos are split however they are listed, and unknown columns are reported", () => {
  const photos = ["https://a.example/w_1,h_2/1.jpg", "https://a.example/2.jpg"];
  for (const between of [" ", "|", ", ", ";", "\n"]) {
    const row = fleetRow({ photos: `"${photos.join(between)}"`, notes: "x" });
    const { rows, ignoredColumns } = read(fleetFile([row], `${FLEET_HEADER},photos,Notes`));
    assert.deepEqual([rows[0].values.photos, ignoredColumns], [photos, ["Notes"]]);
  }
  const script = fleetFile([fleetRow({ photos: "javascript:alert(1)" })], `${FLEET_HEADER},photos`);
  const [{ values, warnings }] = read(script).rows;
  assert.equal(values.photos, undefined);
  assert.match(warnings.join(), /starts with https/);
});

test("amounts are read exactly or refused", () => {
  for (const text of [
    "1299",
    "$1,299",
    "1 299,00",
    "1.299,00 $",
    "USD 1299.0",
    "1.2990E+03",
    "1298.9999999999998",
  ]) {
    assert.equal(readCents(text), 1299_00, text);
  }
  for (const text of [
    "1.299",
    "12,99,00",
    "-5",
    "(5)",
    "€499",
    "499.9951",
    "1.3E+03",
    "0x10",
    "$",
  ]) {
    assert.ok(readCents(text) instanceof BadValue, text);
  }
  assert.equal(readMiles("21,450 mi"), 21_450);
  const roundTrip = fc.property(
    fc.nat(100_000_00),
    (cents) => readCents(formatExactMoney(cents)) === cents,
  );
  fc.assert(roundTrip, { seed: 6, numRuns: 500 });
});

test("a file with only an accent or two is read as written, in either encoding", () => {
  for (const model of ["Größe", "Cañón", "Äü", "É"]) {
    const file = SAMPLE.replace(/[^\0-~]/g, "e").replace("Camry", model);
    for (const encoding of ["latin1", "utf8"]) {
      const { rows } = read(Buffer.from(file, encoding));
      assert.ok(
        rows.some(({ values }) => values.model.includes(model)),
        `${model} in ${encoding}`,
      );
    }
  }
});

const PRICED = "Upfront,Monthly,Market,Lot";
const dealerCar = (header, cells, choices) =>
  read(`${header},${PRICED}\n${cells},699,419,Chicago,Midway`, choices).rows[0];
const CAMRY = "4T1G11AK5PU700101,2022,Toyota,Camry";

test("dealer feeds' headers and words give the same car", () => {
  const [a, b] = ["https://p.example/1.jpg", "https://p.example/2.jpg"];
  for (const [header, cells] of [
    [
      "VIN,Year,Make,Model,Odometer,Body,Colour,Drivetrain Desc,Photo Url List",
      `9000,4D Sedan,Red,FWD,${a}|${b}`,
    ],
    [
      "vin,year,brand,model,mileage,body_style,exterior_color,drive,image_link,additional_image_link",
      `9000 miles,SEDAN,Red,fwd,${a},${b}`,
    ],
    [
      "VIN,ModelYear,Make,Model,Miles,Body,Exterior,ExteriorColor,DriveType,Photo 2,Photo 1,PhotoCount,MPG",
      `9000,4dr Car,X1,Red,Front-Wheel Drive,${b},${a},2,N/A`,
    ],
  ]) {
    assert.deepEqual(dealerCar(header, `${CAMRY},${cells}`), {
      row: 2,
      problems: [],
      warnings: [],
      values: {
        ...{ vin: "4T1G11AK5PU700101", year: 2022, make: "Toyota", model: "Camry", mileage: 9000 },
        ...{ bodyType: "sedan", color: "Red", drivetrain: "FWD", photos: [a, b] },
        ...{ upfrontCents: 699_00, monthlyCents: 419_00, marketId: "Chicago", lotId: "Midway" },
      },
    });
  }
  for (const [word, bodyType] of Object.entries({
    "Sport Utility": "suv",
    "Sport Utility Truck": "truck",
    "4D SuperCrew": "truck",
    "Crew Cab Pickup - Short Bed": "truck",
    "Mini-van, Passenger": "minivan",
    "2dr Car": "coupe",
    "2dr Convertible": "convertible",
    Coupé: "coupe",
    "Station Wagon": "wagon",
    "Full-size Cargo Van": undefined,
  })) {
    assert.equal(
      read(fleetFile([fleetRow({ bodyType: `"${word}"` })])).rows[0].values.bodyType,
      bodyType,
      word,
    );
  }
});

test("kilometres become miles, wherever the file says that they are kilometres", () => {
  const miles = (header, cells, choices) =>
    dealerCar(`vin,year,make,model,body,${header}`, `${CAMRY},sedan,${cells}`, choices);
  for (const given of [
    ["mileage.value,mileage.unit", "16093,KM"],
    ["Odometer", "16093km"],
    ["Odometer (km)", "16093"],
    ["OdometerKM", "16093"],
    ["Kilométrage km", "16093", { columns: [{ header: "Kilométrage km", name: "mileage" }] }],
    ["Kilométrage", "16093", { columns: [{ header: "Kilométrage", name: "mileage" }] }],
  ]) {
    const { values, warnings } = miles(...given);
    assert.deepEqual([values.mileage, warnings], [10_000, ["Converted 16093 km to 10000 miles."]]);
  }
  assert.match(miles("mileage,mileage unit", "5,leagues").problems.join(), /Use mi or km/);
});

test("spare photos and unreadable details cost a warning, and total and unit rows are named", () => {
  const photos = Array.from({ length: 24 }, (_, n) => `https://p.example/${n}`);
  const row = fleetRow({ photos: ["http://p.example/x", ...photos].join("|"), seats: "many" });
  const [{ values, problems, warnings }] = read(
    fleetFile([row], `${FLEET_HEADER},pics,seats`),
  ).rows;
  assert.deepEqual([values.photos, problems], [photos.slice(0, 20), []]);
  assert.match(warnings.join(), /Left out 1 of 25 photos.*first 20 of 24.*seats is “many”/);
  assert.deepEqual(
    problemsIn(fleetFile([",,,,,,km,,$,$/mo", fleetRow(), "Total,,,,,,,,699,469"])),
    [
      "2: This is a row of units, not a car. Delete it, and head the mileage “Mileage (km)”.",
      "4: This is a total row, not a car. Delete it.",
    ],
  );
});
