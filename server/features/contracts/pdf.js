// Runs in a worker thread.
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { contractParagraphs } from "../../../rules/contract-text.js";
import { signatureBounds, strokePath } from "../../../rules/signature.js";
import { inZone } from "../../clock.js";
import { BOLD, REGULAR } from "./fonts.js";

const MARGIN = 60;
const PAD = { width: 260, height: 80 };
// Ink is shrunk to fit, but never drawn larger than it was signed.
const POINTS_A_PIXEL = 0.75;
const SIGNATURE_BLOCK_HEIGHT = 220;
const HEADING_BLOCK_HEIGHT = 55;

function keepTogether(doc, height) {
  if (doc.y > doc.page.height - MARGIN - height) doc.addPage();
}

// PDFKit measures all the rest of an unbroken run again for each line, which takes minutes for a
// long one. So it gets at most 500 characters at a time, cut after a space where there is one.
const PIECES = /.{1,500}$|.{1,498}\S (?=\S)|.{1,500}/gsu;

function write(doc, text, options) {
  // A line break inside a continued piece would keep the indent of the line before.
  for (const line of text.replaceAll("\t", " ").split("\n")) {
    const pieces = line.match(PIECES) ?? [];
    pieces.forEach((piece, at) =>
      doc.text(piece, { ...options, continued: at < pieces.length - 1 }),
    );
  }
  return doc;
}

function drawText(doc, text) {
  for (const { heading, body } of contractParagraphs(text)) {
    if (heading) keepTogether(doc, HEADING_BLOCK_HEIGHT);
    if (heading) write(doc.font(BOLD, 12).moveDown(0.3), heading).moveDown(0.4);
    if (body) write(doc.font(REGULAR, 9.5), body, { lineGap: 2.5 }).moveDown(0.7);
  }
}

function drawStrokes(doc, strokes) {
  const bounds = signatureBounds(strokes);
  const scale = Math.min(POINTS_A_PIXEL, PAD.width / bounds.width, PAD.height / bounds.height);
  const place = ({ x, y }) => ({
    x: (MARGIN + (x - bounds.x) * scale).toFixed(2),
    y: (doc.y + (y - bounds.y) * scale).toFixed(2),
  });
  doc.lineWidth(1.4).lineCap("round").lineJoin("round");
  doc.path(strokes.map((stroke) => strokePath(stroke.map(place))).join("")).stroke();
  doc.y += PAD.height + 8;
  doc
    .lineWidth(0.5)
    .moveTo(MARGIN, doc.y)
    .lineTo(MARGIN + PAD.width, doc.y)
    .stroke();
}

export default function drawContract({ signature, timeZone }) {
  const { text, strokes, signerName, signedAt, termsVersion, textHash } = signature;
  const doc = new PDFDocument({
    size: "LETTER",
    margin: MARGIN,
    info: { Title: "Car subscription agreement", CreationDate: signedAt },
  });
  drawText(doc, text);

  keepTogether(doc, SIGNATURE_BLOCK_HEIGHT);
  doc.font(BOLD, 12).text("Signature").moveDown(0.6);
  drawStrokes(doc, strokes);
  const localTime = inZone(signedAt, timeZone).toFormat("MMMM d, yyyy 'at' h:mm a ZZZZ");
  doc.font(BOLD, 9.5).moveDown(0.5).text(signerName);
  doc.font(REGULAR, 8.5).moveDown(0.4);
  doc.text(`Signed ${localTime} (${signedAt.toISOString()})`, { lineGap: 2 });
  doc.text(`Terms version ${termsVersion}. SHA-256 of the text signed:`, { lineGap: 2 });
  doc.text(textHash).end();
  return buffer(doc);
}
