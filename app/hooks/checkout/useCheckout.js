import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { HOLD_STATES } from "../../../rules/subscription-states";
import { api } from "../../api";
import { isNotFound } from "../../api/ApiError";
import { checkoutStep } from "../../utils/checkoutStep";
import refreshCars from "../catalog/refreshCars";
import useCurrentSubscription from "../subscriptions/useCurrentSubscription";
import useRefetchOnFocus from "../useRefetchOnFocus";
import { useServerQuery } from "../useServerQuery";
import useSecondsLeft from "./useSecondsLeft";

const POLL_MS = 4000;

const isZero = (seconds) => seconds === 0;

/** One subscription and the step that it is at. It follows the deadline and other devices. */
export default function useCheckout(id) {
  const focused = useIsFocused();
  const current = useCurrentSubscription();
  const query = useServerQuery({
    key: ["subscriptions", id],
    queryFn: () => api.getSubscription(id),
    initialData: current.data?.id === id ? current.data : undefined,
    initialDataUpdatedAt: current.dataUpdatedAt,
    refetchInterval: ({ state }) => focused && HOLD_STATES.includes(state.data?.state) && POLL_MS,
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
