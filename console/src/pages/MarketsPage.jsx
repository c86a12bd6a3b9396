import { Button, Text } from "@mantine/core";
import { WAITLIST_COUNT_CAP } from "../../../rules/count-caps.js";
import { post } from "../api/client.js";
import askFirst from "../components/askFirst.jsx";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import Page from "../components/Page.jsx";
import PagedList from "../components/PagedList.jsx";
import Pill from "../components/Pill.jsx";
import Rows from "../components/Rows.jsx";
import TextLink from "../components/TextLink.jsx";
import { cappedCount, countOf } from "../utils/format.js";

const askToLaunch = ({ id, name, waitlistCount }) =>
  askFirst({
    title: `Go live in ${name}?`,
    explanation: `Its cars are listed at once, and everyone on its waitlist (${cappedCount(waitlistCount, WAITLIST_COUNT_CAP)}) is notified. This cannot be undone.`,
    label: "Go live and notify",
    submit: () => post(`/staff/markets/${id}/launch`, undefined, { slow: true }),
    done: ({ notified }) => `${name} is live. We notified ${countOf(notified, "customer")}.`,
  });

function nextStep(market) {
  if (market.lotCount === 0)
    return <TextLink to={`/lots?marketId=${market.id}`}>Add a lot first</TextLink>;
  if (market.status === "live")
    return <TextLink to={`/cars?marketId=${market.id}`}>See cars</TextLink>;
  return <Button onClick={() => askToLaunch(market)}>Go live</Button>;
}

const COLUMNS = {
  Market: ({ name }) => <Text fw={700}>{name}</Text>,
  Status: ({ status }) => <Pill status={status} />,
  Lots: ({ lotCount }) => lotCount,
  Waitlist: ({ status, waitlistCount }) =>
    status === "live" ? "–" : cappedCount(waitlistCount, WAITLIST_COUNT_CAP),
  Action: nextStep,
};

export default function MarketsPage() {
  return (
    <Page title="Markets" note="Shoppers see cars only in live markets.">
      <Columns side={<AuditTrail subjectType="market" />}>
        <Card>
          <PagedList path="/staff/markets">
            {(markets) => <Rows label="Markets" columns={COLUMNS} items={markets} />}
          </PagedList>
        </Card>
      </Columns>
    </Page>
  );
}
