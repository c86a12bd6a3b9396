const dollars = (digits) =>
  new Intl.NumberFormat("en-US", {
    style: "currency",
    currency: "USD",
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
const WHOLE = dollars(0);
const EXACT = dollars(2);

export const MAX_PRICE_CENTS = 100_000_00;

/** "$499" or "$64.52": cents appear only when there are some. */
export const formatMoney = (cents) => (cents % 100 === 0 ? WHOLE : EXACT).format(cents / 100);

/** "$499.00", for contracts and receipts. */
export const formatExactMoney = (cents) => EXACT.format(cents / 100);

export const totalOf = (bills) => bills.reduce((sum, { amountCents }) => sum + amountCents, 0);
