import { NativeSelect } from "@mantine/core";
import useMarkets from "../../hooks/useMarkets.js";
import useRecord from "../../hooks/useRecord.js";

/** A form's `lotId`, among the lots that a market has in use. */
export default function LotField({ form, marketId, label = "Lot" }) {
  const lots = useRecord(marketId && `/lots?marketId=${marketId}&limit=100`).data?.items;
  const options = (lots ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <NativeSelect
      label={label}
      description={lots?.length === 0 && "This market has none. Add one under Lots."}
      data={[{ value: "", label: "Choose" }, ...options]}
      {...form.getInputProps("lotId")}
    />
  );
}

/** A form's `marketId`, and its `lotId` within that market. */
export function PlaceFields({ form }) {
  const { marketId } = form.values;
  return (
    <>
      <NativeSelect
        label="Market"
        data={[{ value: "", label: "Choose" }, ...useMarkets().options]}
        value={marketId}
        onChange={(event) => form.setValues({ marketId: event.target.value, lotId: "" })}
      />
      <LotField form={form} marketId={marketId} />
    </>
  );
}
