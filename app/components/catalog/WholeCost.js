import { StyleSheet, View } from "react-native";
import { COMPARED_MONTHS, costOver } from "../../../rules/cost";
import { formatExactMoney, formatMoney } from "../../../rules/money";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Panel from "../Panel";

function Stay({ months, price }) {
  const { totalCents, perMonthCents, perWeekCents } = costOver(months, price);
  const total = formatMoney(totalCents);
  const [month, week] = [perMonthCents, perWeekCents].map(formatExactMoney);
  return (
    <View
      role="group"
      accessible
      aria-label={`${months} months cost ${total}, which is ${month} a month or ${week} a week`}
      style={styles.stay}
    >
      <AppText variant="caption" color={colors.accentText}>
        {months} months
      </AppText>
      <AppText variant="price">{total}</AppText>
      <AppText variant="caption">{month}/mo</AppText>
      <AppText variant="caption">{week}/wk</AppText>
    </View>
  );
}

export default function WholeCost({ vehicle: { upfrontCents, shownMonthlyCents } }) {
  const price = { upfrontCents, monthlyCents: shownMonthlyCents };
  return (
    <Panel icon="calculator-outline" title="The whole cost">
      <View style={styles.stays}>
        {COMPARED_MONTHS.map((months) => (
          <Stay key={months} months={months} price={price} />
        ))}
      </View>
      <AppText variant="caption">
        Upfront fee included. Insurance, fuel, tolls and parking are not.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stays: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginHorizontal: -space.sm },
  stay: {
    flexGrow: 1,
    minWidth: "31%",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    backgroundColor: colors.card,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
