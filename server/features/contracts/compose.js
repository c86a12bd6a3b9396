import { chargeDate } from "../../../rules/billing.js";
import { formatDay } from "../../../rules/days.js";
import { formatExactMoney as money } from "../../../rules/money.js";
import { NOTICE_DAYS } from "../../../rules/notice.js";
import { formatMiles, vehicleName } from "../../../rules/vehicle.js";
import { dayIn } from "../../clock.js";
import { sha256 } from "../../secrets.js";

function summarize(subscription) {
  const { vehicle, monthlyCents, standardMonthlyCents, timeZone, createdAt } = subscription;
  const estimate = formatDay(chargeDate(dayIn(timeZone, createdAt), 1));
  const driverPrice =
    `Locked for the life of this subscription. It saves ` +
    `${money(standardMonthlyCents - monthlyCents)} a month on the standard ${money(standardMonthlyCents)}.`;
  return [
    ["Car", `${vehicleName(vehicle)}, ${formatMiles(vehicle.mileage)}`],
    ["VIN", vehicle.vin],
    ["Due today", `${money(subscription.upfrontCents)} upfront fee`],
    ["Monthly amount", money(monthlyCents)],
    ...(subscription.priceBasis === "driver" ? [["Driver price", driverPrice]] : []),
    ...(subscription.offerName ? [["Promotion", subscription.offerName]] : []),
    ["First monthly payment", `One month after handover, estimated ${estimate}`],
    ["Included", "Limited warranty, routine maintenance and 24/7 roadside assistance"],
    ["Mileage allowance", `${formatMiles(subscription.mileageAllowance)} a month`],
    ["Return", `At any time, with ${NOTICE_DAYS} days' notice`],
  ].map(([label, value]) => ({ label, value }));
}

/** The text to sign. It depends on nothing that moves, so it reads the same when it is signed. */
export function composeContract({ operatorName, subscription, signerName, terms }) {
  const summary = summarize(subscription);
  const consent =
    "I agree to sign electronically, and I authorize " +
    `${operatorName} to charge my saved payment method ${money(subscription.monthlyCents)} ` +
    "each month until I return the car.";
  const text = [
    "# Car subscription agreement",
    `Between ${operatorName} (“we”) and ${signerName} (“you”).`,
    summary.map(({ label, value }) => `${label}: ${value}`).join("\n"),
    terms.text,
    "# Your consent",
    consent,
  ].join("\n\n");
  return {
    termsVersion: terms.version,
    text,
    textHash: sha256(text),
    summary,
    consent,
    signerName,
  };
}
