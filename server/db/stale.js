import { isDeepStrictEqual } from "node:util";
import { conflict } from "../errors.js";

/**
 * Refuses a write made from a stale view, and answers what the fields hold now. `seen` holds fields
 * as the agent saw them; a call without it is not checked. Call it while holding the record's lock.
 */
export function requireUnchanged(record, seen = {}) {
  const changed = Object.keys(seen).filter((name) => !isDeepStrictEqual(record[name], seen[name]));
  if (changed.length === 0) return;
  throw conflict("stale", "This has changed since you opened it, so nothing was saved.", {
    current: Object.fromEntries(changed.map((name) => [name, record[name]])),
  });
}
