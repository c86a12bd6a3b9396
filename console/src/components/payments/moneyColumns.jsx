import { Text } from "@mantine/core";
import { formatExactMoney } from "../../../../rules/money.js";
import { vehicleName } from "../../../../rules/vehicle.js";
import { describePurpose } from "../../utils/format.js";
import CustomerCell from "../CustomerCell.jsx";
import TwoLines from "../TwoLines.jsx";

export const toSubscription = ({ subscriptionId }) => `/subscriptions/${subscriptionId}`;

/** What a payment and a bill have in common. */
export const MONEY_COLUMNS = {
  Customer: ({ customer }, to) => <CustomerCell customer={customer} to={to} />,
  For: (record) => (
    <TwoLines under={describePurpose(record)}>{vehicleName(record.vehicle)}</TwoLines>
  ),
  Amount: ({ amountCents }) => (
    <Text fw={800} style={{ whiteSpace: "nowrap" }}>
      {formatExactMoney(amountCents)}
    </Text>
  ),
};
