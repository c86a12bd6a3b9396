import { pageOf } from "../../db/paging.js";
import * as s from "../../http/schema.js";
import { useQuota } from "../accounts/attempts.js";
import { withAccount } from "../accounts/lock.js";
import { addMessage, ChatMessage, findRepeat, markRead, messageFields, threadOf } from "./chat.js";

const CHAT_QUOTA = { max: 500, minutes: 24 * 60, message: "You can send 500 messages a day." };

export async function chatRoutes(app, { ctx }) {
  const { clientId, ...content } = messageFields;

  app.get(
    "/chat",
    s.route("My thread with support, newest first", {
      querystring: s.listQuery(),
      reply: s.listOf(ChatMessage),
    }),
    ({ user, query }) => pageOf(threadOf(ctx.db, user.id), query),
  );

  app.post(
    "/chat",
    s.route("Write to support. A repeated clientId answers the first message", {
      body: s.input({ clientId }, content),
      reply: ChatMessage,
    }),
    ({ user, body }) =>
      withAccount(ctx, user.id, async (trx) => {
        const message = { ...body, userId: user.id, fromAgent: false };
        const repeat = await findRepeat(trx, message);
        if (repeat) return repeat;
        await useQuota(ctx, trx, `chat ${user.id}`, CHAT_QUOTA);
        return addMessage(ctx, trx, user.id, message);
      }),
  );

  app.post("/chat/read", s.route("Mark support's messages read"), async ({ user }) => {
    await markRead(ctx.db, user.id, { fromAgent: true });
  });
}
