import ChosenCar from "../../components/approval/ChosenCar";
import DecisionCard from "../../components/approval/DecisionCard";
import Button from "../../components/Button";
import LastUpdated from "../../components/LastUpdated";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import { useVehicle } from "../../hooks/catalog/vehicles";
import { backTo, goTo } from "../../routing/navigate";

export default function DecisionStep({ latest, vehicleId, onScanAgain }) {
  const scan = latest.data;
  const vehicle = useVehicle(vehicleId).data;
  const browse = { label: "Browse cars", onPress: () => goTo("Browse") };
  const carryOn = vehicleId
    ? { label: "Back to your car", onPress: () => backTo("CarDetail", { vehicleId }) }
    : browse;
  const scanAgain = { label: "Scan again", onPress: onScanAgain };
  const [main, other] = {
    approved: [carryOn, { ...scanAgain, label: "Scan a new license" }],
    pending: [carryOn, scanAgain],
    declined: [scanAgain, { label: "Chat with us", onPress: () => goTo("Chat") }],
  }[scan.decision];

  return (
    <Screen
      header={<PageHeader title="Get approved" />}
      footer={<Button {...main} />}
      onRefresh={latest.refetch}
    >
      <LastUpdated query={latest} />
      <DecisionCard scan={scan} />
      {vehicle && scan.decision !== "declined" && (
        <ChosenCar vehicle={vehicle} limitCents={scan.limitCents} />
      )}
      <Button variant="link" {...other} />
    </Screen>
  );
}
