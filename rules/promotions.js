import { addDays } from "./days.js";
import { formatMoney, MAX_PRICE_CENTS } from "./money.js";

/** What narrows a promotion to some cars. One that is left out takes in all of them. */
export const RULE_FIELDS = ["marketId", "bodyType", "fuel", "make", "model"];

/** What agents type, as JSON Schema with the message for a value that breaks it. */
export const PROMOTION_FIELDS = {
  // It is printed in contracts, on one line.
  name: {
    type: "string",
    maxLength: 40,
    pattern: "^ *[!-~À-ſ‘“][ -~À-ſ‘’“”–—]*$",
    message: "Give it a name in Latin letters, with no emoji.",
  },
  amountOffCents: {
    type: "integer",
    minimum: 1,
    maximum: MAX_PRICE_CENTS,
    message: `Enter an amount from ${formatMoney(1)} to ${formatMoney(MAX_PRICE_CENTS)}.`,
  },
  percentOff: {
    type: "number",
    minimum: 0.01,
    maximum: 99.99,
    message: "Enter a percentage from 0.01 to 99.99.",
  },
};

/** Whether a promotion runs on this day of a market's calendar. */
export const runsOn = ({ startsOn, endsOn, endedAt }, day) =>
  !endedAt && (startsOn ?? day) <= day && day <= (endsOn ?? day);

/** The next day after `day` on which `runsOn` changes, or undefined. */
export const nextTurn = ({ startsOn, endsOn, endedAt }, day) =>
  endedAt ? undefined : [startsOn, endsOn && addDays(endsOn, 1)].find((turn) => turn && turn > day);

/** "$40 off" or "12.5% off". */
export const discountText = ({ amountOffCents, percentOff }) =>
  `${amountOffCents ? formatMoney(amountOffCents) : `${percentOff}%`} off`;

export const SIGNED_PRICE_STAYS =
  "The price you sign stays after an offer ends, for as long as you keep the car.";

/** All that is said of a market's offers before linking, or null if it has none. */
export const largestSavingText = (market) =>
  market?.maxDriverSavingCents
    ? `Drivers save up to ${formatMoney(market.maxDriverSavingCents)} a month in ${market.name}`
    : null;
