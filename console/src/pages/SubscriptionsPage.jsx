import { STATES } from "../../../rules/subscription-states.js";
import Page from "../components/Page.jsx";
import SearchableList from "../components/SearchableList.jsx";
import {
  SUBSCRIPTION_COLUMNS,
  subscriptionLink,
} from "../components/subscription/subscriptionColumns.jsx";
import { optionsFrom, STATUSES } from "../constants/statuses.js";
import { formatMoment } from "../utils/format.js";

const COLUMNS = { ...SUBSCRIPTION_COLUMNS, Begun: ({ createdAt }) => formatMoment(createdAt) };
const CHOICES = [
  { name: "state", label: "Status", any: "Any status", options: optionsFrom(STATUSES, STATES) },
];

export default function SubscriptionsPage() {
  return (
    <Page title="Subscriptions" note="The newest first. A gold amount is a driver price.">
      <SearchableList
        label="Subscriptions"
        path="/staff/subscriptions"
        choices={CHOICES}
        columns={COLUMNS}
        rowLink={subscriptionLink}
        empty={{
          icon: "key",
          title: "No subscriptions yet",
          hint: "One appears here as soon as a customer starts a car.",
        }}
      />
    </Page>
  );
}
