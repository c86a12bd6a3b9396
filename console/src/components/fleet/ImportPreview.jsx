import { Button, Text } from "@mantine/core";
import useMarkets from "../../hooks/useMarkets.js";
import { countOf } from "../../utils/format.js";
import Card from "../Card.jsx";
import Notice from "../Notice.jsx";
import Pill from "../Pill.jsx";
import { carColumns } from "./carColumns.jsx";
import LocalRows from "./LocalRows.jsx";

export const importSummary = ({ created, updated, unchanged }) =>
  `${countOf(created, "new car")}, ${(updated - unchanged).toLocaleString("en-US")} changed, ${unchanged.toLocaleString("en-US")} unchanged.`;

export default function ImportPreview({ preview, busy, onImport }) {
  const { created, updated, unchanged, ignoredColumns, vehicles } = preview;
  const changing = created + updated - unchanged;
  const columns = {
    ...carColumns(useMarkets()),
    Result: ({ outcome }) => <Pill status={outcome} />,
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
      <Notice tone="waiting">
        {ignoredColumns.length > 0 && `These columns are not read: ${ignoredColumns.join(", ")}.`}
      </Notice>
      <LocalRows label="Cars in the file" columns={columns} items={vehicles} />
    </Card>
  );
}
