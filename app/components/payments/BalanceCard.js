import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../rules/days";
import { formatExactMoney, formatMoney } from "../../../rules/money";
import { space } from "../../constants/theme";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import DashedRule from "../DashedRule";
import IconBox from "../IconBox";
import TotalAction from "../TotalAction";
import ValueRow from "../ValueRow";

const METHOD_ICONS = { card: "card-outline", bank: "business-outline" };

const PENDING_LABELS = { checking: "Checking…", processing: "On its way" };

function payButton({ balanceDueCents, pendingCents, pendingStage }) {
  if (balanceDueCents === 0) return { label: PENDING_LABELS[pendingStage], disabled: true };
  return { label: pendingCents > 0 ? `Pay the other ${formatMoney(balanceDueCents)}` : "Pay now" };
}

/** The standing's `money`, with the actions of `useSettling`. A debt stays until it is settled. */
export default function BalanceCard({ money, payment, inSheet, changing }) {
  const { method, nextCharge: next, balanceDueCents, pendingCents } = money;
  const leftCents = balanceDueCents + pendingCents;
  return (
    <Card>
      <View style={styles.method}>
        <IconBox name={METHOD_ICONS[method?.kind ?? "card"]} />
        <View style={styles.texts}>
          <AppText variant="eyebrow">Payment method</AppText>
          <AppText variant="cardTitle">{method?.label ?? "None saved"}</AppText>
        </View>
      </View>
      <Button
        small
        variant="quiet"
        label={method ? "Change method" : "Add a method"}
        busy={changing.opening}
        onPress={changing.present}
      />
      {(next || leftCents > 0) && <DashedRule />}
      {next && (
        <ValueRow
          label={`Next charge, ${formatDay(next.date)}`}
          value={formatExactMoney(next.cents)}
          note={
            next.payableNow &&
            "Your last bill. It counts in what is left to pay, so you can settle it early."
          }
        />
      )}
      {leftCents > 0 && (
        <TotalAction
          caption="Left to pay"
          total={formatExactMoney(leftCents)}
          {...payButton(money)}
          busy={payment.busy || inSheet.checking}
          onPress={payment.run}
        />
      )}
      {(money.unpaidCents > 0 || money.failureMessage) && (
        <Button
          variant="link"
          label="Pay another way"
          busy={inSheet.opening}
          onPress={inSheet.present}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  method: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: 2 },
});
