import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { api } from "../../api";
import { isNotFound } from "../../api/ApiError";
import { checkoutStep } from "../../utils/checkoutStep";
import { refreshCars } from "../catalog/vehicles";
import useSecondsLeft from "../device/useSecondsLeft";
import { useAskProvider, usePaymentSheet } from "../payments/paymentSheet";
import { refreshSubscriptions, useCurrentSubscription } from "../subscriptions/subscriptions";
import useRefetchOnFocus from "../useRefetchOnFocus";
import { useServerQuery } from "../useServerQuery";

const POLL_MS = 4000;

const isZero = (seconds) => seconds === 0;

/** One subscription and the step that it is at. It follows the deadline and other devices. */
export function useCheckout(id) {
  const focused = useIsFocused();
  const current = useCurrentSubscription();
  const query = useServerQuery({
    key: ["subscriptions", id],
    queryFn: () => api.getSubscription(id),
    initialData: current.data?.id === id ? current.data : undefined,
    initialDataUpdatedAt: current.dataUpdatedAt,
    refetchInterval: ({ state }) => focused && !isNotFound(state.error) && POLL_MS,
  });
  useRefetchOnFocus(query);
  const subscription = query.data;
  const timeUp = useSecondsLeft(subscription?.holdExpiresAt, isZero);
  const step = subscription && checkoutStep(subscription, timeUp);

  const refetchCurrent = current.refetch;
  useEffect(() => {
    if (step) refetchCurrent();
  }, [step, refetchCurrent]);
  // Lists of cars wait until the user leaves, so that checkout has a poor connection to itself.
  useEffect(() => () => void refreshCars(), []);

  const missing = isNotFound(query.error);
  return { query, subscription, step, missing, current: current.data };
}

// The subscription has moved on, and its next step explains itself.
const MOVED_ON = ["terms_changed", "hold_expired", "wrong_state"];

/** The provider's sheet for the upfront amount, and the `failure` message of the last attempt. */
export function useUpfrontPayment({ id, upfrontStatus, upfrontPayment: latest }) {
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
  useAskProvider(latest?.status === "pending" ? latest.id : null);

  const { result } = sheet;
  const known = result && result.id !== latest?.id ? result : latest;
  // Between the payment's answer and the subscription's, Pay must not come back.
  const catchingUp = Boolean(result) && result.status !== "failed" && known.status !== "failed";
  const checking = upfrontStatus === "checking" || sheet.checking || catchingUp;
  const failed = [result, latest].find((payment) => payment?.status === "failed");
  const failure = checking || latest?.cancelled ? null : failed?.failureMessage;
  return { ...sheet, checking, failure };
}
