import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { colors, radii, space } from "../../constants/theme";
import useWordRoom from "../../hooks/device/useWordRoom";
import AppText from "../AppText";
import Icon from "../Icon";
import DriverBadge from "./DriverBadge";
import MonthlyPrice from "./MonthlyPrice";
import OfferNote from "./OfferNote";

function Line({ icon, children }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={colors.accentText} />
      <AppText variant="support" color={colors.text} style={styles.lineText}>
        {children}
      </AppText>
    </View>
  );
}

export default function CarTitle({ name, city, pickup, vehicle }) {
  const { own, trim, lotName, driverOffer, monthlyCents, shownMonthlyCents } = vehicle;
  const room = useWordRoom(140);
  return (
    <View style={styles.title}>
      <View style={styles.row}>
        <View style={[styles.names, room]}>
          <AppText variant="title" level={1}>
            {name}
          </AppText>
          {trim ? <AppText variant="support">{trim}</AppText> : null}
        </View>
        <View style={styles.tag}>
          <MonthlyPrice cents={shownMonthlyCents} standardCents={monthlyCents} />
        </View>
      </View>
      <View style={styles.places}>
        <Line icon="location-outline">{[lotName, city].filter(Boolean).join(", ")}</Line>
        {pickup && <Line icon="time-outline">Earliest pickup {pickup}</Line>}
      </View>
      {driverOffer && (
        <View style={styles.row}>
          <DriverBadge locked={Boolean(own)} style={styles.badge} />
          <AppText variant="support" color={colors.text}>
            You save {formatMoney(monthlyCents - shownMonthlyCents)} a month
          </AppText>
        </View>
      )}
      {vehicle.offerName ? <OfferNote full vehicle={vehicle} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  names: { minWidth: 180, gap: space.xs },
  places: { gap: space.xs },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  lineText: { flex: 1 },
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
