import assert from "node:assert/strict";
import childProcess from "node:child_process";
import fs from "node:fs";
import { after, test } from "node:test";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { scratchFolder } from "../../testing/command.js";
import { blankPhoto } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";
import { until } from "../../testing/until.js";

const server = await startServer();
after(server.close);
const customer = await server.signUp();
const WAITING_ROOM = (process.env.TMPDIR = scratchFolder());

/** A small 16-bit PNG whose header claims another size. */
async function pngClaiming(width, height, options) {
  const create = { width: 8, height: 8, channels: 4, background: "gray" };
  const png = await sharp({ create }).toColourspace("rgb16").png(options).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test("a photo that would take too much memory by itself is refused unread", async () => {
  for (const [photo, reason] of [
    [await pngClaiming(8000, 8000, { progressive: true }), /interlaced/],
    [await pngClaiming(200_000, 320), /20,000 pixels a side/],
  ]) {
    const { status, body } = await customer.upload(photo);
    assert.equal(status, 413);
    assert.match(body.error.message, reason);
  }
});

test("large photos wait on disk and go one at a time, past 32 are told to come back, and hold up no small one", async (t) => {
  const [large, small] = [await blankPhoto(4000, 4000), await blankPhoto()];
  const { spawn } = childProcess;
  const first = spawn("sh", ["-c", "read line; echo photo"]);
  const release = () => first.stdin.end();
  t.after(release);
  const converting = t.mock.method(childProcess, "spawn", () => spawn("echo", ["photo"]));
  converting.mock.mockImplementationOnce(() => first);

  const uploads = Array.from({ length: 34 }, () => customer.upload(large));
  assert.equal((await Promise.race(uploads)).body.error.code, "busy");
  assert.equal(converting.mock.callCount(), 1);
  assert.equal(fs.readdirSync(WAITING_ROOM).length, 33);
  assert.equal((await customer.upload(small)).status, 200);

  release();
  const taken = (await Promise.all(uploads)).filter(({ status }) => status === 200);
  assert.equal(taken.length, 33);
  assert.deepEqual(fs.readdirSync(WAITING_ROOM), []);
});

test("a large photo that is damaged is named as such", async () => {
  const { status, body } = await customer.upload(await pngClaiming(4000, 4000));
  assert.match(`${status} ${body.error.message}`, /^400 .*damaged/);
});

test("a photo that is cut off on its way leaves no file", async () => {
  const cutOff = new AbortController();
  const start =
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  const sending = fetch(`${server.origin}/api/uploads`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${customer.token}`,
      "content-type": "multipart/form-data; boundary=edge",
    },
    body: new ReadableStream({ start: (body) => body.enqueue(Buffer.from(start)) }),
    duplex: "half",
    signal: cutOff.signal,
  });
  await until(() => fs.readdirSync(WAITING_ROOM, { recursive: true }).length === 2);
  cutOff.abort();
  await assert.rejects(sending);
  await until(() => fs.readdirSync(WAITING_ROOM).length === 0);
});
