import { HOLD_MINUTES } from "../../../rules/subscription-states";
import { vehicleName } from "../../../rules/vehicle";
import Button from "../../components/Button";
import CarPhoto from "../../components/catalog/CarPhoto";
import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import Verdict from "../../components/checkout/Verdict";
import { useHoldCar } from "../../hooks/checkout/holds";
import { goTo, replaceWith } from "../../routing/navigate";
import { moneyBackText } from "../../utils/standingWords";
import SignedContractRow from "./SignedContractRow";

const PHOTO_WIDTH = 280;
const PHOTO = { width: "100%", maxWidth: PHOTO_WIDTH, alignSelf: "center" };

const ENDINGS = {
  expired: {
    icon: "time-outline",
    title: "Your hold has ended",
    why: `The ${HOLD_MINUTES} minutes are up.`,
    wanted: true,
  },
  user: { icon: "close", title: "Your hold is cancelled" },
  replaced: { icon: "swap-horizontal", title: "A newer hold replaced this one", wanted: true },
  debit_failed: {
    icon: "business-outline",
    title: "Your bank payment didn't go through",
    why: "The hold has ended, and the next one needs a card.",
    wanted: true,
  },
  declined: {
    icon: "id-card-outline",
    title: "We couldn't go ahead",
    why: "Your license was no longer approved when the payment arrived.",
  },
  staff: {
    icon: "close",
    title: "Our team cancelled this subscription",
    why: "Ask us about it in Chat.",
  },
};

export default function EndedStep({ subscription, current }) {
  const { id, vehicleId, vehicle, upfrontCents, monthlyCents, upfrontPayment } = subscription;
  const reason = subscription.cancelReason ?? "expired";
  const { icon, title, why, wanted } = ENDINGS[reason];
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
  // A draft whose time is up on this device still holds its car until the server agrees.
  const free = subscription.vehicleAvailable || subscription.state === "draft";
  const choices = free && wanted ? [again, browse] : [browse, free && again];
  const [main, other] = current && current.id !== id ? [carryOn, browse] : choices;
  const sentences = [
    reason === "debit_failed" && upfrontPayment.failureMessage,
    why,
    moneyBackText(subscription) ?? "You pay nothing.",
  ];

  return (
    <CheckoutFrame title="Checkout" footer={<Button {...main} />}>
      <Verdict
        tone="waiting"
        icon={icon}
        title={title}
        message={sentences.filter(Boolean).join(" ")}
      />
      <CarPhoto
        photo={vehicle.photos[0]}
        alt={vehicleName(vehicle)}
        width={PHOTO_WIDTH}
        style={PHOTO}
      />
      {subscription.signedAt && <SignedContractRow subscription={subscription} />}
      {other && <Button variant="link" {...other} />}
    </CheckoutFrame>
  );
}
