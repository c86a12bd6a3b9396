import { Group, Stack, Text } from "@mantine/core";
import { formatExactMoney } from "../../../../rules/money.js";
import { withQuery } from "../../api/client.js";
import useRecord from "../../hooks/useRecord.js";
import { countOf } from "../../utils/format.js";
import Pill from "../Pill.jsx";

// Totals read every matching payment, so they refresh less often than the list.
const REFRESH_MS = 30_000;

export default function PaymentTotals({ filters }) {
  const path = withQuery("/staff/payment-totals", filters);
  const totals = useRecord(path, { refetchInterval: REFRESH_MS }).data?.items ?? [];
  return (
    <Group role="group" aria-label="Totals" gap="xs" align="stretch">
      {totals.map(({ stage, count, amountCents }) => (
        <Stack key={stage} className="inset" gap={4} align="flex-start">
          <Pill status={stage} />
          <Text size="lg" fw={800}>
            {formatExactMoney(amountCents)}
          </Text>
          <Text size="xs" c="dimmed">
            {countOf(count, "payment")}
          </Text>
        </Stack>
      ))}
    </Group>
  );
}
