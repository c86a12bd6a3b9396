import Papa from "papaparse";
import { addDays } from "../../../rules/days.js";
import { vehicleName } from "../../../rules/vehicle.js";
import { listPayments } from "./ledger.js";

const BATCH = 1000;
// Without it Excel reads the file as Windows-1252.
const BYTE_ORDER_MARK = "\ufeff";
// A spreadsheet runs what starts as a formula, and makes a number or a date of what has no letter.
const NOT_READ_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]|^\P{L}+$|^[\d.]+e[+-]?\d+$/iu;

const asText = (text) => (NOT_READ_AS_TEXT.test(text ?? "") ? `'${text}` : text);

const COLUMNS = {
  date: ({ day }) => day,
  amount: ({ amountCents }) => (amountCents / 100).toFixed(2),
  status: ({ stage }) => stage,
  kind: ({ kind }) => kind,
  first_day: ({ fromDate }) => fromDate,
  last_day: ({ untilDate }) => untilDate && addDays(untilDate, -1),
  customer: ({ customer }) => asText(customer.name),
  email: ({ customer }) => asText(customer.email),
  car: ({ vehicle }) => asText(vehicleName(vehicle)),
  vin: ({ vehicle }) => asText(vehicle.vin),
  market: ({ vehicle }) => vehicle.marketId,
  method: ({ methodLabel }) => asText(methodLabel),
  provider_ref: ({ providerRef }) => asText(providerRef),
  payment_id: ({ id }) => id,
  subscription_id: ({ subscriptionId }) => subscriptionId,
};

const linesOf = (rows) => `${Papa.unparse(rows, { quotes: true })}\r\n`;

/** The file in pieces, oldest payment first, so that a year of them is never in memory at once. */
export async function* paymentsCsv(db, filters) {
  yield BYTE_ORDER_MARK + linesOf([Object.keys(COLUMNS)]);
  const cells = Object.values(COLUMNS);
  let cursor;
  do {
    const page = await listPayments(db, { ...filters, limit: BATCH, cursor }, { direction: "asc" });
    const rows = page.items.map((payment) => cells.map((cell) => cell(payment)));
    if (rows.length > 0) yield linesOf(rows);
    cursor = page.nextCursor;
  } while (cursor);
}
