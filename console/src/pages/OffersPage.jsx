import { Button, Text } from "@mantine/core";
import { Link } from "react-router";
import { formatMoney } from "../../../rules/money.js";
import AuditTrail from "../components/AuditTrail.jsx";
import CarCell from "../components/CarCell.jsx";
import Card from "../components/Card.jsx";
import DriverPrice from "../components/DriverPrice.jsx";
import OfferEditor from "../components/drivers/OfferEditor.jsx";
import FilterBar from "../components/FilterBar.jsx";
import { CAR_SEARCH_HINT, fleetChoices } from "../components/fleet/fleetFilters.js";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import Rows from "../components/Rows.jsx";
import useFilters from "../hooks/useFilters.js";
import useMarkets from "../hooks/useMarkets.js";
import { countOf } from "../utils/format.js";

const PREVIEW_COLUMNS = {
  Car: (vehicle) => <CarCell vehicle={vehicle} to={`/cars/${vehicle.id}`} />,
  Standard: ({ monthlyCents }) => formatMoney(monthlyCents),
  "Drivers pay now": ({ driverMonthlyCents, monthlyCents }) =>
    formatMoney(driverMonthlyCents ?? monthlyCents),
  "New offer": ({ newDriverMonthlyCents }) => <DriverPrice cents={newDriverMonthlyCents} />,
};

function Preview({ matched, changed, skipped, sample }) {
  return (
    <>
      <Text role="status">
        <b>{countOf(changed, "car")} would change</b>, of {matched.toLocaleString("en-US")} chosen.
        {changed > sample.length && ` These are the newest ${sample.length}.`}
      </Text>
      <Notice tone="waiting">
        {skipped > 0 &&
          `${countOf(skipped, "car")} would be left out: a driver price must be above zero and below the standard price.`}
      </Notice>
      {changed > 0 && <Rows label="Preview" columns={PREVIEW_COLUMNS} items={sample} />}
    </>
  );
}

export default function OffersPage() {
  const filters = useFilters();
  const { q, marketId, bodyType, status, driverOffer } = filters.values;
  const filter = {
    q,
    marketId,
    bodyType,
    status,
    driverOffer: driverOffer && driverOffer === "true",
  };
  const actions = (
    <Button component={Link} to="/cars?driverOffer=true" variant="default">
      See current offers
    </Button>
  );
  return (
    <Page
      title="Offers"
      note="Prices that only linked drivers see. Holds and signed contracts never change."
      actions={actions}
    >
      <Card title="1. Choose the cars">
        <FilterBar
          filters={filters}
          searchHint={CAR_SEARCH_HINT}
          choices={fleetChoices(useMarkets())}
        />
      </Card>
      <Card title="2. Set or withdraw the offer">
        <OfferEditor filter={filter}>{(preview) => <Preview {...preview} />}</OfferEditor>
      </Card>
      <AuditTrail subjectType="fleet" subjectId="offers" />
    </Page>
  );
}
