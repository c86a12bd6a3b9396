import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../rules/days";
import { formatExactMoney } from "../../../rules/money";
import { space } from "../../constants/theme";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import DashedRule from "../DashedRule";
import IconBox from "../IconBox";
import TotalAction from "../TotalAction";
import ValueRow from "../ValueRow";

const METHOD_ICONS = { card: "card-outline", bank: "business-outline" };

/** The saved method, the `next` subscription to be charged, and what can be paid now. */
export default function BalanceCard({ billing, next, paying, opening, onPay, onChangeMethod }) {
  const { method, balanceDueCents } = billing;
  const owing = balanceDueCents > 0;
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
        busy={opening}
        onPress={onChangeMethod}
      />
      {(next || owing) && <DashedRule />}
      {next && (
        <ValueRow
          label={`Next charge, ${formatDay(next.nextChargeDate)}`}
          value={formatExactMoney(next.nextChargeCents)}
          note={
            next.state === "returned" &&
            "Your last bill. It counts in what is left to pay, so you can settle it early."
          }
        />
      )}
      {owing && (
        <TotalAction
          caption="Left to pay"
          total={formatExactMoney(balanceDueCents)}
          label="Pay now"
          busy={paying}
          onPress={onPay}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  method: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: 2 },
});
