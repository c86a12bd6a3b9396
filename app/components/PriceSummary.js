import DashedRule from "./DashedRule";
import Panel from "./Panel";
import ValueRow from "./ValueRow";

/** A receipt. `rows` and `total` are `{ label, value, note?, color? }`; falsy rows are skipped. */
export default function PriceSummary({
  title,
  icon = "receipt-outline",
  rows,
  total,
  style,
  children,
}) {
  return (
    <Panel icon={icon} title={title} style={style}>
      {rows.filter(Boolean).map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {total && <DashedRule />}
      {total && <ValueRow {...total} total />}
      {children}
    </Panel>
  );
}
