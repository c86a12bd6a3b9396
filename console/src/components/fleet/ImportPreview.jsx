import { Button, Text } from "@mantine/core";
import { CAR_FIELDS } from "../../../../rules/fleet.js";
import { formatMoney } from "../../../../rules/money.js";
import useMarkets from "../../hooks/useMarkets.js";
import { countOf } from "../../utils/format.js";
import Card from "../Card.jsx";
import Pill from "../Pill.jsx";
import { carColumns } from "./carColumns.jsx";
import LocalRows from "./LocalRows.jsx";

export const importSummary = ({ created, updated, unchanged }) =>
  `${countOf(created, "new car")}, ${(updated - unchanged).toLocaleString("en-US")} changed, ${unchanged.toLocaleString("en-US")} unchanged.`;

const LABELS = { lotName: "Lot", photos: "Photos" };

function shown(name, value) {
  if (value === null) return "none";
  if (name === "photos") return value.length;
  return CAR_FIELDS[name]?.unit === "money" ? formatMoney(value) : value;
}

function Result({ outcome, before = {}, ...car }) {
  const label = (name) => CAR_FIELDS[name]?.label ?? LABELS[name];
  return (
    <>
      <Pill status={outcome} />
      {Object.keys(before)
        .filter(label)
        .map((name) => (
          <Text key={name} size="sm">
            {label(name)}: {shown(name, before[name])} → {shown(name, car[name])}
          </Text>
        ))}
    </>
  );
}

/** A table of `{ row, message }` under `heading`. */
export function RowNotes({ label, heading, items }) {
  const cell = ({ row, message }) => (
    <Text className="as-typed">
      <b>Row {row}.</b> {message}
    </Text>
  );
  return <LocalRows label={label} columns={{ [heading]: cell }} items={items} />;
}

export default function ImportPreview({ preview, busy, onImport }) {
  const { created, updated, unchanged, warnings, vehicles } = preview;
  const changing = created + updated - unchanged;
  const columns = {
    ...carColumns(useMarkets()),
    Result: (vehicle) => <Result {...vehicle} />,
  };
  const action = (
    <Button disabled={changing === 0} loading={busy} onClick={onImport}>
      {changing === 0 ? "Nothing to import" : `Import ${countOf(changing, "car")}`}
    </Button>
  );
  return (
    <Card title="Preview" action={action}>
      <Text>
        <b>{importSummary(preview)}</b> Nothing is saved until you import. Statuses, holds and
        contracts stay as they are.
      </Text>
      {warnings.length > 0 && (
        <RowNotes label="Warnings" heading={countOf(warnings.length, "warning")} items={warnings} />
      )}
      <LocalRows label="Cars in the file" columns={columns} items={vehicles} />
    </Card>
  );
}
