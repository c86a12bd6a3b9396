import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../rules/days";
import { formatMoney } from "../../../rules/money";
import { formatMiles, vehicleName } from "../../../rules/vehicle";
import { space } from "../../constants/theme";
import useWordRoom from "../../hooks/device/useWordRoom";
import { upfrontLine } from "../../utils/standingWords";
import { weeklyRow } from "../../utils/weeklyRow";
import AppText from "../AppText";
import Card from "../Card";
import CarPhoto from "../catalog/CarPhoto";
import LockedDriverPrice from "../catalog/LockedDriverPrice";
import PriceSummary from "../PriceSummary";

const PHOTO_WIDTH = 104;

/** The car and its amounts as frozen in a subscription. */
export default function OrderCard({ subscription, children }) {
  const { vehicle, monthlyCents } = subscription;
  const { firstChargeDate, firstChargeIsEstimate } = subscription;
  const room = useWordRoom(100);
  const rows = [
    { label: "Every month", value: formatMoney(monthlyCents) },
    subscription.priceBasis === "driver" && weeklyRow(monthlyCents),
    {
      label: "First monthly payment",
      value: formatDay(firstChargeDate),
      note: firstChargeIsEstimate && "An estimate: one month after you get the car.",
    },
  ];
  return (
    <Card>
      <View style={styles.car}>
        <CarPhoto photo={vehicle.photos[0]} width={PHOTO_WIDTH} style={styles.photo} />
        <View style={[styles.names, room]}>
          <AppText variant="cardTitle" level={2}>
            {vehicleName(vehicle)}
          </AppText>
          <AppText variant="support">
            {[formatMiles(vehicle.mileage), vehicle.color].filter(Boolean).join(" · ")}
          </AppText>
        </View>
      </View>
      <LockedDriverPrice subscription={subscription} />
      <PriceSummary rows={rows} total={upfrontLine(subscription)} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  car: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md },
  photo: { width: PHOTO_WIDTH },
  names: { gap: 2 },
});
