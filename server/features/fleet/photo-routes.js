import { randomUUID } from "node:crypto";
import { transaction } from "../../db/transaction.js";
import { found } from "../../errors.js";
import * as s from "../../http/schema.js";
import { recordAudit } from "../audit/audit.js";
import { receiveImage, smallPhotos } from "../uploads/images.js";
import { loadSharp } from "../uploads/shrink.js";

const WIDTHS = [160, 480, 960, 1600];

async function inEverySize(id, image) {
  const sharp = await loadSharp();
  const resize = (width) => sharp(image).resize({ width, withoutEnlargement: true }).webp();
  const inSize = async (width) => ({ id, width, bytes: await resize(width).toBuffer() });
  return Promise.all(WIDTHS.map((width) => smallPhotos(() => inSize(width))));
}

export async function photoRoutes(app, { ctx }) {
  app.post(
    "/staff/photos",
    s.route("Upload a car's photo, in the multipart field `file`. Anyone can see it", {
      consumes: ["multipart/form-data"],
      reply: s.record({ url: s.string }),
    }),
    async (request) => {
      const id = randomUUID();
      const sizes = await inEverySize(id, await receiveImage(ctx, request));
      await transaction(ctx.db, async (trx) => {
        await trx.insertInto("carPhotos").values(sizes).execute();
        await recordAudit(ctx, trx, request.user, "photo_uploaded", ["photo", id]);
      });
      return { url: `/api/photos/${id}` };
    },
  );

  app.get(
    "/photos/:id",
    s.route(`A car's photo, at the first of ${WIDTHS.join(", ")} pixels that is \`w\` or wider`, {
      open: true,
      params: s.idParams,
      querystring: s.query({}, { w: { ...s.integer, minimum: 1 } }),
      file: "image/webp",
    }),
    async ({ params, query }, reply) => {
      const photo = await ctx.db
        .selectFrom("carPhotos")
        .select("bytes")
        .where("id", "=", params.id)
        .where("width", "=", WIDTHS.find((width) => width >= query.w) ?? WIDTHS.at(-1))
        .executeTakeFirst();
      const { bytes } = found(photo, "photo");
      reply.header("cache-control", "public, max-age=31536000, immutable");
      return reply.type("image/webp").send(bytes);
    },
  );
}
