import { findRow } from "../../db/rows.js";
import { found } from "../../errors.js";
import * as s from "../../http/schema.js";
import { countAttempt, useQuota } from "../accounts/attempts.js";
import { withAccount } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";
import { receiveImage } from "./images.js";
import { findOwnUpload } from "./uploads.js";

const PHOTO_QUOTA = {
  max: 100 * 2 ** 20,
  minutes: 30 * 24 * 60,
  message: "You can send 100 MB of photos in 30 days.",
};

export async function uploadRoutes(app, { ctx }) {
  async function openAsStaff(staff, ref) {
    const upload = found(await findRow(ctx.db, "uploads", ref), "photo");
    // A photo with no use yet may be a license too.
    if (upload.purpose === "license" || (!upload.purpose && upload.userId !== staff.id)) {
      await recordAudit(ctx, ctx.db, staff, "license_photo_viewed", ["user", upload.userId], {
        ref,
      });
    }
    return upload;
  }

  app.post(
    "/uploads",
    s.route("Upload one private photo, in the multipart field `file`", {
      consumes: ["multipart/form-data"],
      reply: s.record({ ref: s.id }),
    }),
    async (request) => {
      const userId = request.user.id;
      await countAttempt(ctx, `upload ${userId}`, { max: 100, minutes: 60 });
      const bytes = await receiveImage(ctx, request);
      return withAccount(ctx, userId, async (trx) => {
        if (request.user.role !== "staff")
          await useQuota(ctx, trx, `photos ${userId}`, PHOTO_QUOTA, bytes.length);
        return trx
          .insertInto("uploads")
          .values({ userId, bytes, createdAt: ctx.clock.now() })
          .returning("id as ref")
          .executeTakeFirstOrThrow();
      });
    },
  );

  app.get(
    "/uploads/:ref",
    s.route("A photo, for its owner and staff", {
      params: s.input({ ref: s.id }),
      file: "image/jpeg",
    }),
    async ({ user, params }, reply) => {
      const upload = await (user.role === "staff"
        ? openAsStaff(user, params.ref)
        : findOwnUpload(ctx.db, user.id, params.ref));
      return reply.type("image/jpeg").send(upload.bytes);
    },
  );
}
