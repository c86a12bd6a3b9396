import { useNavigation } from "@react-navigation/native";
import { formatMoney } from "../../../rules/money";
import { HOLD_MINUTES } from "../../../rules/subscription-states";
import { vehicleName } from "../../../rules/vehicle";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { goTo, replaceWith } from "../../routing/navigate";
import { currentUser } from "../../stores/user";
import { refreshMe } from "../accounts/me";
import { useWithAccount } from "../accounts/session";
import { refreshCars } from "../catalog/vehicles";
import { acceptSubscription, refreshSubscriptions } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import { START_REFUSALS } from "./startRefusals";

/**
 * `run({ vehicleId, upfrontCents, monthlyCents, replace? })` holds a car at the price that the user
 * saw, talks any refusal through with them, and opens Checkout with `navigate`. A restart also says
 * what its hold costs a month.
 */
export function useHoldCar(navigate) {
  const dialog = useDialog();
  const screen = useNavigation();

  async function hold(choice, heldCents) {
    try {
      const subscription = await api.startSubscription(choice);
      await acceptSubscription(subscription);
      // Whoever left meanwhile is not pulled back; Browse and My Car lead to the hold.
      if (screen.isFocused()) navigate("Checkout", { subscriptionId: subscription.id });
    } catch (error) {
      // What the screen shows was out of date, or the hold was made and only its answer was lost.
      refreshMe();
      refreshSubscriptions();
      const handle = START_REFUSALS[error.code];
      if (!handle) throw error;
      refreshCars();
      const next = await handle({ dialog, error, choice, heldCents });
      if (next) await hold(next, heldCents);
    }
  }

  return useAction(hold, {
    errorTitle: "We couldn't hold this car",
    offlineMessage: "Holding a car needs a connection. Reconnect and try again.",
  });
}

/** The choice of a car at the price that is on show. */
export const asShown = ({ id, upfrontCents, shownMonthlyCents }) => ({
  vehicleId: id,
  upfrontCents,
  monthlyCents: shownMonthlyCents,
});

/** A car page's Start: sign in, then get approved, then hold the car. */
export function useStartCar() {
  const hold = useHoldCar(goTo);
  const start = useWithAccount((vehicle) => {
    const user = currentUser();
    return user && user.approvalStatus !== "approved"
      ? goTo("Approval", { vehicleId: vehicle.id })
      : hold.run(asShown(vehicle));
  }, "start");
  return { start, starting: hold.busy };
}

/** `run(subscription)` asks, then swaps an unpaid hold for one at its `restartMonthlyCents`. */
export function useRestartHold(navigate = replaceWith) {
  const dialog = useDialog();
  const hold = useHoldCar(navigate);

  async function restart(held) {
    const { vehicleId, upfrontCents, restartMonthlyCents: monthlyCents, signedAt } = held;
    const agreed =
      !signedAt ||
      (await dialog.confirm({
        icon: "create-outline",
        title: `Sign again at ${formatMoney(monthlyCents)} a month?`,
        message: `A new price needs a new signature. You keep the car, with a fresh ${HOLD_MINUTES} minutes.`,
        confirmLabel: "Restart and sign",
        cancelLabel: "Not now",
      }));
    const choice = { vehicleId, upfrontCents, monthlyCents, replace: true };
    if (agreed) await hold.run(choice, held.monthlyCents);
  }

  return useAction(restart);
}

export function useCancelHold({ id, vehicle }) {
  const dialog = useDialog();

  async function cancel() {
    const agreed = await dialog.confirm({
      icon: "close-circle-outline",
      title: "Give up this car?",
      message: `You pay nothing, and the ${vehicleName(vehicle)} goes back on offer to everyone.`,
      confirmLabel: "Give it up",
      cancelLabel: "Keep my hold",
      danger: true,
    });
    if (agreed) await acceptSubscription(await api.cancelSubscription(id));
  }

  return useAction(cancel, {
    errorTitle: "We couldn't cancel",
    offlineMessage: "Cancelling needs a connection. An unpaid hold also ends by itself.",
    onError: () => void refreshSubscriptions(),
  });
}
