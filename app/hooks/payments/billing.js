import { useState } from "react";
import { api } from "../../api";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { refreshSubscriptions } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import { useServerList, useServerQuery } from "../useServerQuery";
import { usePaymentSheet } from "./paymentSheet";

/** Refetches everything that a charge can change. */
export const refreshBilling = () =>
  Promise.all([refreshQueries(accountKey("billing")), refreshSubscriptions()]);

/** The saved method, and what the user owes on all their subscriptions. */
export function useBilling(options) {
  return useServerQuery({
    key: ["billing", "balance"],
    queryFn: () => api.getBilling(),
    persist: true,
    ...options,
  });
}

export function usePaymentHistory(options) {
  return useServerList({
    key: ["billing", "payments"],
    fetchPage: (cursor) => api.listPayments({ cursor }),
    persist: true,
    ...options,
  });
}

const PENDING_POLL_MS = 5000;

async function openSetup() {
  const { setupId, sheetUrl } = await api.createMethodSetup();
  return { id: setupId, sheetUrl };
}

/** The balance and history, and the two ways to settle a debt. `lastTried` names the latest. */
export function usePayments() {
  const [lastTried, setLastTried] = useState(null);
  const billing = useBilling({
    refetchInterval: ({ state }) => Boolean(state.data?.paymentPending) && PENDING_POLL_MS,
  });
  const history = usePaymentHistory({
    refetchInterval: ({ state }) =>
      Boolean(state.data?.pages[0].items.some(({ status }) => status === "pending")) &&
      PENDING_POLL_MS,
  });

  async function settled(what) {
    await refreshBilling();
    setLastTried(what);
  }

  const payment = useAction(() => api.payBalance(), {
    errorTitle: "We couldn't confirm the payment",
    offlineMessage: "Paying needs a connection. Reconnect and try again.",
    onSuccess: () => settled("payment"),
    // With no answer, the charge may still have been made.
    onError: () => void refreshBilling(),
  });
  const method = usePaymentSheet({
    open: openSetup,
    check: (id) => api.getMethodSetup(id),
    onResult: () => settled("method"),
    offlineMessage: "Changing your payment method needs a connection.",
  });

  return { billing, history, payment, method, lastTried };
}
