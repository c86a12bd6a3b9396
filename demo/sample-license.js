// A made-up license for trying approval, marked SPECIMEN on both sides.
import { createRequire } from "node:module";
import { pdf417 } from "bwip-js";
import sharp from "sharp";
import { ISSUERS } from "../rules/license-issuers.js";

const WIDTH = 1284;
const HEIGHT = 810;
const INK = "#1c1c1e";
const BRAND = "#1e3a5f";
const WARNING = "#b91c1c";
// Servers often have no fonts installed, so the text is set from a bundled file.
const FONT_FILE = createRequire(import.meta.url).resolve(
  "dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf",
);

export const SAMPLE_FIELDS = {
  firstName: "JORDAN",
  lastName: "SAMPLE",
  licenseNumber: "S51472093861",
  dob: "1990-04-17",
  expiry: "2060-04-17",
  issuingState: "IL",
};

const monthFirst = (day, divider) => [day.slice(5, 7), day.slice(8), day.slice(0, 4)].join(divider);
const fourDigits = (number) => String(number).padStart(4, "0");

/** The barcode text of a version 10 card. `documentType: "ID"` makes a state ID card. */
export function sampleBarcodeText({ documentType = "DL", ...fields } = {}) {
  const card = { ...SAMPLE_FIELDS, ...fields };
  const issuer = Object.keys(ISSUERS).find((number) => ISSUERS[number] === card.issuingState);
  const elements = [
    `DAQ${card.licenseNumber}`,
    `DCS${card.lastName}`,
    "DDEN",
    `DAC${card.firstName}`,
    "DDFN",
    "DADNONE",
    "DDGN",
    "DCAD",
    "DCBNONE",
    "DCDNONE",
    "DBD01152020",
    `DBB${monthFirst(card.dob, "")}`,
    `DBA${monthFirst(card.expiry, "")}`,
    "DBC9",
    "DAU068 in",
    "DAYBRO",
    "DAG1 SPECIMEN STREET",
    "DAIANYTOWN",
    `DAJ${card.issuingState}`,
    "DAK000000000  ",
    "DCFSPECIMEN",
    "DCGUSA",
  ];
  const subfile = `${documentType}${elements.join("\n")}\r`;
  return `@\n\x1e\rANSI ${issuer}100001${documentType}0031${fourDigits(subfile.length)}${subfile}`;
}

function label(text, { left, top, size, color = INK }) {
  const escaped = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  const markup = `<span foreground="${color}">${escaped}</span>`;
  const font = `DejaVu Sans Bold ${size}`;
  return { input: { text: { text: markup, font, fontfile: FONT_FILE, rgba: true } }, left, top };
}

const blankCard = (artwork) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#f3f6fa"/>
    <rect width="100%" height="140" fill="${BRAND}"/>${artwork}</svg>`);

const PORTRAIT = `<rect x="60" y="190" width="340" height="430" rx="24" fill="#d5deea"/>
  <circle cx="230" cy="355" r="84" fill="#8fa3bd"/>
  <path d="M90 620C90 420 370 420 370 620Z" fill="#8fa3bd"/>`;

const heading = (text) => label(text, { left: 60, top: 48, size: 56, color: "#ffffff" });
const SPECIMEN = label("SPECIMEN · NOT A REAL LICENSE", {
  left: 60,
  top: 700,
  size: 60,
  color: WARNING,
});

function drawFront(card) {
  const facts = [
    ["NAME", `${card.firstName} ${card.lastName}`.slice(0, 24)],
    ["NUMBER", card.licenseNumber],
    ["DATE OF BIRTH", monthFirst(card.dob, "/")],
    ["EXPIRES", monthFirst(card.expiry, "/")],
  ];
  return sharp(blankCard(PORTRAIT)).composite([
    heading(`${card.issuingState} DRIVER'S LICENSE`),
    ...facts.flatMap(([name, value], row) => [
      label(name, { left: 460, top: 196 + row * 114, size: 24, color: BRAND }),
      label(value, { left: 460, top: 230 + row * 114, size: 44 }),
    ]),
    SPECIMEN,
  ]);
}

async function drawBack(card) {
  const text = sampleBarcodeText(card);
  const barcode = await pdf417({ text, columns: 11, eclevel: 5, scale: 4 });
  return sharp(blankCard("")).composite([
    heading("SPECIMEN"),
    { input: barcode, gravity: "centre" },
    SPECIMEN,
  ]);
}

/** A JPEG of the card's "front" or "back". */
export async function drawSampleLicense(side, fields = {}) {
  const card = { ...SAMPLE_FIELDS, ...fields };
  const image = side === "front" ? drawFront(card) : await drawBack(card);
  return image.jpeg({ quality: 88 }).toBuffer();
}
