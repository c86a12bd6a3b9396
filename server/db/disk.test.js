import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { embeddedFolder, POSTGRES_URL } from "../testing/database.js";
import { blankPhoto } from "../testing/journeys.js";
import { startServer } from "../testing/server.js";

const EMBEDDED_ONLY = { skip: POSTGRES_URL && "the embedded run covers it" };

/** A disk with this many megabytes free. With none, the database's writes fail too. */
function diskOf(t) {
  const disk = { free: 1000 };
  const { writeSync } = fs;
  t.mock.method(fs, "statfsSync", () => ({ bavail: disk.free, bsize: 2 ** 20 }));
  // Not a mock, which would keep every page written.
  fs.writeSync = (file, ...rest) => {
    if (disk.free > 0 || file <= 2) return writeSync(file, ...rest);
    throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  };
  t.after(() => (fs.writeSync = writeSync));
  return disk;
}

test(
  "a filling disk stops photos, then says that it is full, and the server recovers by itself",
  { ...EMBEDDED_ONLY, timeout: 180_000 },
  async (t) => {
    const disk = diskOf(t);
    const env = { ...(await embeddedFolder()), LOG_LEVEL: "silent" };
    const server = await startServer(env);
    t.after(server.close);
    const logged = t.mock.method(server.ctx.log, "error");
    const customer = await server.signUp();
    const photo = await blankPhoto();
    const say = (clientId) => ["POST", "/chat", { clientId, body: clientId }];

    disk.free = 100;
    assert.equal((await customer.upload(photo)).body.error.code, "disk_full");
    assert.match(logged.mock.calls[0].arguments[0], /disk is full.* 100 MB free/);
    await customer.send(...say("before"));
    await server.guest.get("/health");

    for (const round of ["first", "second"]) {
      disk.free = 0;
      await customer.refused("503 disk_full", ...say("lost"));
      await server.guest.refused("503 disk_full", "GET", "/health");
      disk.free = 1000;
      await server.guest.get("/health");
      await customer.send(...say(round));
    }
    assert.equal((await customer.upload(photo)).status, 200);
    const kept = (await customer.all("/chat")).map(({ body }) => body);
    assert.deepEqual(kept, ["second", "first", "before"]);

    disk.free = 0;
    await customer.refused("503 disk_full", ...say("lost"));
    await server.close();
    await assert.rejects(startServer(env), /disk is full/);
  },
);
