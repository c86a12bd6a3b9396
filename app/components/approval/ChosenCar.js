import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { centsOverLimit } from "../../../rules/price";
import { vehicleName } from "../../../rules/vehicle";
import { colors, space } from "../../constants/theme";
import useWordRoom from "../../hooks/device/useWordRoom";
import AppText from "../AppText";
import Card from "../Card";
import CarPhoto from "../catalog/CarPhoto";

const PHOTO_WIDTH = 104;

function standing(vehicle, limitCents) {
  if (vehicle.status !== "available") return { text: "On hold or taken", color: colors.danger };
  if (!limitCents) return { text: "Not held for you yet", color: colors.textMuted };
  const over = centsOverLimit(vehicle.shownMonthlyCents, limitCents);
  return over
    ? { text: `${formatMoney(over)} over your limit`, color: colors.danger }
    : { text: "Within your limit", color: colors.success };
}

/** The car that brought the user here, and whether they can have it. */
export default function ChosenCar({ vehicle, limitCents }) {
  const { text, color } = standing(vehicle, limitCents);
  const room = useWordRoom(100);
  return (
    <Card style={styles.row}>
      <CarPhoto photo={vehicle.photos[0]} width={PHOTO_WIDTH} style={styles.photo} />
      <View style={[styles.texts, room]}>
        <AppText variant="cardTitle">{vehicleName(vehicle)}</AppText>
        <AppText variant="support">{formatMoney(vehicle.shownMonthlyCents)} a month</AppText>
        <AppText variant="support" color={color}>
          {text}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", padding: space.md },
  photo: { width: PHOTO_WIDTH },
  texts: { gap: 2 },
});
