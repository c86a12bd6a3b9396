import { MAX_ROADSIDE_NOTES_LENGTH, withNoteAdded } from "../../../rules/roadside.js";
import { insertRow, updateRow } from "../../db/rows.js";
import { tooLarge } from "../../errors.js";

export const findOpenRequest = (db, subscriptionId) =>
  db
    .selectFrom("roadsideRequests")
    .selectAll()
    .where("subscriptionId", "=", subscriptionId)
    .where("closedAt", "is", null)
    .executeTakeFirst();

/** Opens a request, or adds to the open one, which keeps its place in the agents' queue. */
export async function askForHelp(ctx, trx, subscriptionId, { position, note }) {
  const open = await findOpenRequest(trx, subscriptionId);
  const details = { ...position, note: withNoteAdded(open?.note ?? "", note) };
  if (!open) {
    const createdAt = ctx.clock.now();
    return insertRow(trx, "roadsideRequests", { ...details, subscriptionId, createdAt });
  }
  if (details.note !== open.note && details.note.length > MAX_ROADSIDE_NOTES_LENGTH) {
    throw tooLarge("Your open request has no room for more notes. Please call the hotline.");
  }
  return updateRow(trx, "roadsideRequests", open.id, details);
}
