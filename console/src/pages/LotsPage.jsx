import { Button } from "@mantine/core";
import { addLot, editLot } from "../components/fleet/lotDialogs.jsx";
import { marketChoice } from "../components/fleet/fleetFilters.js";
import Icon from "../components/Icon.jsx";
import Page from "../components/Page.jsx";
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
    Hours: ({ hours }) => hours,
    Action: (lot) => (
      <Button variant="light" aria-label={`Edit ${lot.name}`} onClick={() => editLot(lot)}>
        Edit
      </Button>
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
