import { sql } from "kysely";
import { insertRow } from "../../db/rows.js";
import { invalid } from "../../errors.js";
import * as s from "../../http/schema.js";
import { keepUpload } from "../uploads/uploads.js";

export const ChatMessage = s.record({
  id: s.id,
  userId: s.id,
  clientId: s.nullable(s.string),
  fromAgent: s.boolean,
  body: s.string,
  attachmentRef: s.nullable(s.id),
  status: s.oneOf(["sent", "read"]),
  createdAt: s.instant,
});

export const messageFields = {
  clientId: s.filledText(100),
  body: s.field("chatBody"),
  attachmentRef: s.nullable(s.id),
};

export const threadOf = (db, userId) =>
  db.selectFrom("chatMessages").selectAll().where("userId", "=", userId);

export async function lastMessageIdOf(db, userId) {
  const last = await threadOf(db, userId).orderBy("seq", "desc").limit(1).executeTakeFirst();
  return last?.id ?? null;
}

/** Marks what one side wrote as read by the other. */
export const markRead = (db, userId, { fromAgent }) =>
  db
    .updateTable("chatMessages")
    .set({ status: "read" })
    .where("userId", "=", userId)
    .where("fromAgent", "=", fromAgent)
    .where("status", "=", "sent")
    .execute();

export const findRepeat = (trx, { userId, fromAgent, clientId }) =>
  clientId &&
  threadOf(trx, userId)
    .where("fromAgent", "=", fromAgent)
    .where("clientId", "=", clientId)
    .executeTakeFirst();

/** Adds to a thread, under its user's lock. An agent's attachment becomes the user's to see. */
export async function addMessage(ctx, trx, senderId, { body = "", ...message }) {
  const { userId, fromAgent, attachmentRef } = message;
  if (!body.trim() && !attachmentRef) throw invalid("body", "Write a message or attach a photo.");
  if (attachmentRef) await keepUpload(trx, senderId, attachmentRef, { purpose: "chat", userId });
  const now = ctx.clock.now();
  const added = await insertRow(trx, "chatMessages", { ...message, body, createdAt: now });
  await trx
    .insertInto("chatThreads")
    .values({ userId, lastSeq: added.seq, waitingSince: fromAgent ? null : now })
    .onConflict((conflict) =>
      conflict.column("userId").doUpdateSet({
        lastSeq: added.seq,
        waitingSince: fromAgent ? null : sql`coalesce(chat_threads.waiting_since, ${now})`,
      }),
    )
    .execute();
  return added;
}
