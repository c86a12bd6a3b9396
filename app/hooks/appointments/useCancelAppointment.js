import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { refreshSubscriptions } from "../subscriptions/useCurrentSubscription";
import useAction from "../useAction";

export default function useCancelAppointment() {
  const dialog = useDialog();
  const { run, busy } = useAction((id) => api.cancelAppointment(id), {
    onSuccess: refreshSubscriptions,
  });

  async function cancel({ id }) {
    const sure = await dialog.confirm({
      icon: "calendar-outline",
      title: "Cancel this appointment?",
      confirmLabel: "Cancel it",
      cancelLabel: "Keep it",
    });
    if (sure) await run(id);
  }

  return { cancel, busy };
}
