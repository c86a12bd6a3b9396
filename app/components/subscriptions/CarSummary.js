import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../rules/days";
import { formatMoney } from "../../../rules/money";
import { formatMiles, vehicleName } from "../../../rules/vehicle";
import { space } from "../../constants/theme";
import { statusOf } from "../../utils/appointments";
import AppText from "../AppText";
import Card from "../Card";
import CarPhoto from "../catalog/CarPhoto";
import StatusPill from "../StatusPill";
import ValueRow from "../ValueRow";

function Figure({ label, value, note }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="eyebrow">{label}</AppText>
      <AppText variant="price">{value}</AppText>
      <AppText variant="caption">{note}</AppText>
    </View>
  );
}

function paymentFigure(subscription) {
  const { startDate, returnDate, nextChargeDate, nextChargeCents, overdue } = subscription;
  if (!startDate) {
    const note = `billed around ${formatDay(subscription.firstChargeDate)}`;
    return { label: "First month", value: formatMoney(subscription.monthlyCents), note };
  }
  if (!nextChargeDate) {
    return overdue
      ? { label: "Extra days", value: formatMoney(overdue.cents), note: "so far" }
      : { label: "Monthly bills", value: "Finished", note: "no new ones are coming" };
  }
  const isLast = !overdue && returnDate && returnDate <= nextChargeDate;
  return {
    label: isLast ? "Last bill" : "Next payment",
    value: formatMoney(nextChargeCents),
    note: `on ${formatDay(nextChargeDate)}`,
  };
}

function odometerNote({ startDate, returnedOn, endReason }) {
  if (endReason) return "last read";
  if (returnedOn) return "at return";
  return startDate ? "at handover" : "as listed";
}

function pillOf(subscription) {
  const { state, upfrontStatus, overdue, endReason } = subscription;
  if (overdue) return { tone: "failed", label: "Overdue" };
  if (endReason) return { tone: "finished", label: "Ended" };
  if (state === "paid" && upfrontStatus === "owed") return { tone: "failed", label: "Fee owed" };
  return {
    status: state === "paid" && upfrontStatus !== "paid" ? "signed" : statusOf(subscription),
  };
}

/** The car, over its next payment and its mileage. */
export default function CarSummary({ subscription }) {
  const { vehicle, odometer } = subscription;
  return (
    <Card>
      <CarPhoto photo={vehicle.photos[0]} width={600} style={styles.photo}>
        <StatusPill {...pillOf(subscription)} style={styles.status} />
      </CarPhoto>
      <AppText variant="heading" level={2}>
        {vehicleName(vehicle)}
      </AppText>
      <View style={styles.figures}>
        <Figure {...paymentFigure(subscription)} />
        <Figure label="Mileage" value={formatMiles(odometer)} note={odometerNote(subscription)} />
      </View>
      {vehicle.plate ? <ValueRow label="Plate" value={vehicle.plate} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.9 },
  status: { position: "absolute", top: space.sm, left: space.sm },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  figure: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
