import useBilling, { refreshBilling } from "../payments/useBilling";
import useLiveSubscription from "../subscriptions/useLiveSubscription";
import useSubscriptionHistory from "../subscriptions/useSubscriptionHistory";
import useRefetchOnFocus from "../useRefetchOnFocus";

/** The open subscription's query, the car last returned if none is open, and what is overdue. */
export default function useMyCar() {
  const current = useLiveSubscription();
  const history = useSubscriptionHistory({ enabled: current.data === null });
  const billing = useBilling();
  useRefetchOnFocus(billing);
  const returned =
    current.data === null && history.data?.items.find(({ state }) => state === "returned");
  // A returned car's last days count as owed, though their charge has not fallen due.
  const notDueYet = (returned && returned.nextChargeCents) || 0;
  return {
    query: current.data === null && history.isLoading ? history : current,
    returned,
    overdueCents: (billing.data?.balanceDueCents ?? 0) - notDueYet,
    refresh: refreshBilling,
  };
}
