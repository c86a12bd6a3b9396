import fs from "node:fs";
import { insertRow } from "../../db/rows.js";
import { lockName } from "../../db/transaction.js";

export const currentTerms = (db) =>
  db.selectFrom("terms").selectAll().orderBy("version", "desc").limit(1).executeTakeFirstOrThrow();

export async function addTerms(ctx, trx, text) {
  await lockName(trx, "terms");
  const version = (await currentTerms(trx)).version + 1;
  const tidy = text.replace(/\r\n?/g, "\n").trim();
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
