import { useState } from "react";
import { api } from "../../api";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { refreshSubscriptions } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import { useServerList } from "../useServerQuery";
import { usePaymentSheet } from "./paymentSheet";

/** Refetches everything that a charge can change. */
export const refreshBilling = () =>
  Promise.all([refreshQueries(accountKey("billing")), refreshSubscriptions()]);

export function usePaymentHistory() {
  return useServerList({
    key: ["billing", "payments"],
    fetchPage: (cursor) => api.listPayments({ cursor }),
    persist: true,
  });
}

async function openSetup() {
  const { setupId, sheetUrl } = await api.createMethodSetup();
  return { id: setupId, sheetUrl };
}

async function openBillPayment() {
  const { paymentId, sheetUrl } = await api.createBillPaymentIntent();
  return { id: paymentId, sheetUrl };
}

const PAYING = {
  offlineMessage: "Paying needs a connection. Reconnect and try again.",
  // With no answer the charge may still have been made, and a refusal means that the debt changed.
  onError: () => void refreshBilling(),
};

/** The ways to settle a debt. `lastTried` says whether a "payment" or a "method" ended last. */
export function useSettling() {
  const [lastTried, setLastTried] = useState(null);

  async function settled(what) {
    await refreshBilling();
    setLastTried(what);
  }

  const payment = useAction(() => api.payBalance(), {
    ...PAYING,
    errorTitle: "We couldn't confirm the payment",
    onSuccess: () => settled("payment"),
  });
  const inSheet = usePaymentSheet({
    ...PAYING,
    open: openBillPayment,
    check: (id) => api.getPayment(id),
    onResult: () => settled("payment"),
    errorTitle: "The payment sheet didn't open",
  });
  const method = usePaymentSheet({
    open: openSetup,
    check: (id) => api.getMethodSetup(id),
    onResult: () => settled("method"),
    offlineMessage: "Changing your payment method needs a connection.",
  });

  return { payment, inSheet, method, lastTried };
}
