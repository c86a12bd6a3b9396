// An agent's ruling, a day's holds and a failed debit belong to the license, whichever account
// shows it. A deleted account is known by a keyed hash of its licenses and nothing else of them.
import { squash } from "../../../rules/approval.js";
import { signText } from "../../secrets.js";

export const licenseKeyOf = ({ issuingState, licenseNumber }) =>
  `${issuingState} ${squash(licenseNumber)}`;

/** The confirmed number, and the barcode's where it differs. */
export const keysOf = ({ licenseKey, barcodeKey }) =>
  barcodeKey ? [licenseKey, barcodeKey] : [licenseKey];

const hashOf = (ctx, key) => signText(ctx.config.appSecret, `license ${key}`);

const scansOf = (db, userId) =>
  db
    .selectFrom("licenseScans")
    .select(["licenseKey", "barcodeKey", "decision"])
    .where("userId", "=", userId)
    .execute();

/** The other accounts, deleted ones too, that have sent one of these licenses. */
export function othersWith(ctx, db, userId, keys) {
  const live = db
    .selectFrom("licenseScans")
    .select((scan) => ["userId", scan("decision", "=", "approved").as("approved")])
    .where((scan) => scan.or([scan("licenseKey", "in", keys), scan("barcodeKey", "in", keys)]));
  const former = db
    .selectFrom("formerLicenses")
    .select(["userId", "approved"])
    .where(
      "licenseHash",
      "in",
      keys.map((key) => hashOf(ctx, key)),
    );
  return db
    .selectFrom(live.unionAll(former).as("sent"))
    .innerJoin("users", "users.id", "sent.userId")
    .select(["id", "approved", "agentReviewed", "cardOnly", "deletedAt"])
    .where("id", "<>", userId)
    .execute();
}

/** The same person's other accounts. Only approvals count, since anyone can type any number. */
export async function otherAccountsOf(ctx, db, userId) {
  const approved = (await scansOf(db, userId)).filter(({ decision }) => decision === "approved");
  if (approved.length === 0) return [];
  return (await othersWith(ctx, db, userId, approved.flatMap(keysOf))).filter(
    (other) => other.approved,
  );
}

/** Call it before the user's scans are erased. */
export async function rememberLicenses(ctx, trx, userId) {
  const rows = (await scansOf(trx, userId)).flatMap((scan) =>
    keysOf(scan).map((key) => ({
      userId,
      licenseHash: hashOf(ctx, key),
      approved: scan.decision === "approved",
    })),
  );
  if (rows.length === 0) return;
  await trx
    .insertInto("formerLicenses")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
