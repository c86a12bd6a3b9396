import { Group } from "@mantine/core";
import { formatDay } from "../../../rules/days.js";
import { withQuery } from "../api/client.js";
import Card from "../components/Card.jsx";
import DayFilter from "../components/DayFilter.jsx";
import DownloadButton from "../components/DownloadButton.jsx";
import EmptyState from "../components/EmptyState.jsx";
import FilterBar from "../components/FilterBar.jsx";
import Page from "../components/Page.jsx";
import PagedList from "../components/PagedList.jsx";
import { RefundButton } from "../components/payments/moneyButtons.jsx";
import { MONEY_COLUMNS, toSubscription } from "../components/payments/moneyColumns.jsx";
import OwedBills from "../components/payments/OwedBills.jsx";
import PaymentTotals from "../components/payments/PaymentTotals.jsx";
import Pill from "../components/Pill.jsx";
import Rows from "../components/Rows.jsx";
import { optionsFrom, STATUSES } from "../constants/statuses.js";
import useFilters from "../hooks/useFilters.js";

const STAGE_CHOICE = {
  name: "stage",
  label: "Status",
  any: "Any status",
  options: optionsFrom(STATUSES, [
    ...["succeeded", "checking", "processing", "failed", "reversed"],
    ...["refund_pending", "refund_failed", "refunded"],
  ]),
};

const COLUMNS = {
  ...MONEY_COLUMNS,
  Date: ({ day }) => formatDay(day),
  Status: ({ stage }) => <Pill status={stage} />,
  Action: (payment) => <RefundButton payment={payment} />,
};

export default function PaymentsPage() {
  const filters = useFilters();
  const shown = { ...filters.values, tried: true };
  const { from, to, stage, q } = filters.values;
  const file = (
    <DownloadButton
      path={withQuery("/staff/payments.csv", shown)}
      name={`${["payments", stage, from, to].filter(Boolean).join("_")}.csv`}
    >
      Download CSV
    </DownloadButton>
  );
  const empty = (
    <EmptyState
      icon="card"
      title={filters.isSet ? "Nothing matches" : "No payments yet"}
      hint={filters.isSet ? "Try other days, or fewer filters." : "Every charge appears here."}
    />
  );
  return (
    <Page title="Payments" note="Days are those of the car's market.">
      <OwedBills q={q} />
      <Card title="All payments" action={file}>
        <FilterBar filters={filters} searchHint="Search by customer" choices={[STAGE_CHOICE]} />
        <Group gap="xs">
          <DayFilter filters={filters} name="from" label="From" />
          <DayFilter filters={filters} name="to" label="To" />
        </Group>
        <PaymentTotals filters={shown} />
        <PagedList path="/staff/payments" filters={shown} empty={empty}>
          {(items) => (
            <Rows label="Payments" columns={COLUMNS} items={items} rowLink={toSubscription} />
          )}
        </PagedList>
      </Card>
    </Page>
  );
}
