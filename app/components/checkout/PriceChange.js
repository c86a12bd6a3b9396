import { formatMoney } from "../../../rules/money";
import Panel from "../Panel";
import ValueRow from "../ValueRow";

const AMOUNTS = { monthlyCents: "Monthly", upfrontCents: "Upfront" };

/** The amounts that the user saw, beside today's. */
export default function PriceChange({ seen, now }) {
  return (
    <Panel>
      {Object.entries(AMOUNTS).map(([field, label]) => (
        <ValueRow
          key={field}
          label={label}
          value={
            seen[field] === now[field]
              ? `Still ${formatMoney(now[field])}`
              : `Was ${formatMoney(seen[field])}, now ${formatMoney(now[field])}`
          }
        />
      ))}
    </Panel>
  );
}
