import { useEffect } from "react";
import { OPEN_STATES } from "../../../rules/subscription-states";
import { refreshBilling, useBilling, usePaymentHistory } from "../payments/billing";
import useRefetchOnFocus from "../useRefetchOnFocus";
import { useLiveSubscription, useSubscriptionHistory } from "./subscriptions";

/** The open subscription's query, the car last returned if none is open, and what is overdue. */
export function useMyCar() {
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

  const past = current.data === null ? history.data?.items : [];
  // Just after a return, the history still calls that subscription open.
  const settling =
    history.isFetching && (!past || past.some((it) => OPEN_STATES.includes(it.state)));
  const returned = past?.find((it) => it.state === "returned");
  // A returned car's last days count as owed, though their charge has not fallen due.
  const notDueYet = returned?.nextChargeCents ?? 0;
  const overdueCents = settling ? 0 : (billing.data?.balanceDueCents ?? 0) - notDueYet;
  return { query: current, returned, settling, overdueCents, refresh: refreshBilling };
}
