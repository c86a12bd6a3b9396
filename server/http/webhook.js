import { Refusal } from "../errors.js";
import { acceptRawText } from "./bodies.js";
import * as s from "./schema.js";

/**
 * A plugin for one signed webhook. `read(body, headers)` answers the event or throws, and `handle`
 * gets only what it let through.
 */
export async function webhookRoute(app, { path, summary, read, handle }) {
  acceptRawText(app);

  async function verified({ body, headers }) {
    try {
      return await read(body, headers);
    } catch {
      throw new Refusal(401, "bad_signature", "The webhook's signature does not hold.");
    }
  }

  app.post(
    path,
    s.route(summary, { open: true, options: { config: { webhook: true } } }),
    async (request) => {
      await handle(await verified(request));
    },
  );
}
