import EmptyState from "../../components/EmptyState";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useLiveSubscription } from "../../hooks/subscriptions/subscriptions";
import { goTo } from "../../routing/navigate";
import GiveNotice from "./GiveNotice";
import NoticeGiven from "./NoticeGiven";

export default function ReturnScreen() {
  const query = useLiveSubscription();
  const header = <PageHeader title="Return your car" />;
  if (query.data?.state === "active") return <GiveNotice header={header} query={query} />;
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(subscription) =>
          subscription?.state === "returning" ? (
            <NoticeGiven subscription={subscription} />
          ) : (
            <EmptyState
              icon="car-sport-outline"
              title="No car to return"
              message="You can give notice any time after the handover."
              action={{ label: "Go to My Car", onPress: () => goTo("MyCar") }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
