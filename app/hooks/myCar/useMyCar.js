import { useEffect } from "react";
import useBilling, { refreshBilling } from "../payments/useBilling";
import usePaymentHistory from "../payments/usePaymentHistory";
import useLiveSubscription from "../subscriptions/useLiveSubscription";
import useSubscriptionHistory from "../subscriptions/useSubscriptionHistory";
import useRefetchOnFocus from "../useRefetchOnFocus";

/** The open subscription's query, the car last returned if none is open, and what is overdue. */
export default function useMyCar() {
  const current = useLiveSubscription();
  const history = useSubscriptionHistory();
  const billing = useBilling();
  // Loaded here too, so that Payments opens offline before it was ever visited.
  usePaymentHistory();
  useRefetchOnFocus(billing);

  // An agent or a charge changed it, so what is owed may have changed too.
  const { state, balanceDueCents } = current.data ?? {};
  useEffect(() => {
    refreshBilling();
  }, [state, balanceDueCents]);

  const returned =
    current.data === null && history.data?.items.find((past) => past.state === "returned");
  // A returned car's last days count as owed, though their charge has not fallen due.
  const notDueYet = (returned && returned.nextChargeCents) || 0;
  return {
    query: current.data === null && history.isLoading ? history : current,
    returned,
    overdueCents: (billing.data?.balanceDueCents ?? 0) - notDueYet,
    refresh: refreshBilling,
  };
}
