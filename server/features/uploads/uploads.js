import { sql } from "kysely";
import { findRow } from "../../db/rows.js";
import { found, ownedBy } from "../../errors.js";

export const findOwnUpload = async (db, userId, ref) =>
  ownedBy(userId, await findRow(db, "uploads", ref), "photo");

/** Puts a user's upload to a use, which keeps it from being cleared away. */
export async function keepUpload(trx, userId, ref, { purpose, ...changes }) {
  const kept = await trx
    .updateTable("uploads")
    // A license stays one wherever else it is used, so that staff's looks at it are recorded.
    .set({ ...changes, purpose: sql`case purpose when 'license' then purpose else ${purpose} end` })
    .where("id", "=", ref)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirst();
  found(kept, "photo");
}
