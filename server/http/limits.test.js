import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { blankPhoto } from "../testing/journeys.js";
import { startServer } from "../testing/server.js";

const server = await startServer();
after(server.close);
const customer = await server.signUp();
const AS_JSON = { "content-type": "application/json" };

async function uploadRefusal(bytes) {
  const { status, body } = await customer.upload(bytes);
  return `${status} ${body.error?.message}`;
}

test("a body past 1 MB is refused", async () => {
  const { message } = await customer.refused("413 too_large", "PATCH", "/me", {
    name: "a".repeat(2 ** 20),
  });
  assert.match(message, /1 MB/);
});

test("photos past 20 MB or 64 megapixels are refused", async () => {
  assert.match(await uploadRefusal(Buffer.alloc(20 * 2 ** 20 + 1)), /^413 .*20 MB/);
  const header = await blankPhoto();
  const size = header.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  header.writeUInt32BE(0x4000_4000, size);
  assert.match(await uploadRefusal(header), /^413 .*64 megapixels/);
});

test("a 48-megapixel photo is taken, and stored smaller", async () => {
  const { ref } = (await customer.upload(await blankPhoto(8000, 6000))).body;
  assert.equal((await sharp(await customer.get(`/uploads/${ref}`)).metadata()).width, 2400);
});

test("what is not a whole photo is named as such", async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ["", "hello", svg])
    assert.match(await uploadRefusal(bytes), /^400 .*not a JPEG/);
  const photo = await blankPhoto(2000, 2000);
  assert.match(await uploadRefusal(photo.subarray(0, photo.length / 2)), /^400 .*damaged/);
  await customer.refused("400 invalid", "POST", "/uploads", { file: "x" });
});

test("bodies are not coerced, and broken ones are refused in the usual shape", async () => {
  await customer.refused("400 invalid", "PATCH", "/me", { notifyByEmail: 1 });
  await customer.refused("400 invalid", "PATCH", "/me", { name: "A\u0000B" });
  await customer.refused("400 invalid", "PATCH", "/me", "{", AS_JSON);
  await customer.refused("404 not_found", "GET", "/nothing-here");
  await customer.refused("404 not_found", "GET", "/vehicles/not-an-id");
});

test("an empty body is no body", async () => {
  assert.equal((await customer.send("POST", "/chat/read", "", AS_JSON)).status, 204);
});
