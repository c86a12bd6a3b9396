import { LRUCache } from "lru-cache";
import { isOwnPhoto, PREVIEW } from "../../rules/previews.js";
import { notFound } from "../errors.js";
import { loadSharp } from "../features/uploads/shrink.js";
import { callAsGuest } from "./own-calls.js";

const KEPT_PICTURES = 50;

/** Our photos are WebP or SVG, and the one format that every link preview shows is JPEG. */
export async function previewRoutes(app) {
  const pictures = new LRUCache({
    max: KEPT_PICTURES,
    ignoreFetchAbort: true,
    async fetchMethod(photo) {
      const { statusCode, rawPayload } = await callAsGuest(app, photo);
      if (statusCode !== 200) throw notFound("photo");
      const sharp = await loadSharp();
      return sharp(rawPayload).resize(PREVIEW).flatten({ background: "white" }).jpeg().toBuffer();
    },
  });

  app.get("/previews/*", async (request, reply) => {
    const photo = `/${request.params["*"].replace(/\.jpg$/, "")}`;
    if (!isOwnPhoto(photo)) throw notFound("photo");
    const picture = await pictures.fetch(photo);
    return reply.type("image/jpeg").header("cache-control", "public, max-age=86400").send(picture);
  });
}
