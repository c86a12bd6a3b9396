import { DRIVING_STATES, OPEN_STATES } from "../../../rules/subscription-states";
import { api } from "../../api";
import { queryClient, refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { useServerQuery } from "../useServerQuery";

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
export default function useCurrentSubscription(options) {
  return useServerQuery({
    key: ["subscriptions", "current"],
    queryFn: fetchCurrent,
    persist: true,
    ...options,
  });
}
