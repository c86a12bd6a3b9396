import { wrongState } from "../../errors.js";
import { composeContract } from "./compose.js";
import { storePdf } from "./store-pdf.js";
import { currentTerms } from "./terms.js";

const signatures = (db, subscription) =>
  db
    .selectFrom("signatures")
    .where("subscriptionId", "=", subscription.id)
    .orderBy("seq", "desc")
    .limit(1);

export const contractToSign = async (ctx, db, subscription, user) =>
  composeContract({
    operatorName: ctx.config.operatorName,
    subscription,
    signerName: user.licenseName ?? user.name,
    terms: await currentTerms(db),
  });

/** What was signed, word for word, or else what would be signed now. */
export async function contractOf(ctx, subscription, user) {
  const contract = subscription.signedAt
    ? await signatures(ctx.db, subscription)
        .select(["termsVersion", "text", "textHash", "summary", "consent", "signedAt"])
        .executeTakeFirstOrThrow()
    : await contractToSign(ctx, ctx.db, subscription, user);
  return { signedAt: null, ...contract, termsVersion: String(contract.termsVersion) };
}

export async function findSignature(db, subscription) {
  const signature = await signatures(db, subscription).selectAll().executeTakeFirst();
  if (!signature) throw wrongState("This contract has not been signed yet.");
  return signature;
}

/** Drawn on first request and then stored, so every later download is the same bytes. */
export async function signedPdf({ db }, subscription) {
  const signature = await findSignature(db, subscription);
  return signature.pdf ?? storePdf(db, signature, subscription.timeZone);
}

export const sendPdf = (reply, pdf) =>
  reply
    .type("application/pdf")
    .header("content-disposition", 'inline; filename="subscription-agreement.pdf"')
    .send(pdf);
