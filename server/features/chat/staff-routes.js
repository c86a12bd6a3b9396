import { requireUnchanged } from "../../db/stale.js";
import { found } from "../../errors.js";
import * as s from "../../http/schema.js";
import { withUserLock } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";
import { notify } from "../notifications/notify.js";
import {
  addMessage,
  ChatMessage,
  findRepeat,
  lastMessageIdOf,
  markRead,
  messageFields,
} from "./chat.js";

const answer = (ctx, staff, userId, { seen, ...content }) =>
  withUserLock(ctx, userId, async (trx, user) => {
    found(!user.deletedAt, "customer");
    const message = { ...content, userId, fromAgent: true };
    const repeat = await findRepeat(trx, message);
    if (repeat) return repeat;
    requireUnchanged({ lastMessageId: await lastMessageIdOf(trx, userId) }, seen);
    const added = await addMessage(ctx, trx, staff.id, message);
    await markRead(trx, userId, { fromAgent: false });
    await recordAudit(ctx, trx, staff, "chat_answered", ["user", userId]);
    await notify(ctx, trx, user, {
      kind: "chat_reply",
      title: "Support replied",
      body: "Open Chat to read the reply.",
    });
    return added;
  });

export async function chatStaffRoutes(app, { ctx }) {
  app.post(
    "/staff/chats/:userId",
    s.route("Answer a customer", {
      params: s.input({ userId: s.id }),
      body: s.input({}, { ...messageFields, seen: s.seen(["lastMessageId"]) }),
      reply: ChatMessage,
    }),
    ({ user, params, body }) => answer(ctx, user, params.userId, body),
  );
}
