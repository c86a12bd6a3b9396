import { StyleSheet, View } from "react-native";
import { formatExactMoney } from "../../../rules/money";
import { colors, space } from "../../constants/theme";
import { formatBilledDays } from "../../utils/bills";
import { formatDayOf } from "../../utils/times";
import AppText from "../AppText";
import { rowStyle } from "../RowContent";
import StatusPill from "../StatusPill";

const KINDS = { upfront: "Upfront payment", monthly: "Monthly payment" };
const NOTES = {
  refund_pending: "It's on its way back to the card or account that paid it.",
  refund_failed: "We couldn't send it back. Our team will be in touch.",
};

export default function PaymentRow({ payment, timeZone }) {
  const { kind, amountCents, stage, flagged, failureMessage, methodLabel } = payment;
  const note = NOTES[stage] ?? (flagged && "This is taking too long. Our team is looking into it.");
  const when = formatDayOf(payment.createdAt, timeZone);
  return (
    <View role="listitem" accessible style={[rowStyle, styles.row]}>
      <View style={styles.line}>
        <AppText variant="label">{KINDS[kind]}</AppText>
        <AppText variant="cardTitle">{formatExactMoney(amountCents)}</AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption">{when}</AppText>
        <StatusPill status={stage} />
      </View>
      {methodLabel && <AppText variant="caption">{methodLabel}</AppText>}
      {payment.fromDate && <AppText variant="caption">For {formatBilledDays(payment)}</AppText>}
      {["failed", "reversed"].includes(stage) && failureMessage ? (
        <AppText variant="caption" color={colors.danger}>
          {failureMessage}
        </AppText>
      ) : null}
      {note && <AppText variant="caption">{note}</AppText>}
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
