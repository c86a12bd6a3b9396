import fs from "node:fs";
import { MINUTE } from "../clock.js";
import { diskFull } from "../errors.js";

/** Megabytes that must be free. The database adds to its log in files of 16. */
const ROOM = { uploads: 128, serve: 32 };

/** Says whether a folder's disk has room for a use in `ROOM`, and logs when it has not. */
export function watchDisk(folder, log) {
  let loggedAt = 0;

  /** What the operator must be told, or nothing when there is room. */
  function shortage(use) {
    const { bavail, bsize } = fs.statfsSync(folder);
    const free = Math.floor((bavail * bsize) / 2 ** 20);
    if (free >= ROOM[use]) return;
    const needs = `${ROOM.serve} MB to serve and ${ROOM.uploads} MB to take photos`;
    return `The disk is full: ${folder} has ${free} MB free. The server needs ${needs}.`;
  }

  function requireRoom(use) {
    const message = shortage(use);
    if (!message) return;
    if (Date.now() - loggedAt > MINUTE) {
      loggedAt = Date.now();
      log.error(message);
    }
    throw diskFull();
  }

  return { shortage, requireRoom };
}
