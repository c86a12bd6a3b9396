import { Badge, Text } from "@mantine/core";
import { colors } from "../../../app/constants/theme.js";
import { formatMoney } from "../../../rules/money.js";

/** Gold always means a driver's price, as in the app. */
export default function DriverPrice({ cents }) {
  if (cents === null) {
    return (
      <Text span c="dimmed">
        No offer
      </Text>
    );
  }
  return (
    <Badge
      component="span"
      size="lg"
      radius="sm"
      px="xs"
      fw={800}
      miw="max-content"
      bg={colors.flag}
      c={colors.text}
    >
      {formatMoney(cents)}
    </Badge>
  );
}
