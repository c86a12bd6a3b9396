import { useState } from "react";
import { AWAITING_HANDOVER_STATES, COMMITTED_STATES } from "../../../rules/subscription-states";
import HandoverStatus from "../../components/appointments/HandoverStatus";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import LoadingState from "../../components/LoadingState";
import AlertPermission from "../../components/notifications/AlertPermission";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import DebtBanner from "../../components/subscriptions/DebtBanner";
import { useMe } from "../../hooks/accounts/me";
import { useAlertPermission } from "../../hooks/notifications/notifications";
import { useLiveSubscription, useStanding } from "../../hooks/subscriptions/subscriptions";
import { goTo } from "../../routing/navigate";
import { ROUTES } from "../../routing/routes";
import BookingStep from "./BookingStep";

const { title } = ROUTES.Delivery;

export default function DeliveryScreen({ route: { params } }) {
  const query = useLiveSubscription();
  const money = useStanding().data?.money;
  const [changing, setChanging] = useState(Boolean(params.change));
  const permission = useAlertPermission();
  const wantsAlerts = useMe().data?.notifyOnDevice;
  const subscription = query.data?.id === params.subscriptionId ? query.data : null;
  const state = subscription?.state;

  if (state === "paid" || (changing && AWAITING_HANDOVER_STATES.includes(state))) {
    const stopChanging = () => setChanging(false);
    return (
      <BookingStep
        title={title}
        subscription={subscription}
        onBooked={stopChanging}
        onGiveUp={changing && !params.change ? stopChanging : undefined}
      />
    );
  }

  function renderStatus() {
    if (COMMITTED_STATES.includes(state)) {
      return <HandoverStatus subscription={subscription} onChange={() => setChanging(true)} />;
    }
    if (!query.isFetchedAfterMount) return <LoadingState />;
    return (
      <EmptyState
        icon="calendar-outline"
        title="Nothing to arrange"
        message="Pickup and delivery open once you have paid for a car."
      />
    );
  }

  return (
    <Screen
      header={<PageHeader title={title} />}
      footer={<Button label="Go to My Car" onPress={() => goTo("MyCar")} />}
      onRefresh={query.refetch}
    >
      {money && <DebtBanner money={money} />}
      <QueryState query={query}>{renderStatus}</QueryState>
      {state === "scheduled" && wantsAlerts && permission.status === "ask" && (
        <AlertPermission permission={permission} />
      )}
    </Screen>
  );
}
