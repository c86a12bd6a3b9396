import { mayHaveArrived, unknownOutcomeError } from "../ApiError.js";

/**
 * A write's answer. When only that is lost, `read()` fetches the record, which stands in for the
 * answer if `shows(record)` that the write was made.
 */
export async function orLookUp(write, read, shows) {
  try {
    return await write;
  } catch (error) {
    if (!mayHaveArrived(error)) throw error;
    const record = await read().catch(() => Promise.reject(unknownOutcomeError()));
    if (record && shows(record)) return record;
    throw error;
  }
}
