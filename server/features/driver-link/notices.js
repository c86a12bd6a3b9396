import { LAPSE_DAYS } from "../../../rules/driver-link.js";
import { formatMoney } from "../../../rules/money.js";
import { HOLD_STATES } from "../../../rules/subscription-states.js";
import { vehicleName } from "../../../rules/vehicle.js";
import { notify } from "../notifications/notify.js";
import { findOpenSubscription } from "../subscriptions/subscriptions.js";

const STANDARD_PRICES = "Driver offers are hidden and cars show their standard price.";

const revoked = (why) => ({
  kind: "driver_link_revoked",
  title: "Your driver link has ended",
  body: `${why} ${STANDARD_PRICES} You can link again in Offers.`,
});

// By the cause of the change. What users do themselves needs no notice.
const NOTICES = {
  partner_revoked: (partner) => revoked(`${partner} withdrew our access to your account.`),
  ineligible: (partner) => revoked(`${partner} no longer lists you as an active driver.`),
  staff: (partner) => revoked(`Our support team ended the link to your ${partner} account.`),
  unverified: (partner) => ({
    kind: "driver_link_lapsed",
    title: "Your driver prices are paused",
    body:
      `We could not confirm your account with ${partner} for ${LAPSE_DAYS} days. ` +
      `${STANDARD_PRICES} They come back by themselves once we can.`,
  }),
  verified: (partner) => ({
    kind: "driver_link_restored",
    title: "Your driver prices are back",
    body: `${partner} confirmed your account again.`,
  }),
};

function whatIsKept(subscription) {
  if (subscription?.priceBasis !== "driver") return "";
  const { state, vehicle, monthlyCents } = subscription;
  const what = HOLD_STATES.includes(state) ? "hold on" : "contract for";
  return ` Your ${what} the ${vehicleName(vehicle)} keeps its ${formatMoney(monthlyCents)} a month.`;
}

export async function tellDriver(ctx, trx, user, { status, cause }) {
  const notice = NOTICES[cause]?.(ctx.config.partnerName);
  if (!notice) return;
  const kept = status === "active" ? "" : whatIsKept(await findOpenSubscription(trx, user.id));
  await notify(ctx, trx, user, { ...notice, body: notice.body + kept });
}
