import { NativeSelect } from "@mantine/core";
import useMarkets from "../../hooks/useMarkets.js";
import useRecord from "../../hooks/useRecord.js";

/** A form's `marketId`, and its `lotId` among that market's lots. */
export default function LotField({ form }) {
  const { marketId } = form.values;
  const lots = useRecord(marketId && `/staff/lots?marketId=${marketId}&limit=100`).data?.items;
  const lotOptions = (lots ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <NativeSelect
        label="Market"
        data={[{ value: "", label: "Choose" }, ...useMarkets().options]}
        value={marketId}
        onChange={(event) => form.setValues({ marketId: event.target.value, lotId: "" })}
      />
      <NativeSelect
        label="Lot"
        description={lots?.length === 0 && "This market has none. Add one under Lots."}
        data={[{ value: "", label: "Choose" }, ...lotOptions]}
        {...form.getInputProps("lotId")}
      />
    </>
  );
}
