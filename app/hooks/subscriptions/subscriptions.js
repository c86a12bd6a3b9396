import { useIsFocused } from "@react-navigation/native";
import { DRIVING_STATES, OPEN_STATES } from "../../../rules/subscription-states";
import { api } from "../../api";
import { queryClient, refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import useRefetchOnFocus from "../useRefetchOnFocus";
import { useServerList, useServerQuery } from "../useServerQuery";

/** Refetches every query whose key starts with "subscriptions". */
export const refreshSubscriptions = () => refreshQueries(accountKey("subscriptions"));

async function fetchCurrent() {
  const [newest] = (await api.listSubscriptions({ limit: 1 })).items;
  return OPEN_STATES.includes(newest?.state) ? newest : null;
}

/** Asks whether the user has the car now. No answer counts as no. */
export async function isDriving() {
  const queryKey = accountKey("subscriptions", "current");
  await queryClient.prefetchQuery({ queryKey, queryFn: fetchCurrent });
  return DRIVING_STATES.includes(queryClient.getQueryData(queryKey)?.state);
}

/** The query for the user's open subscription. Its `data` is null when there is none. */
export function useCurrentSubscription(options) {
  return useServerQuery({
    key: ["subscriptions", "current"],
    queryFn: fetchCurrent,
    persist: true,
    ...options,
  });
}

const POLL_MS = 5000;

/** The open subscription, watched while the screen is in front, since an agent can move it on. */
export function useLiveSubscription() {
  const query = useCurrentSubscription({ refetchInterval: useIsFocused() && POLL_MS });
  useRefetchOnFocus(query);
  return query;
}

/** All the user's subscriptions, newest first, holds that came to nothing included. */
export function useSubscriptionHistory(options) {
  return useServerList({
    key: ["subscriptions", "history"],
    fetchPage: (cursor) => api.listSubscriptions({ cursor, limit: 50 }),
    persist: true,
    ...options,
  });
}

/** Shows the answer to a write at once. A slower read from before the write cannot undo it. */
export async function acceptSubscription(subscription) {
  const ownKey = accountKey("subscriptions", subscription.id);
  const currentKey = accountKey("subscriptions", "current");
  await Promise.all(
    [ownKey, currentKey].map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  queryClient.setQueryData(ownKey, subscription);
  queryClient.setQueryData(currentKey, (current) => {
    if (OPEN_STATES.includes(subscription.state)) return subscription;
    return current?.id === subscription.id ? null : current;
  });
}
