import { invalid, Refusal } from "../../server/errors.js";

const DECLINED = "Your card was declined.";
const ROUTING_NUMBER = "110000000";

// `sheet` is why the method fails in the sheet, and `later` why a later charge or a debit does.
// With `asksHolder`, the bank wants every payment confirmed by the card's holder.
const METHODS = [
  { kind: "card", number: "4242424242424242" },
  { kind: "card", number: "4000000000000002", sheet: DECLINED },
  { kind: "card", number: "4000000000000341", later: DECLINED },
  { kind: "card", number: "4000002760003184", asksHolder: true },
  { kind: "card", number: "4000000000005126", refundFails: true },
  { kind: "bank", number: "000123456789" },
  { kind: "bank", number: "000222222227", later: "Your bank account has insufficient funds." },
].map(({ kind, number, ...behaviour }) => ({
  ...behaviour,
  kind,
  number,
  ref: `pm_${kind}_${number.slice(-4)}`,
  label: `${kind === "card" ? "Visa" : "Bank account"} ending in ${number.slice(-4)}`,
}));

const digits = (typed) => typed.replace(/[\s-]/g, "");

export const methodByRef = (ref) => METHODS.find((method) => method.ref === ref);

const byNumber = (kind, typed) =>
  METHODS.find((method) => method.kind === kind && method.number === digits(typed));

function readCard({ number, expiry, cvc }, now) {
  if (!/^\d{13,19}$/.test(digits(number))) throw invalid("number", "Enter the whole card number.");
  const [, month, year] = /^(0?[1-9]|1[0-2])\/?(?:20)?(\d\d)$/.exec(digits(expiry)) ?? [];
  if (!month) throw invalid("expiry", "Enter the expiry as MM/YY.");
  if (!/^\d{3,4}$/.test(digits(cvc))) throw invalid("cvc", "Enter the 3 or 4 digits of the CVC.");
  if (Date.UTC(2000 + Number(year), month) <= now) return { sheet: "Your card has expired." };
  return byNumber("card", number) ?? { sheet: `${DECLINED} Only the test cards work here.` };
}

function readBank({ routingNumber, accountNumber }) {
  if (digits(routingNumber) !== ROUTING_NUMBER) {
    throw invalid("routingNumber", `Only the test routing number ${ROUTING_NUMBER} works here.`);
  }
  const account = byNumber("bank", accountNumber);
  if (!account) throw invalid("accountNumber", "Only the test accounts work here.");
  return account;
}

/** The test method that the sheet's fields name. A typing slip is refused and spends nothing. */
export function readMethod({ card, bank }, allowedKinds, now) {
  if (!card === !bank) throw invalid("card", "Send either a card or a bank account.");
  if (bank && !allowedKinds.includes("bank")) {
    throw new Refusal(402, "card_required", "This payment must be made by card.");
  }
  return card ? readCard(card, now) : readBank(bank);
}
