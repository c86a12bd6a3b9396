import { Group } from "@mantine/core";
import { formatMoney } from "../../../../rules/money.js";
import { statusOf } from "../../constants/statuses.js";
import CarCell from "../CarCell.jsx";
import CustomerCell from "../CustomerCell.jsx";
import DriverPrice from "../DriverPrice.jsx";
import Pill from "../Pill.jsx";

export const subscriptionLink = ({ id }) => `/subscriptions/${id}`;

export const SUBSCRIPTION_COLUMNS = {
  Customer: ({ customer }, to) => <CustomerCell customer={customer} to={to} />,
  Car: ({ vehicle }, to) => <CarCell vehicle={vehicle} to={to} />,
  Monthly: ({ monthlyCents, priceBasis }) =>
    priceBasis === "driver" ? <DriverPrice cents={monthlyCents} /> : formatMoney(monthlyCents),
  Status: (subscription) => (
    <Group gap={4}>
      {[statusOf(subscription), ...subscription.flags].map((status) => (
        <Pill key={status} status={status} />
      ))}
    </Group>
  ),
};
