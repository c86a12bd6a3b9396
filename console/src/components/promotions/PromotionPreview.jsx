import { Text } from "@mantine/core";
import { useDebouncedValue } from "@mantine/hooks";
import { formatMoney } from "../../../../rules/money.js";
import useMarkets from "../../hooks/useMarkets.js";
import usePagedList from "../../hooks/usePagedList.js";
import { countOf } from "../../utils/format.js";
import CarCell from "../CarCell.jsx";
import DriverPrice from "../DriverPrice.jsx";
import Notice from "../Notice.jsx";
import Pager from "../Pager.jsx";
import QueryState from "../QueryState.jsx";
import Rows from "../Rows.jsx";

const PAGE_SIZE = 5;

function NewPrice({ promotedCents, otherwiseCents }) {
  if (promotedCents > 0 && promotedCents < otherwiseCents) {
    return <DriverPrice cents={promotedCents} />;
  }
  return <Text c="dimmed">{promotedCents > 0 ? "No lower" : "Left out"}</Text>;
}

const columnsFor = (markets) => ({
  Car: (vehicle) => <CarCell vehicle={vehicle} />,
  City: ({ marketId }) => markets.nameOf(marketId),
  Standard: ({ monthlyCents }) => formatMoney(monthlyCents),
  "Without it": ({ otherwiseCents }) => formatMoney(otherwiseCents),
  "With it": (vehicle) => <NewPrice {...vehicle} />,
});

function Cars({ total, lowered, leftOut, items }) {
  const markets = useMarkets();
  const noLower = total - lowered - leftOut;
  return (
    <>
      <Text role="status">
        <b>Drivers pay less on {countOf(lowered, "car")}</b>, of {total.toLocaleString("en-US")}{" "}
        that match today.
        {noLower > 0 && ` Another offer is as low on ${countOf(noLower, "car")}.`} Cars added later
        are taken in.
      </Text>
      <Notice tone="waiting">
        {leftOut > 0 &&
          `The discount is the whole price of ${countOf(leftOut, "car")}, so it skips them.`}
      </Notice>
      {total > 0 && <Rows label="Preview" columns={columnsFor(markets)} items={items} />}
    </>
  );
}

/** The cars that `terms` cover, and what drivers would pay. It follows what is being typed. */
export default function PromotionPreview({ terms }) {
  const [settled] = useDebouncedValue(JSON.stringify(terms), 250);
  const path = "/staff/promotion-preview";
  const { query, ...paging } = usePagedList(path, JSON.parse(settled), PAGE_SIZE);
  if (query.error?.code === "invalid") return <Notice tone="waiting">{query.error.message}</Notice>;
  return (
    <>
      <QueryState query={query}>{(preview) => <Cars {...preview} />}</QueryState>
      <Pager {...paging} />
    </>
  );
}
