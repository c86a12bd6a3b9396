import { pageOf } from "../../db/paging.js";
import { searchByCustomer } from "../../db/search.js";
import { conflict } from "../../errors.js";
import * as s from "../../http/schema.js";
import { withUserLock } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";
import { ChatMessage, lastMessageIdOf, markRead, threadOf } from "../chat/chat.js";
import { CUSTOMER, searchQuery, Thread, THREAD_DETAILS } from "./records.js";

const params = s.input({ userId: s.id });

export async function deskChatRoutes(app, { ctx }) {
  const { db } = ctx;

  // `work` answers whether it changed anything, and only then is it recorded.
  async function actOnThread({ user, params: { userId } }, action, work) {
    await withUserLock(ctx, userId, async (trx) => {
      const [{ numUpdatedRows }] = await work(trx, userId);
      if (numUpdatedRows > 0) await recordAudit(ctx, trx, user, action, ["user", userId]);
    });
  }

  app.get(
    "/staff/chats",
    s.route("Every thread, the latest first", {
      querystring: searchQuery(),
      reply: s.listOf(Thread),
    }),
    async ({ query }) => {
      const threads = db
        .selectFrom("chatThreads as queue")
        .selectAll()
        .select([CUSTOMER, ...THREAD_DETAILS])
        .$call(searchByCustomer(query.q));
      return pageOf(threads, query, { by: ["lastSeq"] });
    },
  );

  app.get(
    "/staff/chats/:userId",
    s.route("A customer's thread, newest first", {
      params,
      querystring: s.listQuery(),
      reply: s.listOf(ChatMessage),
    }),
    (request) => pageOf(threadOf(db, request.params.userId), request.query),
  );

  app.post(
    "/staff/chats/:userId/read",
    s.route("Show the customer that their messages have been read", { params }),
    (request) =>
      actOnThread(request, "chat_read", (trx, userId) =>
        markRead(trx, userId, { fromAgent: false }),
      ),
  );

  app.post(
    "/staff/chats/:userId/close",
    s.route("Take a thread that needs no answer out of the queue, if nothing newer has come", {
      params,
      body: s.input({ lastMessageId: s.id }),
    }),
    (request) =>
      actOnThread(request, "chat_closed", async (trx, userId) => {
        if ((await lastMessageIdOf(trx, userId)) !== request.body.lastMessageId) {
          throw conflict("new_message", "A new message has arrived. Read it first.");
        }
        return trx
          .updateTable("chatThreads")
          .set({ waitingSince: null })
          .where("userId", "=", userId)
          .where("waitingSince", "is not", null)
          .execute();
      }),
  );
}
