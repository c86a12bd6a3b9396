import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { outsideCases, WITH_OUTSIDE_CASES } from "../server/testing/outside-cases.js";
import { parseLicenseBarcode } from "./license-barcode.js";
import { isUsIssuer } from "./license-issuers.js";

const SEEDED = { seed: 417, numRuns: 300 };
const REFUSALS = ["not_a_license", "id_card", "incomplete"];
const NAME = ["DCSRIVERA", "DACANA", "DADLUZ"];
const REST = ["DAQ12345678", "DBB04171990", "DBA04172031", "DAJNV", "DCGUSA"];
const FIELDS = {
  firstName: "ANA",
  lastName: "RIVERA",
  fullName: "ANA LUZ RIVERA",
  licenseNumber: "12345678",
  dob: "1990-04-17",
  expiry: "2031-04-17",
  issuingState: "IL",
};

function card(options = {}) {
  const { elements = [...NAME, ...REST], header = "ANSI 636035090102", type = "DL" } = options;
  const { marker = type, separator = "\n", terminator = "\r", tail = "ZIZIAN\r" } = options;
  const subfile = `${marker}${elements.join(separator)}${terminator}`;
  const length = String(marker.length + elements.join("\n").length + 1).padStart(4, "0");
  return `@\n\x1e\r${header}${type}0041${length}ZI03000007${subfile}${tail}`;
}

const refusalOf = (text) => parseLicenseBarcode(text).refuse;

for (const [layout, text] of Object.entries({
  "a card that follows the standard, by its issuer and not its address": card(),
  "a version 01 header": card({ header: "ANSI 6360350101" }),
  "an AAMVA header with a five-digit issuer": card({ header: "AAMVA36035001" }),
  "a subfile with no marker": card({ marker: "" }),
  "an enhanced license": card({ type: "EN" }),
  "lines that end in CR LF": card({ separator: "\r\n", terminator: "\r\n" }),
  "a terminator turned into LF": card({ terminator: "\n" }),
  "a last number that lacks only its terminator": card({
    elements: [...NAME, ...REST.toReversed()],
    terminator: "",
    tail: "",
  }),
  "padded values": card({ elements: [...NAME, ...REST].map((element) => element.padEnd(30)) }),
  "dates with the year first": card({ elements: [...NAME, REST[0], "DBB19900417", "DBA20310417"] }),
  "dates with hyphens": card({ elements: [...NAME, REST[0], "DBB04-17-1990", "DBA04-17-2031"] }),
  "control characters spelled out": card().replaceAll("\n", "<LF>").replaceAll("\r", "<CR>"),
  "junk before the header and after the data": ` ${card()}8888\x06\x01`,
  "a license listed after an ID": card()
    .replace("DL0041", "ID00410012DL0053")
    .replace("DLDCS", "IDDAQ999\rDLDCS"),
})) {
  test(`reads ${layout}`, () => assert.deepEqual(parseLicenseBarcode(text), FIELDS));
}

for (const [elements, first, middle, last, issuer = "636035"] of [
  [["DCSADACHI", "DACANA", "DADNONE"], "ANA", "", "ADACHI"],
  [["DCSNÚÑEZ O'HARA", "DACMARY ANN", "DADunavl", "DCUJR"], "MARY ANN", "", "NÚÑEZ O'HARA"],
  [["DCSRIVERA", "DACANA L", "DAD"], "ANA", "L", "RIVERA"],
  [["DCSRIVERA", "DACANA", "DADLUZ,SOL"], "ANA", "LUZ SOL", "RIVERA"],
  [["DCSRIVERA", "DACANA"], "ANA", "", "RIVERA"],
  [["DCSII,JR", "DACKAI", "DAD"], "KAI", "", "II"],
  [["DABRIVERA", "DACANA", "DADV"], "ANA", "V", "RIVERA"],
  [["DCSRIVERA", "DCTANA LUZ SOL"], "ANA", "LUZ SOL", "RIVERA"],
  [["DCSRIVERA,", "DCTMARY ANN,L"], "MARY ANN", "L", "RIVERA"],
  [["DAARIVERA,ANA, LUZ"], "ANA", "LUZ", "RIVERA"],
  [["DAARIVERA SOTO, ANA L"], "ANA", "L", "RIVERA SOTO"],
  [["DAARIVERA,LEO,,3RD"], "LEO", "", "RIVERA"],
  [["DAARIVERA,LEO,JR"], "LEO", "", "RIVERA"],
  [["DAARIVERA$ANA$LUZ"], "ANA", "LUZ", "RIVERA"],
  [["DAALEO JAY LEE RIVERA JR"], "LEO", "JAY LEE", "RIVERA", "636025"],
  [["DAAANA L RIVERA SOTO"], "ANA", "L", "RIVERA SOTO", "636025"],
  [["DAAANA LUZ DE LA CRUZ"], "ANA", "LUZ", "DE LA CRUZ", "636025"],
  [["DAAANA,L,RIVERA"], "ANA", "L", "RIVERA", "636020"],
  [["DAALEO,,RIVERA,JR"], "LEO", "", "RIVERA", "636053"],
  [["DAARIVERA,ANA,L"], "ANA", "L", "RIVERA", "636053"],
]) {
  test(`splits the name in ${elements.join(" / ")}`, () => {
    const text = card({ elements: [...elements, ...REST], header: `ANSI ${issuer}0102` });
    const { firstName, lastName, fullName } = parseLicenseBarcode(text);
    const whole = [first, middle, last].filter(Boolean).join(" ");
    assert.deepEqual([firstName, lastName, fullName], [first, last, whole]);
  });
}

