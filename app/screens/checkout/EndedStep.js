import { HOLD_MINUTES } from "../../../rules/subscription-states";
import { vehicleName } from "../../../rules/vehicle";
import Button from "../../components/Button";
import CarPhoto from "../../components/catalog/CarPhoto";
import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import Verdict from "../../components/checkout/Verdict";
import { useHoldCar } from "../../hooks/checkout/holds";
import { goTo, replaceWith } from "../../routing/navigate";
import SignedContractRow from "./SignedContractRow";

const PHOTO_WIDTH = 280;
const PHOTO = { width: "100%", maxWidth: PHOTO_WIDTH, alignSelf: "center" };

const ENDINGS = {
  expired: {
    icon: "time-outline",
    title: "Your hold has ended",
    message: `The ${HOLD_MINUTES} minutes are up, and you pay nothing. If the car is still free, you can hold it again.`,
  },
  user: { icon: "close", title: "Your hold is cancelled", message: "You pay nothing." },
  replaced: {
    icon: "swap-horizontal",
    title: "A newer hold replaced this one",
    message: "You pay nothing for this one.",
  },
  debit_failed: {
    icon: "business-outline",
    title: "Your bank payment didn't go through",
    message: "The hold has ended, and you pay nothing. Hold the car again and pay by card.",
  },
  staff: {
    icon: "close",
    title: "Our team cancelled this subscription",
    message: "Anything you paid is refunded in full. Ask us about it in Chat.",
  },
};

export default function EndedStep({ subscription, current }) {
  const { id, vehicleId, vehicle, upfrontCents, monthlyCents, upfrontPayment } = subscription;
  const reason = subscription.cancelReason ?? "expired";
  const ending = ENDINGS[reason];
  const hold = useHoldCar(replaceWith);

  const again = {
    label: "Hold this car again",
    busy: hold.busy,
    onPress: () => hold.run({ vehicleId, upfrontCents, monthlyCents }),
  };
  const browse = { label: "Browse cars", onPress: () => goTo("Browse") };
  const carryOn = current && {
    label: `Continue with the ${current.vehicle.model}`,
    onPress: () => replaceWith("Checkout", { subscriptionId: current.id }),
  };
  const unwanted = reason === "user" || reason === "staff";
  const choices = unwanted ? [browse, again] : [again, browse];
  const [main, other] = current && current.id !== id ? [carryOn, browse] : choices;
  const bankSaid = reason === "debit_failed" ? `${upfrontPayment.failureMessage} ` : "";

  return (
    <CheckoutFrame title="Checkout" footer={<Button {...main} />}>
      <Verdict tone="waiting" {...ending} message={bankSaid + ending.message} />
      <CarPhoto
        photo={vehicle.photos[0]}
        alt={vehicleName(vehicle)}
        width={PHOTO_WIDTH}
        style={PHOTO}
      />
      {subscription.signedAt && <SignedContractRow subscription={subscription} />}
      <Button variant="link" {...other} />
    </CheckoutFrame>
  );
}
