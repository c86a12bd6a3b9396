import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { colors, radii, space } from "../../constants/theme";
import useWordRoom from "../../hooks/device/useWordRoom";
import AppText from "../AppText";
import DriverBadge from "./DriverBadge";
import MonthlyPrice from "./MonthlyPrice";

export default function CarTitle({
  name,
  vehicle: { lotName, driverOffer, monthlyCents, shownMonthlyCents },
}) {
  const room = useWordRoom(140);
  return (
    <View style={styles.title}>
      <View style={styles.row}>
        <View style={[styles.names, room]}>
          <AppText variant="title" level={1}>
            {name}
          </AppText>
          <AppText variant="support">At {lotName}</AppText>
        </View>
        <View style={styles.tag}>
          <MonthlyPrice cents={shownMonthlyCents} standardCents={monthlyCents} />
        </View>
      </View>
      {driverOffer && (
        <View style={styles.row}>
          <DriverBadge style={styles.badge} />
          <AppText variant="support" color={colors.text}>
            You save {formatMoney(monthlyCents - shownMonthlyCents)} a month
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  names: { minWidth: 180, gap: space.xs },
  badge: { alignSelf: "center" },
  tag: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.accentWash,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.accentLine,
  },
});
