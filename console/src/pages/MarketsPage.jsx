import { Button, Group, Text } from "@mantine/core";
import { WAITLIST_COUNT_CAP } from "../../../rules/count-caps.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import {
  addMarket,
  editMarket,
  launchMarket,
  pauseMarket,
} from "../components/fleet/marketDialogs.jsx";
import Icon from "../components/Icon.jsx";
import Page from "../components/Page.jsx";
import PagedList from "../components/PagedList.jsx";
import Pill from "../components/Pill.jsx";
import RowButton from "../components/RowButton.jsx";
import Rows from "../components/Rows.jsx";
import TextLink from "../components/TextLink.jsx";
import { cappedCount } from "../utils/format.js";

function nextStep(market) {
  if (market.status === "live") {
    return (
      <RowButton
        of={market.name}
        label="Pause"
        variant="default"
        onClick={() => pauseMarket(market)}
      />
    );
  }
  if (market.lotCount === 0)
    return <TextLink to={`/lots?marketId=${market.id}`}>Add a lot first</TextLink>;
  return (
    <Button flex="none" onClick={() => launchMarket(market)}>
      Go live
    </Button>
  );
}

const COLUMNS = {
  Market: ({ name }) => <Text fw={700}>{name}</Text>,
  Status: ({ status }) => <Pill status={status} />,
  Lots: ({ lotCount }) => lotCount,
  Waitlist: ({ status, waitlistCount }) =>
    status === "live" ? "–" : cappedCount(waitlistCount, WAITLIST_COUNT_CAP),
  Action: (market) => (
    <Group gap="xs" wrap="nowrap">
      <RowButton of={market.name} label="Edit" onClick={() => editMarket(market)} />
      {nextStep(market)}
    </Group>
  ),
};

const AREA_COLUMNS = {
  Place: ({ area }) => <Text className="as-typed">{area}</Text>,
  Waiting: ({ waitlistCount }) => waitlistCount.toLocaleString("en-US"),
};

export default function MarketsPage() {
  const actions = (
    <Button leftSection={<Icon name="add" />} onClick={addMarket}>
      Add a market
    </Button>
  );
  const side = (
    <>
      <Card title="Somewhere else">
        <PagedList
          path="/staff/waitlist-areas"
          limit={10}
          empty={<Text c="dimmed">Nobody waits for a place outside these markets.</Text>}
        >
          {(areas) => (
            <Rows label="Places that shoppers typed" columns={AREA_COLUMNS} items={areas} />
          )}
        </PagedList>
      </Card>
      <AuditTrail subjectType="market" />
    </>
  );
  return (
    <Page title="Markets" note="Shoppers see cars only in live markets." actions={actions}>
      <Columns side={side}>
        <Card>
          <PagedList path="/staff/markets">
            {(markets) => <Rows label="Markets" columns={COLUMNS} items={markets} />}
          </PagedList>
        </Card>
      </Columns>
    </Page>
  );
}
