import HoldCard from "../../components/checkout/HoldCard";
import CarSummary from "../../components/subscriptions/CarSummary";
import Columns from "../../components/subscriptions/Columns";
import Plan from "../../components/subscriptions/Plan";

/** My Car during an unpaid hold. */
export default function Held({ subscription }) {
  return (
    <>
      <HoldCard subscription={subscription} />
      <Columns first={<CarSummary subscription={subscription} />}>
        <Plan subscription={subscription} />
      </Columns>
    </>
  );
}
