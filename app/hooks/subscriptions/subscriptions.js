import { DRIVING_STATES, OPEN_STATES } from "../../../rules/subscription-states";
import { api } from "../../api";
import { queryClient, refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import useRefetchOnFocus from "../useRefetchOnFocus";
import { prefetchServerQuery, useServerList, useServerQuery } from "../useServerQuery";

const STANDING = {
  key: ["subscriptions", "standing"],
  queryFn: () => api.getStanding(),
  persist: true,
};

const standingKey = () => accountKey(...STANDING.key);

/** Refetches every query whose key starts with "subscriptions", the standing among them. */
export const refreshSubscriptions = () => refreshQueries(accountKey("subscriptions"));

export const refreshStanding = () => refreshQueries(standingKey());

/** Asks whether the user has the car now. No answer counts as no. */
export async function isDriving() {
  await prefetchServerQuery(STANDING);
  return DRIVING_STATES.includes(queryClient.getQueryData(standingKey())?.subscription?.state);
}

/** The query for where the user stands. `useStandingWatch` keeps it fresh on every screen. */
export function useStanding(options) {
  return useServerQuery({ ...STANDING, ...options });
}

const openOne = ({ subscription }) => subscription;

/** The query for the user's open subscription. Its `data` is null when there is none. */
export function useCurrentSubscription() {
  return useStanding({ select: openOne });
}

/** The same, asked for again whenever the user comes back to the screen. */
export function useLiveSubscription() {
  const query = useCurrentSubscription();
  useRefetchOnFocus(query);
  return query;
}

/** All the user's subscriptions, newest first, holds that came to nothing included. */
export function useSubscriptionHistory() {
  return useServerList({
    key: ["subscriptions", "history"],
    fetchPage: (cursor) => api.listSubscriptions({ cursor, limit: 50 }),
    persist: true,
  });
}

function withAnswer(standing, subscription) {
  if (OPEN_STATES.includes(subscription.state)) {
    return { ...standing, subscription, ended: null, returned: null };
  }
  return standing.subscription?.id === subscription.id
    ? { ...standing, subscription: null }
    : standing;
}

/** Shows the answer to a write at once. A slower read from before the write cannot undo it. */
export async function acceptSubscription(subscription) {
  const ownKey = accountKey("subscriptions", subscription.id);
  await Promise.all(
    [ownKey, standingKey()].map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  queryClient.setQueryData(ownKey, subscription);
  queryClient.setQueryData(standingKey(), (known) => known && withAnswer(known, subscription));
}
