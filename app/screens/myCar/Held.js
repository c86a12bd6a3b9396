import HoldCard from "../../components/checkout/HoldCard";
import CarSummary from "../../components/myCar/CarSummary";
import Columns from "../../components/myCar/Columns";
import Plan from "../../components/myCar/Plan";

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
