import { formatMoney } from "./money.js";
import { HOLD_STATES } from "./subscription-states.js";
import { vehicleName } from "./vehicle.js";

export const LINK_STATUSES = ["none", "active", "lapsed", "revoked", "unlinked"];

/** A link that is still checked, and that keeps its partner account from anyone else. */
export const isLive = (status) => status === "active" || status === "lapsed";

/** A link that could not be verified for this long lapses. */
export const LAPSE_DAYS = 7;

// Why a link has its status, worded for the driver and for agents alike.
const CAUSES = {
  password: (partner) => `Signed in with the ${partner} email and password.`,
  consent: (partner) => `Allowed on the ${partner} consent page.`,
  verified: (partner) => `${partner} confirmed the account again.`,
  unverified: (partner) => `${partner} could not confirm the account for ${LAPSE_DAYS} days.`,
  partner_revoked: (partner) => `${partner} withdrew our access to the account.`,
  ineligible: (partner) => `${partner} no longer lists the account as an active driver.`,
  staff: () => "Our support team ended the link.",
  user: () => "Ended from the Offers screen.",
};

export const LINK_CAUSES = Object.keys(CAUSES);

export const linkEventText = ({ cause }, partnerName) => CAUSES[cause](partnerName);

/** Tells a driver that no change of link moves the price of their open subscription. */
export function keptPriceText({ state, vehicle, monthlyCents, priceBasis }) {
  const car = vehicleName(vehicle);
  const price = `${priceBasis} price of ${formatMoney(monthlyCents)} a month`;
  return HOLD_STATES.includes(state)
    ? `Your hold on the ${car} keeps its ${price}, if you pay before it ends.`
    : `Your contract for the ${car} keeps its ${price} until you return it.`;
}
