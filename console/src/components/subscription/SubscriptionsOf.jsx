import { Text } from "@mantine/core";
import { formatDay } from "../../../../rules/days.js";
import Card from "../Card.jsx";
import PagedList from "../PagedList.jsx";
import Rows from "../Rows.jsx";
import { SUBSCRIPTION_COLUMNS, subscriptionLink } from "./subscriptionColumns.jsx";

const { Customer, Car, ...terms } = SUBSCRIPTION_COLUMNS;

function daysWithCar({ startDate, returnedOn }) {
  if (!startDate) return "Not yet";
  return returnedOn
    ? `${formatDay(startDate)} to ${formatDay(returnedOn)}`
    : `Since ${formatDay(startDate)}`;
}

const OF_CUSTOMER = { title: "Subscriptions", columns: { Car, ...terms } };
const OF_CAR = {
  title: "Who had it",
  columns: { Customer, "Had it": daysWithCar, Status: terms.Status },
  only: { cancelled: false },
};

/** The subscriptions of a `userId` or of a `vehicleId`. */
export default function SubscriptionsOf(filters) {
  const { title, columns, only } = filters.userId ? OF_CUSTOMER : OF_CAR;
  return (
    <Card title={title}>
      <PagedList
        path="/staff/subscriptions"
        filters={{ ...filters, ...only }}
        limit={5}
        empty={<Text c="dimmed">None yet.</Text>}
      >
        {(items) => (
          <Rows label={title} columns={columns} items={items} rowLink={subscriptionLink} />
        )}
      </PagedList>
    </Card>
  );
}
