import HoldCard from "../../components/checkout/HoldCard";
import { useCurrentSubscription } from "../../hooks/subscriptions/subscriptions";
import useRefetchOnFocus from "../../hooks/useRefetchOnFocus";

/** Browse's way back to an unpaid hold, made on this device or another. */
export default function HoldBanner() {
  const current = useCurrentSubscription();
  useRefetchOnFocus(current);
  return <HoldCard subscription={current.data} />;
}
