import { formatDay } from "../../../rules/days";
import { formatExactMoney } from "../../../rules/money";
import { formatBilledDays, totalOf } from "../../utils/bills";
import AppText from "../AppText";
import PriceSummary from "../PriceSummary";
import QueryState from "../QueryState";

const rowOf = (bill, index, bills) => ({
  label: `${index === bills.length - 1 ? "Last bill, " : ""}${formatDay(bill.dueDate)}`,
  value: formatExactMoney(bill.amountCents),
  note: `${bill.daysUsed} of ${bill.daysInPeriod} days: ${formatBilledDays(bill)}`,
});

/** A return quote's query as a receipt. */
export default function RemainingBills({ quote }) {
  return (
    <QueryState query={quote}>
      {(bills) => (
        <PriceSummary
          title="Still to be billed"
          rows={bills.map(rowOf)}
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
