import Notice from "../Notice";

const Done = (props) => <Notice tone="live" icon="checkmark-circle" {...props} />;

/** How the `lastTried` of "Pay now" or a change of method went, by the server's books. */
export default function BillingOutcome({ lastTried, billing, setup, newestPayment }) {
  if (lastTried === "method" && setup?.status === "failed") {
    return <Notice tone="failed" title="Your method is unchanged" message={setup.failureMessage} />;
  }
  if (billing.paymentPending) {
    return (
      <Notice
        icon="time-outline"
        title="A payment is on its way"
        message="A bank payment can take a few days. There's nothing you need to do."
      />
    );
  }
  if (lastTried === "method") return setup && <Done title="Your new method is saved" />;
  if (lastTried !== "payment") return null;
  if (billing.balanceDueCents === 0) return <Done title="You're all paid up" />;
  return (
    <Notice
      tone="failed"
      title="That payment didn't go through"
      message={`${newestPayment?.failureMessage ?? ""} Change your method, and we'll try again.`.trim()}
    />
  );
}
