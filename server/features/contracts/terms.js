import fs from "node:fs";
import { isSampleTerms } from "../../../rules/contract-text.js";
import { insertRow } from "../../db/rows.js";
import { requireUnchanged } from "../../db/stale.js";
import { lockName } from "../../db/transaction.js";
import { conflict } from "../../errors.js";

export const currentTerms = (db) =>
  db.selectFrom("terms").selectAll().orderBy("version", "desc").limit(1).executeTakeFirstOrThrow();

/** Checked at Start and at signing, so that no real customer is bound by the sample. */
export async function requireOwnTerms({ config }, db) {
  if (config.production && isSampleTerms((await currentTerms(db)).text)) {
    throw conflict(
      "terms_unpublished",
      "We are not taking subscriptions yet, as our terms are not published.",
    );
  }
}

/** Answers the new version, or nothing when this repeats a call that has published it. */
export async function addTerms(ctx, trx, { text, seen }) {
  await lockName(trx, "terms");
  const current = await currentTerms(trx);
  const tidy = text.replace(/\r\n?/g, "\n").trim();
  if (seen && tidy === current.text) return undefined;
  requireUnchanged({ termsVersion: String(current.version) }, seen);
  const version = current.version + 1;
  return insertRow(trx, "terms", { version, text: tidy, publishedAt: ctx.clock.now() });
}

export async function ensureTerms({ db, clock }) {
  const text = fs.readFileSync(new URL("sample-terms.txt", import.meta.url), "utf8").trim();
  await db
    .insertInto("terms")
    .values({ version: 1, text, publishedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
