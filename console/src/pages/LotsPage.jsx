import { Button, Group } from "@mantine/core";
import { addLot, editLot, retireOrRestoreLot } from "../components/fleet/lotDialogs.jsx";
import { marketChoice } from "../components/fleet/fleetFilters.js";
import Icon from "../components/Icon.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import RowButton from "../components/RowButton.jsx";
import SearchableList from "../components/SearchableList.jsx";
import TwoLines from "../components/TwoLines.jsx";
import useFilters from "../hooks/useFilters.js";
import useMarkets from "../hooks/useMarkets.js";

export default function LotsPage() {
  const markets = useMarkets();
  const { marketId } = useFilters().values;
  const columns = {
    Lot: ({ name, address }) => <TwoLines under={address}>{name}</TwoLines>,
    Market: (lot) => markets.nameOf(lot.marketId),
    Hours: ({ hours, retired }) => (retired ? <Pill status="retired" /> : hours),
    Action: (lot) => (
      <Group gap="xs" wrap="nowrap">
        <RowButton of={lot.name} label="Edit" onClick={() => editLot(lot)} />
        <RowButton
          of={lot.name}
          label={lot.retired ? "Restore" : "Retire"}
          variant="default"
          onClick={() => retireOrRestoreLot(lot)}
        />
      </Group>
    ),
  };
  const actions = (
    <Button
      leftSection={<Icon name="add" />}
      disabled={markets.options.length === 0}
      onClick={() => addLot(markets, marketId)}
    >
      Add a lot
    </Button>
  );
  return (
    <Page title="Lots" note="Where cars are picked up, serviced and returned." actions={actions}>
      <SearchableList
        label="Lots"
        path="/staff/lots"
        searchHint="Search by name or address"
        choices={[marketChoice(markets)]}
        columns={columns}
        empty={{
          icon: "location",
          title: "No lots yet",
          hint: "Every car belongs to a lot, so add one first.",
        }}
      />
    </Page>
  );
}
