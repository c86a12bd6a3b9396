import useCurrentSubscription from "../../hooks/subscriptions/useCurrentSubscription";
import useRefetchOnFocus from "../../hooks/useRefetchOnFocus";
import HoldCard from "./HoldCard";

/** Browse's way back to an unpaid hold, made on this device or another. */
export default function HoldBanner() {
  const current = useCurrentSubscription();
  useRefetchOnFocus(current);
  return <HoldCard subscription={current.data} />;
}
