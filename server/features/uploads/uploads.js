import { findRow } from "../../db/rows.js";
import { found, ownedBy } from "../../errors.js";

export const findOwnUpload = async (db, userId, ref) =>
  ownedBy(userId, await findRow(db, "uploads", ref), "photo");

/** Puts a user's upload to a use, which keeps it from being cleared away. */
export async function keepUpload(trx, userId, ref, changes) {
  const kept = await trx
    .updateTable("uploads")
    .set(changes)
    .where("id", "=", ref)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirst();
  found(kept, "photo");
}
