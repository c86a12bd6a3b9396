import { Text } from "@mantine/core";
import { formatDay } from "../../../../rules/days.js";
import { formatExactMoney } from "../../../../rules/money.js";
import usePagedList from "../../hooks/usePagedList.js";
import Card from "../Card.jsx";
import Pager from "../Pager.jsx";
import QueryState from "../QueryState.jsx";
import Rows from "../Rows.jsx";
import TwoLines from "../TwoLines.jsx";
import { MONEY_COLUMNS, toSubscription } from "./moneyColumns.jsx";
import { WaiveButton } from "./moneyButtons.jsx";

function standing({ paymentPending, due }) {
  if (paymentPending) return "A payment is on its way";
  return !due && "Not yet due";
}

const { Customer, ...OWN_COLUMNS } = {
  ...MONEY_COLUMNS,
  Due: (bill) => <TwoLines under={standing(bill)}>{formatDay(bill.dueOn)}</TwoLines>,
  Action: (bill) => <WaiveButton bill={bill} />,
};

/** Everyone's owed bills, or those of a `userId` or `subscriptionId`, which show only if any. */
export default function OwedBills({ q, ...owner }) {
  const { query, ...paging } = usePagedList("/staff/bills", { q, ...owner }, 5);
  const isOwn = Object.keys(owner).length > 0;
  if (isOwn && !query.data?.items.length) return null;
  const total = query.data && <Text fw={800}>{formatExactMoney(query.data.dueCents)} due</Text>;
  return (
    <Card title="Owed" action={total}>
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Rows
              label="Owed bills"
              columns={isOwn ? OWN_COLUMNS : { Customer, ...OWN_COLUMNS }}
              items={items}
              rowLink={isOwn ? undefined : toSubscription}
            />
          ) : (
            <Text c="dimmed">{q ? "Nobody who matches owes a bill." : "Nobody owes a bill."}</Text>
          )
        }
      </QueryState>
      <Pager {...paging} />
    </Card>
  );
}
