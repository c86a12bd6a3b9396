import { Button } from "@mantine/core";
import { Link } from "react-router";
import { carColumns } from "../components/fleet/carColumns.jsx";
import { CAR_SEARCH_HINT, fleetChoices } from "../components/fleet/fleetFilters.js";
import Icon from "../components/Icon.jsx";
import Page from "../components/Page.jsx";
import Pill from "../components/Pill.jsx";
import SearchableList from "../components/SearchableList.jsx";
import useMarkets from "../hooks/useMarkets.js";

export default function CarsPage() {
  const markets = useMarkets();
  const actions = (
    <Button component={Link} to="/cars/new" leftSection={<Icon name="add" />}>
      Add a car
    </Button>
  );
  return (
    <Page title="Cars" note="The whole fleet, the newest first." actions={actions}>
      <SearchableList
        label="Cars"
        path="/staff/vehicles"
        searchHint={CAR_SEARCH_HINT}
        choices={fleetChoices(markets)}
        columns={{ ...carColumns(markets), Status: ({ status }) => <Pill status={status} /> }}
        rowLink={({ id }) => `/cars/${id}`}
        empty={{
          icon: "car-sport",
          title: "No cars yet",
          hint: "Add a lot first. Then add a car here, or import a spreadsheet.",
        }}
      />
    </Page>
  );
}
