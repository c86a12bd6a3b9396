import { Group, Stack, Text } from "@mantine/core";
import { formatExactMoney } from "../../../../rules/money.js";
import { describePurpose, formatMoment } from "../../utils/format.js";
import Card from "../Card.jsx";
import Notice from "../Notice.jsx";
import PagedList from "../PagedList.jsx";
import { RefundButton } from "../payments/moneyButtons.jsx";
import Pill from "../Pill.jsx";
import TwoLines from "../TwoLines.jsx";

function PaymentRow({ payment, brief }) {
  const { methodLabel, providerRef, failureMessage, flagged } = payment;
  const when = [formatMoment(payment.createdAt), ...(brief ? [] : [methodLabel, providerRef])];
  const lines = [
    when.filter(Boolean).join(" · "),
    failureMessage,
    flagged && "Not settled in time.",
  ];
  return (
    <Group component="li" justify="space-between" align="flex-start">
      <TwoLines flex="1 1 8rem" under={lines.filter(Boolean).join("\n")}>
        {describePurpose(payment)}
      </TwoLines>
      <Stack gap={2} align="flex-end" ml="auto">
        <Text fw={800}>{formatExactMoney(payment.amountCents)}</Text>
        <Pill status={payment.stage} />
      </Stack>
      {!brief && <RefundButton payment={payment} />}
    </Group>
  );
}

/** The payments of a `userId` or a `subscriptionId`. */
export default function Payments({ balanceDueCents, brief, ...filters }) {
  return (
    <Card title="Payments">
      <Notice tone="waiting">
        {balanceDueCents > 0 && `${formatExactMoney(balanceDueCents)} is still to be paid.`}
      </Notice>
      <PagedList
        path="/staff/payments"
        filters={{ ...filters, tried: true }}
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
