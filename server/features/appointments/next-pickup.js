import { findRow } from "../../db/rows.js";
import { found } from "../../errors.js";
import { freeSlots } from "./slots.js";

/** The first slot that someone who paid now would be offered at this lot, or null. */
export async function nextPickup(ctx, lotId) {
  const { marketId } = found(await findRow(ctx.db, "lots", lotId), "lot");
  const { timeZone } = await findRow(ctx.db, "markets", marketId);
  const paidNow = { id: null, state: "paid", timeZone, vehicle: { marketId } };
  const [slot = null] = await freeSlots(ctx, paidNow, { kind: "pickup", lotId });
  return slot;
}
