import { Text } from "@mantine/core";
import Card from "../Card.jsx";
import PagedList from "../PagedList.jsx";
import Rows from "../Rows.jsx";
import { SUBSCRIPTION_COLUMNS, subscriptionLink } from "./subscriptionColumns.jsx";

const { Customer, Car, ...terms } = SUBSCRIPTION_COLUMNS;

/** The subscriptions of a `userId` or of a `vehicleId`. */
export default function SubscriptionsOf(filters) {
  const columns = filters.userId ? { Car, ...terms } : { Customer, ...terms };
  return (
    <Card title="Subscriptions">
      <PagedList
        path="/staff/subscriptions"
        filters={filters}
        limit={5}
        empty={<Text c="dimmed">None yet.</Text>}
      >
        {(items) => (
          <Rows label="Subscriptions" columns={columns} items={items} rowLink={subscriptionLink} />
        )}
      </PagedList>
    </Card>
  );
}
