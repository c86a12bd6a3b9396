import { api } from "../../api";
import usePaymentSheet from "../payments/usePaymentSheet";
import { refreshSubscriptions } from "../subscriptions/useCurrentSubscription";

// The subscription has moved on, and its next step explains itself.
const MOVED_ON = ["terms_changed", "hold_expired", "wrong_state"];

/** The provider's sheet for the upfront amount, and the `failure` message of the last attempt. */
export default function useUpfrontPayment({ id, upfrontPayment: latest }) {
  const sheet = usePaymentSheet({
    async open() {
      const { paymentId, sheetUrl } = await api.createPaymentIntent(id);
      refreshSubscriptions();
      return { id: paymentId, sheetUrl };
    },
    check: api.getPayment,
    onResult: refreshSubscriptions,
    async onError({ code }) {
      if (!MOVED_ON.includes(code)) return false;
      await refreshSubscriptions();
      return true;
    },
    errorTitle: "The payment sheet didn't open",
    offlineMessage: "Paying needs a connection. Reconnect and try again.",
  });

  const { result } = sheet;
  const known = result && result.id !== latest?.id ? result : latest;
  // Between the payment's answer and the subscription's, Pay must not come back.
  const catchingUp = Boolean(result) && result.status !== "failed" && known.status !== "failed";
  const checking = sheet.checking || catchingUp;
  const failed = [result, latest].find((payment) => payment?.status === "failed");
  const failure = checking || latest?.cancelled ? null : failed?.failureMessage;
  return { ...sheet, checking, failure };
}
