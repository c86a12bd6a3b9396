import { Button } from "@mantine/core";
import { Link } from "react-router";
import { discountText } from "../../../rules/promotions.js";
import Card from "../components/Card.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import PagedList from "../components/PagedList.jsx";
import Pill from "../components/Pill.jsx";
import {
  carsOf,
  cityOf,
  daysOf,
  PROMOTION_PILLS,
} from "../components/promotions/describePromotion.js";
import Rows from "../components/Rows.jsx";
import TwoLines from "../components/TwoLines.jsx";
import useMarkets from "../hooks/useMarkets.js";
import useSettings from "../hooks/useSettings.js";

const columnsFor = (markets) => ({
  Promotion: (promotion, to) => (
    <TwoLines to={to} under={discountText(promotion)}>
      {promotion.name}
    </TwoLines>
  ),
  Cars: (promotion) => <TwoLines under={cityOf(promotion, markets)}>{carsOf(promotion)}</TwoLines>,
  Days: daysOf,
  Status: ({ status }) => <Pill status={status} from={PROMOTION_PILLS} />,
});

const EMPTY = {
  icon: "pricetag",
  title: "No promotion yet",
  hint: "Take an amount or a percentage off some cars, for as long as you choose.",
};

export default function PromotionsPage() {
  const columns = columnsFor(useMarkets());
  const noPartner = useSettings()?.linkMethods.length === 0;
  const actions = (
    <>
      <Button component={Link} to="/cars?driverOffer=true" variant="default">
        Cars with their own offer
      </Button>
      <Button component={Link} to="/promotions/new">
        New promotion
      </Button>
    </>
  );
  return (
    <Page
      title="Promotions"
      note="A linked driver gets the lowest price that a car has. Holds and contracts never change."
      actions={actions}
    >
      <Notice tone="waiting">{noPartner && "No partner is set up, so nobody can link yet."}</Notice>
      <Card>
        <PagedList path="/staff/promotions" empty={<EmptyState {...EMPTY} />}>
          {(items) => (
            <Rows
              label="Promotions"
              columns={columns}
              items={items}
              rowLink={({ id }) => `/promotions/${id}`}
            />
          )}
        </PagedList>
      </Card>
    </Page>
  );
}
