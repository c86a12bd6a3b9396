import ChosenCar from "../../components/approval/ChosenCar";
import DecisionCard from "../../components/approval/DecisionCard";
import Button from "../../components/Button";
import { askForMore } from "../../components/catalog/LimitNote";
import StartAction from "../../components/catalog/StartAction";
import LastUpdated from "../../components/LastUpdated";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import { useCarDetail } from "../../hooks/catalog/vehicles";
import { asShown, useHoldCar } from "../../hooks/checkout/holds";
import { backTo, goTo, replaceWith } from "../../routing/navigate";

export default function DecisionStep({ latest, vehicleId, onScanAgain }) {
  const scan = latest.data;
  const { vehicle, status } = useCarDetail(vehicleId);
  const hold = useHoldCar(replaceWith);
  const browse = { label: "Browse cars", onPress: () => goTo("Browse") };
  const carryOn = vehicleId
    ? { label: "Back to your car", onPress: () => backTo("CarDetail", { vehicleId }) }
    : browse;
  const scanAgain = { label: "Scan again", onPress: onScanAgain };
  const [main, other] = {
    approved: [
      status?.overLimit ? askForMore(vehicle) : carryOn,
      { ...scanAgain, label: "Scan a new license" },
    ],
    pending: [carryOn, scanAgain],
    declined: [scanAgain, { label: "Chat with us", onPress: () => goTo("Chat") }],
  }[scan.decision];
  const footer =
    scan.decision === "approved" && status?.kind === "start" ? (
      <StartAction
        vehicle={vehicle}
        status={status}
        starting={hold.busy}
        onStart={() => hold.run(asShown(vehicle))}
      />
    ) : (
      <Button {...main} />
    );

  return (
    <Screen header={<PageHeader title="Get approved" />} footer={footer} onRefresh={latest.refetch}>
      <LastUpdated query={latest} />
      <DecisionCard scan={scan} />
      {vehicle && scan.decision !== "declined" && (
        <ChosenCar vehicle={vehicle} limitCents={scan.limitCents} />
      )}
      <Button variant="link" {...other} />
    </Screen>
  );
}