test("refuses what is not a license", () => {
  const registration = "@\n\x1e\rAAMVA36001005VH00670058RG01250037VHVAD1HGCM82633A004352\r";
  for (const text of ["", "10049273815", "DL Rivera  Ana", "ANSI Z87.1", registration, null, 7]) {
    assert.equal(refusalOf(text), "not_a_license");
  }
  assert.equal(refusalOf(card({ type: "ID" })), "id_card");
  assert.equal(refusalOf(card({ type: "ID", marker: "" })), "id_card");
});

test("refuses a missing or damaged field rather than guess", () => {
  for (const text of [
    card().replace("DBB04171990\n", ""),
    card().replace("04171990", "02301990"),
    card().replace("12345678", "NONE"),
    card().replace("RIVERA", "RIV\uFFFDRA"),
    card({ header: "ANSI 999999090102" }),
    card({ separator: " " }),
    card({ elements: [...NAME, ...REST.toReversed()], terminator: "M" }),
    `@\n\x1e\rANSI 636035090102DL${"D".repeat(5_000_000)}`,
  ]) {
    assert.equal(refusalOf(text), "incomplete");
  }
});

test("tells US issuers from others", () => {
  assert.deepEqual(["TX", "DC", "PR", "GU", "ON", "HL", "XX"].filter(isUsIssuer), [
    "TX",
    "DC",
    "PR",
    "GU",
  ]);
});

function assertCutsAreRefusedOrWhole(text) {
  const whole = parseLicenseBarcode(text);
  for (let length = 0; length < text.length; length++) {
    const cut = parseLicenseBarcode(text.slice(0, length));
    if (!cut.refuse) assert.deepEqual(cut, whole, JSON.stringify(text.slice(0, length)));
  }
}

const anyCard = fc
  .record({
    elements: fc
      .constantFrom(NAME, ["DCSRIVERA", "DCTANA LUZ"], ["DAARIVERA,ANA,LUZ"])
      .chain((name) =>
        fc.shuffledSubarray([...name, ...REST], { minLength: name.length + REST.length }),
      ),
    header: fc.constantFrom("ANSI 636035110102", "ANSI 6360350102", "AAMVA6360350102"),
    marker: fc.constantFrom("DL", ""),
    separator: fc.constantFrom("\n", "\r\n"),
    terminator: fc.constantFrom("\r", "\n", "\n\r", "\r\n"),
    tail: fc.constantFrom("ZIZIAN\r", ""),
  })
  .map(card);

test("any mix of quirks is read, and cut anywhere it is refused unless every field is whole", () => {
  const property = fc.property(anyCard, (text) => {
    assert.deepEqual(parseLicenseBarcode(text), FIELDS);
    assertCutsAreRefusedOrWhole(text);
  });
  fc.assert(property, SEEDED);
});

test("mutated input never throws, and gives every field or a refusal", () => {
  const insert = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("\n", "\r", ",", "\nDAA", "\nDCT", "ID"),
  );
  const edits = fc.array(fc.tuple(fc.nat(160), fc.nat(6), insert), { maxLength: 4 });
  const property = fc.property(anyCard, edits, (text, changes) => {
    const mutated = changes.reduce(
      (now, [at, drop, add]) => now.slice(0, at) + add + now.slice(at + drop),
      text,
    );
    const result = parseLicenseBarcode(mutated);
    return REFUSALS.includes(result.refuse) || Object.keys(FIELDS).every((field) => result[field]);
  });
  fc.assert(property, { ...SEEDED, numRuns: 3000 });
});

test("reads the outside cases", WITH_OUTSIDE_CASES, () => {
  for (const { id, barcode, expect, mayRefuse } of outsideCases("license-barcodes.jsonl")) {
    const result = parseLicenseBarcode(barcode);
    if (!(mayRefuse && result.refuse)) assert.deepEqual(result, { ...result, ...expect }, id);
    assertCutsAreRefusedOrWhole(barcode);
  }
});
