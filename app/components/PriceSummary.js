import DashedRule from "./DashedRule";
import Panel from "./Panel";
import ValueRow from "./ValueRow";

/** A receipt. `rows` and `total` are `{ label, value, note?, color? }`; falsy rows are skipped. */
export default function PriceSummary({ title, rows, total, children }) {
  return (
    <Panel icon="receipt-outline" title={title}>
      {rows.filter(Boolean).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {total && <DashedRule />}
      {total && <ValueRow {...total} total />}
      {children}
    </Panel>
  );
}
