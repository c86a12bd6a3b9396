import { formatDay } from "../../../rules/days";
import DarkHeader from "../../components/DarkHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { COLUMNS_WIDTH } from "../../components/subscriptions/Columns";
import DebtBanner from "../../components/subscriptions/DebtBanner";
import OverdueBanner from "../../components/subscriptions/OverdueBanner";
import { refreshBilling, usePaymentHistory } from "../../hooks/payments/billing";
import { useStanding, useSubscriptionHistory } from "../../hooks/subscriptions/subscriptions";
import useRefetchOnFocus from "../../hooks/useRefetchOnFocus";
import EndedBanner from "../checkout/EndedBanner";
import Awaiting from "./Awaiting";
import Driving from "./Driving";
import Held from "./Held";
import NoCar from "./NoCar";

const VIEWS = {
  draft: Held,
  signed: Held,
  paid: Awaiting,
  scheduled: Awaiting,
  active: Driving,
  returning: Driving,
};

function subtitleOf({ startDate, returnDate, returnedOn, endReason }) {
  if (returnedOn) return `${endReason ? "Ended" : "Returned"} ${formatDay(returnedOn)}`;
  if (returnDate) return `Due back ${formatDay(returnDate)}`;
  return startDate ? `Since ${formatDay(startDate)}` : "Almost yours";
}

function Standing({ subscription, ended, returned, money }) {
  const Car = VIEWS[subscription?.state];
  return (
    <>
      <DebtBanner money={money} />
      <OverdueBanner subscription={subscription} />
      {ended && <EndedBanner ended={ended} />}
      {Car ? <Car subscription={subscription} /> : <NoCar returned={returned} />}
    </>
  );
}

export default function MyCarScreen() {
  const query = useStanding();
  useRefetchOnFocus(query);
  // Loaded here too, so that Payments opens offline before it was ever visited.
  usePaymentHistory();
  useSubscriptionHistory();
  const shown = query.data?.subscription ?? query.data?.returned;

  return (
    <Screen
      maxWidth={COLUMNS_WIDTH}
      onRefresh={refreshBilling}
      header={
        <DarkHeader title="My Car" subtitle={shown && subtitleOf(shown)} maxWidth={COLUMNS_WIDTH} />
      }
    >
      <QueryState query={query}>{(standing) => <Standing {...standing} />}</QueryState>
    </Screen>
  );
}
