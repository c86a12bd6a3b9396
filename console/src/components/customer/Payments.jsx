import { Group, Stack, Text } from "@mantine/core";
import { addDays, formatDay } from "../../../../rules/days.js";
import { formatExactMoney } from "../../../../rules/money.js";
import { formatMoment } from "../../utils/format.js";
import Card from "../Card.jsx";
import Notice from "../Notice.jsx";
import PagedList from "../PagedList.jsx";
import Pill from "../Pill.jsx";
import TwoLines from "../TwoLines.jsx";

function PaymentRow({ payment, brief }) {
  const { kind, fromDate, untilDate, methodLabel, providerRef, failureMessage } = payment;
  const purpose =
    kind === "upfront"
      ? "Upfront fee"
      : `${formatDay(fromDate)} to ${formatDay(addDays(untilDate, -1))}`;
  const when = [formatMoment(payment.createdAt), ...(brief ? [] : [methodLabel, providerRef])];
  const lines = [when.filter(Boolean).join(" · "), failureMessage];
  return (
    <Group component="li" justify="space-between" align="flex-start">
      <TwoLines flex="1 1 8rem" under={lines.filter(Boolean).join("\n")}>
        {purpose}
      </TwoLines>
      <Stack gap={2} align="flex-end" ml="auto">
        <Text fw={800}>{formatExactMoney(payment.amountCents)}</Text>
        <Pill status={payment.processing ? "processing" : payment.status} />
      </Stack>
    </Group>
  );
}

/** The payments of a `userId` or a `subscriptionId`. */
export default function Payments({ balanceDueCents, brief, ...filters }) {
  return (
    <Card title="Payments">
      <Notice tone="waiting">
        {balanceDueCents > 0 && `${formatExactMoney(balanceDueCents)} is owed.`}
      </Notice>
      <PagedList
        path="/staff/payments"
        filters={filters}
        limit={brief ? 3 : 10}
        empty={<Text c="dimmed">No payments yet.</Text>}
      >
        {(payments) => (
          <Stack component="ul" m={0} p={0}>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} brief={brief} />
            ))}
          </Stack>
        )}
      </PagedList>
    </Card>
  );
}
