import { Text } from "@mantine/core";
import { formatMoney } from "../../../../rules/money.js";
import { OPEN_STATES } from "../../../../rules/subscription-states.js";
import useRecord from "../../hooks/useRecord.js";
import { sentence } from "../../utils/format.js";
import CarCell from "../CarCell.jsx";
import Card from "../Card.jsx";
import Facts from "../Facts.jsx";
import Pill from "../Pill.jsx";
import QueryState from "../QueryState.jsx";

function OpenSubscription({ id, vehicle, state, monthlyCents, priceBasis }) {
  return (
    <>
      <CarCell vehicle={vehicle} to={`/subscriptions/${id}`} />
      <Facts
        facts={{
          Status: <Pill status={state} />,
          [`${sentence(priceBasis)} price`]: `${formatMoney(monthlyCents)} a month`,
        }}
      />
    </>
  );
}

export default function CurrentCar({ userId }) {
  const query = useRecord(`/staff/subscriptions?userId=${userId}&limit=1`);
  return (
    <Card title="Car">
      <QueryState query={query}>
        {({ items: [latest] }) =>
          OPEN_STATES.includes(latest?.state) ? (
            <OpenSubscription {...latest} />
          ) : (
            <Text c="dimmed">No open subscription.</Text>
          )
        }
      </QueryState>
    </Card>
  );
}
