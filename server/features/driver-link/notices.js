import { keptPriceText, linkEventText } from "../../../rules/driver-link.js";
import { notify } from "../notifications/notify.js";
import { findOpenSubscription } from "../subscriptions/subscriptions.js";

const STANDARD_PRICES = "Driver offers are hidden and cars show their standard price";

const REVOKED = {
  kind: "driver_link_revoked",
  title: "Your driver link has ended",
  effect: `${STANDARD_PRICES}. You can link again in Offers.`,
};

// By the cause of the change. What users do themselves needs no notice.
const NOTICES = {
  partner_revoked: REVOKED,
  ineligible: REVOKED,
  staff: REVOKED,
  unverified: {
    kind: "driver_link_lapsed",
    title: "Your driver prices are paused",
    effect: `${STANDARD_PRICES} until it can.`,
  },
  verified: {
    kind: "driver_link_restored",
    title: "Your driver prices are back",
    effect: "Driver offers show again.",
  },
};

export async function tellDriver(ctx, trx, user, link) {
  const notice = NOTICES[link.cause];
  if (!notice) return;
  const open = await findOpenSubscription(trx, user.id);
  const sentences = [linkEventText(link, ctx.config.partnerName), notice.effect];
  if (open) sentences.push(keptPriceText(open));
  await notify(ctx, trx, user, { ...notice, body: sentences.join(" ") });
}
