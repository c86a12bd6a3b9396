import HandoverStatus from "../../components/appointments/HandoverStatus";
import CarSummary from "../../components/myCar/CarSummary";
import Columns from "../../components/myCar/Columns";
import Plan from "../../components/myCar/Plan";
import PromoBanner from "../../components/PromoBanner";
import { goTo } from "../../navigation/navigate";
import Papers from "./Papers";

/** My Car from payment to handover. */
export default function Awaiting({ subscription }) {
  const arrange = (params) => goTo("Delivery", { subscriptionId: subscription.id, ...params });
  const nextStep =
    subscription.state === "paid" ? (
      <PromoBanner
        look="accent"
        icon="calendar-outline"
        title="Choose pickup or delivery"
        message="It's the last step before you drive."
        onPress={() => arrange()}
      />
    ) : (
      <HandoverStatus subscription={subscription} onChange={() => arrange({ change: true })} />
    );
  return (
    <Columns
      first={
        <>
          {nextStep}
          <CarSummary subscription={subscription} />
        </>
      }
    >
      <Plan subscription={subscription} />
      <Papers subscription={subscription} />
    </Columns>
  );
}
