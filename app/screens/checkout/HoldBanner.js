import HoldCard from "../../components/checkout/HoldCard";
import DebtBanner from "../../components/subscriptions/DebtBanner";
import OverdueBanner from "../../components/subscriptions/OverdueBanner";
import { useDismissal } from "../../hooks/subscriptions/dismissal";
import { useStanding } from "../../hooks/subscriptions/subscriptions";
import useRefetchOnFocus from "../../hooks/useRefetchOnFocus";
import EndedBanner from "./EndedBanner";

/** Browse's row for the user's standing: a debt or an overdue car, or else a hold or its end. */
export default function HoldBanner() {
  const standing = useStanding();
  useRefetchOnFocus(standing);
  const { subscription, ended, money } = standing.data ?? {};
  const { dismissed, dismiss } = useDismissal(ended?.id);
  if (money?.unpaidCents > 0) return <DebtBanner money={money} />;
  if (subscription?.overdue) return <OverdueBanner subscription={subscription} />;
  if (ended && !dismissed) return <EndedBanner ended={ended} onDismiss={dismiss} />;
  return <HoldCard subscription={subscription} />;
}
