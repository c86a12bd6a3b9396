import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import DriverBadge from "./DriverBadge";

/** That a subscription's driver price is locked, and what it saves. Nothing at a standard price. */
export default function LockedDriverPrice({ subscription }) {
  const { priceBasis, offerName, monthlyCents, standardMonthlyCents } = subscription;
  if (priceBasis !== "driver") return null;
  return (
    <View style={styles.driver}>
      <DriverBadge label="Driver price locked" />
      {offerName ? <AppText variant="strong">{offerName}</AppText> : null}
      <AppText variant="support" color={colors.text}>
        {`Your driver price is locked and saves ${formatMoney(standardMonthlyCents - monthlyCents)} a month on the standard ${formatMoney(standardMonthlyCents)}, even if ${offerName ? "the promotion or " : ""}your driver link ends.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  driver: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.promo,
    borderRadius: radii.panel,
  },
});
