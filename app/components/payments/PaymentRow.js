import { StyleSheet, View } from "react-native";
import { formatExactMoney } from "../../../rules/money";
import { colors, space } from "../../constants/theme";
import { formatBilledDays } from "../../utils/bills";
import { formatDayOf } from "../../utils/times";
import AppText from "../AppText";
import { rowStyle } from "../RowContent";
import StatusPill from "../StatusPill";

const KINDS = { upfront: "Upfront payment", monthly: "Monthly payment" };

export default function PaymentRow({ payment, timeZone }) {
  const { kind, amountCents, status, processing, failureMessage, methodLabel } = payment;
  const when = formatDayOf(payment.createdAt, timeZone);
  return (
    <View role="listitem" accessible style={[rowStyle, styles.row]}>
      <View style={styles.line}>
        <AppText variant="label">{KINDS[kind]}</AppText>
        <AppText variant="cardTitle">{formatExactMoney(amountCents)}</AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption">{when}</AppText>
        <StatusPill status={status} label={processing ? "Processing" : undefined} />
      </View>
      {methodLabel && <AppText variant="caption">{methodLabel}</AppText>}
      {payment.fromDate && <AppText variant="caption">For {formatBilledDays(payment)}</AppText>}
      {status === "failed" && failureMessage ? (
        <AppText variant="caption" color={colors.danger}>
          {failureMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "column", alignItems: "stretch", gap: space.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    rowGap: space.xs,
  },
});
