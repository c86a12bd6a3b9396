import PageHeader from "../PageHeader";
import Screen from "../Screen";
import Stepper from "../Stepper";
import HoldTimer from "./HoldTimer";

const STEPS = [
  { key: "approval", label: "License", icon: "id-card-outline" },
  { key: "sign", label: "Sign", icon: "create-outline" },
  { key: "pay", label: "Pay", icon: "card-outline" },
  { key: "delivery", label: "Get car", icon: "key-outline" },
];

/** A Screen with the stepper at `step`, and the countdown while the car is `heldUntil` a time. */
export default function CheckoutFrame({ title, step, heldUntil, children, ...screen }) {
  const header = (
    <PageHeader title={title} maxWidth={screen.maxWidth}>
      {heldUntil && <HoldTimer until={heldUntil} />}
    </PageHeader>
  );
  return (
    <Screen header={header} {...screen}>
      {step && (
        <Stepper
          label="Checkout steps"
          steps={STEPS}
          current={STEPS.findIndex(({ key }) => key === step)}
        />
      )}
      {children}
    </Screen>
  );
}
