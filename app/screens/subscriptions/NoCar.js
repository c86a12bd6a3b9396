import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Notice from "../../components/Notice";
import CarSummary from "../../components/subscriptions/CarSummary";
import Columns from "../../components/subscriptions/Columns";
import { goTo } from "../../routing/navigate";
import Papers from "./Papers";

const browse = () => goTo("Browse");

/** My Car with nothing open. The car that was `returned` last stays, with its last bill. */
export default function NoCar({ returned }) {
  if (!returned) {
    return (
      <EmptyState
        icon="car-sport-outline"
        title="No car yet"
        message="Once you start one, its payments, maintenance and roadside help live here."
        action={{ label: "Browse cars", onPress: browse }}
      />
    );
  }
  return (
    <Columns first={<CarSummary subscription={returned} />}>
      {returned.endReason && (
        <Notice
          tone="finished"
          title="Our team ended this subscription"
          message={returned.endReason}
        />
      )}
      <Papers subscription={returned} />
      <Button label="Find your next car" onPress={browse} />
    </Columns>
  );
}
