import { vehicleName } from "../../../rules/vehicle.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import Payments from "../components/customer/Payments.jsx";
import History from "../components/History.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import OwedBills from "../components/payments/OwedBills.jsx";
import Pill from "../components/Pill.jsx";
import RecordPage from "../components/RecordPage.jsx";
import ContractCard from "../components/subscription/ContractCard.jsx";
import Overview from "../components/subscription/Overview.jsx";
import RoadsideHistory from "../components/subscription/RoadsideHistory.jsx";
import SubscriptionActions from "../components/subscription/SubscriptionActions.jsx";
import { FLAG_CAUSES, STATUSES, statusOf } from "../constants/statuses.js";
import { formatMoment } from "../utils/format.js";

const CANCEL_REASONS = {
  user: "By the customer",
  expired: "The hold ran out",
  replaced: "For another hold",
  debit_failed: "The bank debit failed",
  staff: "By staff",
};

function eventsOf({ timeline, readyAt, cancelReason, endReason }) {
  const reasons = { cancelled: CANCEL_REASONS[cancelReason], returned: endReason };
  return [...timeline, ...(readyAt ? [{ state: "ready", createdAt: readyAt }] : [])]
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map(({ state, createdAt }) => ({
      title: state === "returned" && endReason ? "Ended by staff" : STATUSES[state].label,
      lines: [reasons[state], formatMoment(createdAt)],
    }));
}

function Subscription({ subscription }) {
  const { id, flags } = subscription;
  const events = eventsOf(subscription);
  const side = (
    <>
      <Card title="Timeline">
        <History events={events} current={events.length - 1} />
      </Card>
      <RoadsideHistory subscriptionId={id} />
      <AuditTrail subjectType="subscription" subjectId={id} />
    </>
  );
  return (
    <Page
      kind="Subscription"
      title={vehicleName(subscription.vehicle)}
      status={<Pill status={statusOf(subscription)} />}
      actions={<SubscriptionActions subscription={subscription} />}
    >
      <Notice>{flags.map((flag) => FLAG_CAUSES[flag]).join("\n")}</Notice>
      <Columns side={side}>
        <Overview subscription={subscription} />
        <OwedBills subscriptionId={id} />
        <Payments subscriptionId={id} balanceDueCents={subscription.balanceDueCents} />
        <ContractCard subscription={subscription} />
      </Columns>
    </Page>
  );
}

export default function SubscriptionPage() {
  return (
    <RecordPage path="/staff/subscriptions" kind="Subscription">
      {(subscription) => <Subscription subscription={subscription} />}
    </RecordPage>
  );
}
