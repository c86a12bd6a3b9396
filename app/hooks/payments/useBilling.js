import { api } from "../../api";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { refreshSubscriptions } from "../subscriptions/useCurrentSubscription";
import { useServerQuery } from "../useServerQuery";

/** Refetches everything that a charge can change. */
export const refreshBilling = () =>
  Promise.all([refreshQueries(accountKey("billing")), refreshSubscriptions()]);

/** The saved method, and what the user owes on all their subscriptions. */
export default function useBilling(options) {
  return useServerQuery({
    key: ["billing", "balance"],
    queryFn: () => api.getBilling(),
    persist: true,
    ...options,
  });
}
