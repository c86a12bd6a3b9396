import { countPoints, isLongEnough, MAX_SIGNATURE_POINTS } from "../../../rules/signature.js";
import { HOLD_STATES } from "../../../rules/subscription-states.js";
import { conflict, tooLarge, unprocessable } from "../../errors.js";
import { requireApproval } from "../approval/standing.js";
import { contractToSign } from "../contracts/contracts.js";
import { requireOwnTerms } from "../contracts/terms.js";
import { moveTo, requireState, withOwnSubscription } from "../subscriptions/subscriptions.js";
import { requireLiveHold } from "./holds.js";

export const termsChanged = () =>
  conflict("terms_changed", "The terms have changed. Please read the new ones and sign again.");

export function sign(ctx, userId, id, { strokes, termsVersion, textHash }) {
  const pointCount = countPoints(strokes);
  if (pointCount > MAX_SIGNATURE_POINTS) {
    throw tooLarge("That signature has too many points. Clear it and sign again.");
  }
  return withOwnSubscription(ctx, userId, id, async (trx, subscription, user) => {
    requireLiveHold(ctx, subscription);
    requireState(subscription, HOLD_STATES, "sign");
    if (!isLongEnough(strokes)) {
      throw unprocessable("signature_too_short", "That mark is too short. Please sign in full.");
    }
    // A repeat of the call that signed it changes nothing.
    if (subscription.state === "signed") {
      if (String(subscription.termsVersion) === termsVersion) return;
      throw termsChanged();
    }
    const contract = await contractToSign(ctx, trx, subscription, user);
    const sameText = (textHash ?? contract.textHash) === contract.textHash;
    if (String(contract.termsVersion) !== termsVersion || !sameText) throw termsChanged();
    await requireApproval(ctx, trx, user);
    await requireOwnTerms(ctx, trx);

    const signedAt = ctx.clock.now();
    await trx
      .insertInto("signatures")
      .values({
        ...contract,
        summary: JSON.stringify(contract.summary),
        strokes: JSON.stringify(strokes),
        subscriptionId: id,
        pointCount,
        signedAt,
      })
      .execute();
    await moveTo(ctx, trx, subscription, "signed", {
      termsVersion: contract.termsVersion,
      signedAt,
      resignReason: null,
    });
  });
}
