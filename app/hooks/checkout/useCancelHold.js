import { vehicleName } from "../../../rules/vehicle";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { refreshSubscriptions } from "../subscriptions/useCurrentSubscription";
import useAction from "../useAction";
import acceptSubscription from "./acceptSubscription";

export default function useCancelHold({ id, vehicle }) {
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
