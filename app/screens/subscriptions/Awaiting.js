import HandoverStatus from "../../components/appointments/HandoverStatus";
import PromoBanner from "../../components/PromoBanner";
import CarSummary from "../../components/subscriptions/CarSummary";
import Columns from "../../components/subscriptions/Columns";
import Plan from "../../components/subscriptions/Plan";
import { goTo } from "../../routing/navigate";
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
        message={
          subscription.upfrontStatus === "owed"
            ? "We hand the car over once the fee is paid."
            : "It's the last step before you drive."
        }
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
