import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import EmptyState from "../../components/EmptyState";
import QueryState from "../../components/QueryState";
import { useCheckout } from "../../hooks/checkout/checkout";
import { goTo } from "../../routing/navigate";
import EndedStep from "./EndedStep";
import PaidStep from "./PaidStep";
import PayStep from "./PayStep";
import ReviewStep from "./ReviewStep";
import { ClosingStep, DebitStep } from "./WaitingSteps";

const STEPS = {
  review: ReviewStep,
  pay: PayStep,
  debit: DebitStep,
  closing: ClosingStep,
  paid: PaidStep,
  ended: EndedStep,
};

/** The step comes from the server's record alone, so any device resumes where the last left off. */
export default function CheckoutScreen({ navigation, route }) {
  const { query, subscription, step, missing, current } = useCheckout(route.params.subscriptionId);
  if (step) {
    const Step = STEPS[step];
    return <Step subscription={subscription} current={current} navigation={navigation} />;
  }
  return (
    <CheckoutFrame title="Checkout">
      {missing ? (
        <EmptyState
          icon="document-text-outline"
          title="We couldn't find this checkout"
          message="The link may be incomplete, or belong to another account."
          action={{ label: "Browse cars", onPress: () => goTo("Browse") }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </CheckoutFrame>
  );
}
