import fs from "node:fs";
import { isSampleTerms } from "../../../rules/contract-text.js";
import { insertRow } from "../../db/rows.js";
import { requireUnchanged } from "../../db/stale.js";
import { lockName } from "../../db/transaction.js";
import { conflict, invalid } from "../../errors.js";
import { firstUndrawable } from "./fonts.js";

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

async function requireDrawable(text) {
  const character = await firstUndrawable(text);
  if (!character) return;
  const code = character.codePointAt(0).toString(16).toUpperCase().padStart(4, "0");
  const line = text.slice(0, text.indexOf(character)).split("\n").length;
  throw invalid(
    "text",
    `The signed copy cannot print “${character}” (U+${code}), on line ${line}.`,
  );
}

/** Answers the new version, or nothing when this repeats a call that has published it. */
export async function addTerms(ctx, trx, { text, seen }) {
  await lockName(trx, "terms");
  const current = await currentTerms(trx);
  const tidy = text.replace(/\r\n?/g, "\n").trim();
  await requireDrawable(tidy);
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
