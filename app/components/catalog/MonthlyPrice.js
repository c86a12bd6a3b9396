import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import AppText from "../AppText";

/** The price in words, since a line through a figure is not read aloud. */
const describeMonthly = (cents, standardCents) =>
  standardCents > cents
    ? `driver price ${formatMoney(cents)} a month, down from ${formatMoney(standardCents)}`
    : `${formatMoney(cents)} a month`;

/** "$349/mo", beside the struck standard price when that is higher. */
export default function MonthlyPrice({ cents, standardCents, variant = "price" }) {
  return (
    <View
      role="group"
      accessible
      aria-label={describeMonthly(cents, standardCents)}
      style={styles.row}
    >
      <AppText variant={variant}>
        {formatMoney(cents)}
        <AppText variant="support">/mo</AppText>
      </AppText>
      {standardCents > cents && (
        <AppText variant="support" style={styles.struck}>
          {formatMoney(standardCents)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  struck: { textDecorationLine: "line-through" },
});
