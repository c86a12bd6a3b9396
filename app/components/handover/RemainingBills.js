import { formatDay } from "../../../rules/days";
import { formatExactMoney, totalOf } from "../../../rules/money";
import { formatBilledDays } from "../../utils/bills";
import AppText from "../AppText";
import PriceSummary from "../PriceSummary";
import QueryState from "../QueryState";

function labelOf({ fromDate, dueDate }, isLast, today) {
  // An overdue car's extra days wait for its return, past their month's own charge day.
  if (dueDate < today) return `On return, from ${formatDay(fromDate)}`;
  return `${isLast ? "Last bill, " : ""}${formatDay(dueDate)}`;
}

const rowOf = (today) => (bill, index, bills) => ({
  label: labelOf(bill, index === bills.length - 1, today),
  value: formatExactMoney(bill.amountCents),
  note: `${bill.daysUsed} of ${bill.daysInPeriod} days: ${formatBilledDays(bill)}`,
});

/** A return quote's query as a receipt. */
export default function RemainingBills({ quote, today }) {
  return (
    <QueryState query={quote}>
      {(bills) => (
        <PriceSummary
          title="Still to be billed"
          rows={bills.map(rowOf(today))}
          total={{ label: "Total", value: formatExactMoney(totalOf(bills)) }}
        >
          <AppText variant="caption">
            The return day is free. Extra days are billed by the day, with no other fee.
          </AppText>
        </PriceSummary>
      )}
    </QueryState>
  );
}
