import Notice from "../Notice";

const Done = (props) => <Notice tone="live" icon="checkmark-circle" {...props} />;

const PENDING = {
  checking: {
    icon: "hourglass-outline",
    title: "We're checking a payment",
    message:
      "The payment provider hasn't said yet whether it went through. You're never charged twice.",
  },
  processing: {
    icon: "time-outline",
    title: "A payment is on its way",
    message: "A bank payment can take a few days. There's nothing you need to do.",
  },
};

const FAILURE_TITLES = {
  payment: "That payment didn't go through",
  method: "Your new method is saved, but it couldn't pay",
};

function DebtOutcome({ tried, money }) {
  const { pendingStage, failureMessage, balanceDueCents } = money;
  if (pendingStage) return <Notice {...PENDING[pendingStage]} />;
  if (failureMessage) {
    const title = FAILURE_TITLES[tried] ?? "Your last payment didn't go through";
    return <Notice tone="failed" title={title} message={failureMessage} />;
  }
  return tried === "payment" && balanceDueCents === 0 && <Done title="You're all paid up" />;
}

/** How the user's `money` stands, and how the `lastTried` of a payment or a new `method` went. */
export default function BillingOutcome({ lastTried, money, method }) {
  const setup = lastTried === "method" ? method.result : null;
  const saved = setup?.status === "succeeded";
  return (
    <>
      {method.checking && <Notice icon="hourglass-outline" title="Checking your new method" />}
      {setup?.status === "failed" && (
        <Notice tone="failed" title="Your method is unchanged" message={setup.failureMessage} />
      )}
      {saved && !money.failureMessage && <Done title="Your new method is saved" />}
      <DebtOutcome tried={lastTried === "method" && !saved ? null : lastTried} money={money} />
    </>
  );
}
