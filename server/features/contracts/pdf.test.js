import assert from "node:assert/strict";
import { test } from "node:test";
import PDFDocument from "pdfkit";
import { Piscina } from "piscina";
import { strokesOf } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";
import drawContract from "./pdf.js";

test("twenty requests for a signed copy draw it once, off the main thread", async (t) => {
  const server = await startServer();
  t.after(server.close);
  const { customer, subscription } = await server.reach("signed");
  const inWorker = t.mock.method(Piscina.prototype, "run");
  const copies = await Promise.all(
    Array.from({ length: 20 }, () =>
      customer.get(`/subscriptions/${subscription.id}/contract.pdf`),
    ),
  );
  assert.equal(inWorker.mock.callCount(), 1);
  assert.equal(copies[0].toString("latin1", 0, 5), "%PDF-");
  for (const copy of copies) assert.deepEqual(copy, copies[0]);
});

for (const [kind, run] of [
  ["letters", "abcdefghij".repeat(2000)],
  ["words joined by no-break spaces", "word\u00a0".repeat(4000)],
  ["a heading", `# ${"abcdefghij".repeat(2000)}`],
]) {
  test(`an unbroken run of ${kind} is drawn whole, without measuring it again for each line`, async (t) => {
    const measure = t.mock.method(PDFDocument.prototype, "widthOfString");
    const write = t.mock.method(PDFDocument.prototype, "text");
    const signature = { text: run, strokes: strokesOf(40), signedAt: new Date(), signerName: "A" };
    await drawContract({ signature, timeZone: "America/Chicago" });
    const textsOf = ({ mock }) => mock.calls.map((call) => call.arguments[0]).join("");
    assert.ok(textsOf(measure).length < 20 * run.length, `${textsOf(measure).length} measured`);
    assert.ok(textsOf(write).startsWith(run.replace("# ", "")));
  });
}
