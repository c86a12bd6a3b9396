import { useNavigation } from "@react-navigation/native";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { refreshMe } from "../account/useMe";
import refreshCars from "../catalog/refreshCars";
import { refreshSubscriptions } from "../subscriptions/useCurrentSubscription";
import useAction from "../useAction";
import acceptSubscription from "./acceptSubscription";
import { START_REFUSALS } from "./startRefusals";

/**
 * `run({ vehicleId, upfrontCents, monthlyCents, replace? })` holds a car at the price that the user
 * saw, talks any refusal through with them, and opens Checkout with `navigate`.
 */
export default function useHoldCar(navigate) {
  const dialog = useDialog();
  const screen = useNavigation();

  async function hold(choice) {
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
      const next = await handle({ dialog, error, choice });
      if (next) await hold(next);
    }
  }

  return useAction(hold, {
    errorTitle: "We couldn't hold this car",
    offlineMessage: "Holding a car needs a connection. Reconnect and try again.",
  });
}
