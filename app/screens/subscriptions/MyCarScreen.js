import { formatDay } from "../../../rules/days";
import { formatMoney } from "../../../rules/money";
import DarkHeader from "../../components/DarkHeader";
import LoadingState from "../../components/LoadingState";
import PromoBanner from "../../components/PromoBanner";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { COLUMNS_WIDTH } from "../../components/subscriptions/Columns";
import { useMyCar } from "../../hooks/subscriptions/myCar";
import { goTo } from "../../routing/navigate";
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

function subtitleOf({ startDate, returnDate, returnedOn }) {
  if (returnedOn) return `Returned ${formatDay(returnedOn)}`;
  if (returnDate) return `Due back ${formatDay(returnDate)}`;
  return startDate ? `Since ${formatDay(startDate)}` : "Almost yours";
}

export default function MyCarScreen() {
  const { query, returned, settling, overdueCents, refresh } = useMyCar();
  const shown = query.data || returned;

  function renderCar(subscription) {
    if (settling) return <LoadingState />;
    if (!subscription) return <NoCar returned={returned} />;
    const Car = VIEWS[subscription.state];
    return <Car subscription={subscription} />;
  }

  return (
    <Screen
      maxWidth={COLUMNS_WIDTH}
      onRefresh={refresh}
      header={
        <DarkHeader title="My Car" subtitle={shown && subtitleOf(shown)} maxWidth={COLUMNS_WIDTH} />
      }
    >
      {overdueCents > 0 && (
        <PromoBanner
          look="dark"
          icon="card"
          title={`${formatMoney(overdueCents)} is unpaid`}
          message="Pay now, or change your payment method."
          onPress={() => goTo("Payments")}
        />
      )}
      <QueryState query={query}>{renderCar}</QueryState>
    </Screen>
  );
}
