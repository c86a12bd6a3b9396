import assert from "node:assert/strict";
import { after, test } from "node:test";
import Fastify from "fastify";
import { parseLicenseBarcode } from "../rules/license-barcode.js";
import { createBarcodeReader } from "../server/features/approval/barcode-reader.js";
import { sampleLicenseRoutes } from "./sample-license-routes.js";

const app = Fastify().register(sampleLicenseRoutes);
const reader = createBarcodeReader();
after(() => reader.close());

async function scan(kind) {
  const reply = await app.inject(`/demo/licenses/${kind}-back.jpg`);
  assert.equal(reply.headers["cache-control"], "no-store");
  return parseLicenseBarcode(await reader.read(reply.rawPayload));
}

test("each download of the valid license has a number of its own", async () => {
  const [first, second] = [await scan("valid"), await scan("valid")];
  assert.equal(first.fullName, "JORDAN SAMPLE");
  assert.notEqual(first.licenseNumber, second.licenseNumber);
});

test("the other samples are expired, or a minor's", async () => {
  assert.equal((await scan("expired")).expiry, "2021-04-17");
  assert.equal((await scan("under-18")).dob, "2020-04-17");
});
