import { openURL } from "expo-linking";
import { useState } from "react";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import findPosition from "../../utils/findPosition";
import { refreshSubscriptions } from "../subscriptions/subscriptions";
import useServerForm from "../useServerForm";

/** Calling the hotline, which needs no server, and sending a request, which needs no location. */
export function useRoadside(subscriptionId, hotline) {
  const dialog = useDialog();
  const [locationProblem, setLocationProblem] = useState(null);
  const [sent, setSent] = useState(false);

  const request = useServerForm({
    defaultValues: { note: "" },
    offlineMessage: "You're offline. Call the hotline instead.",
    async send({ note }) {
      const { problem, ...position } = locationProblem ? {} : await findPosition({ precise: true });
      if (problem) return setLocationProblem(problem);
      await api
        .requestRoadside({ subscriptionId, note, ...position })
        .finally(refreshSubscriptions);
      return setSent(true);
    },
  });

  const call = () =>
    openURL(`tel:${hotline.replace(/[^\d+]/g, "")}`).catch(() =>
      dialog.alert({
        icon: "call-outline",
        title: "This device can't make calls",
        message: `Dial ${hotline} from a phone.`,
      }),
    );

  const mayClose = async () =>
    sent ||
    !request.form.getValues("note").trim() ||
    dialog.confirm({
      title: "Close without sending?",
      confirmLabel: "Close it",
      cancelLabel: "Stay",
    });

  return { ...request, call, mayClose, locationProblem, sent };
}
