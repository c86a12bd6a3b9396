import { screenFor } from "../../../rules/notifications";
import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import AlertPermission from "../../components/notifications/AlertPermission";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import ShowMore from "../../components/ShowMore";
import StatusPill from "../../components/StatusPill";
import SwitchRow from "../../components/SwitchRow";
import { useMe, useNotificationSettings } from "../../hooks/accounts/me";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import { useAlertPermission, useInbox } from "../../hooks/notifications/notifications";
import { goTo } from "../../routing/navigate";
import { formatInstant } from "../../utils/format";

const ICONS = {
  Approval: "id-card-outline",
  Chat: "chatbubble-outline",
  Market: "location-outline",
  Offers: "pricetag-outline",
  Payments: "card-outline",
};

function Settings({ user }) {
  const save = useNotificationSettings();
  const permission = useAlertPermission();
  return (
    <Section small title="Tell me">
      <SwitchRow
        icon="phone-portrait-outline"
        title="On my devices"
        value={user.notifyOnDevice}
        onChange={(on) => save.run("notifyOnDevice", on)}
      />
      {user.notifyOnDevice && <AlertPermission permission={permission} />}
      <SwitchRow
        icon="mail-outline"
        title="By email"
        subtitle={user.email}
        value={user.notifyByEmail}
        onChange={(on) => save.run("notifyByEmail", on)}
      />
    </Section>
  );
}

export default function NotificationsScreen() {
  const user = useMe().data;
  const { query, newIds } = useInbox();
  const timeZone = useCurrentMarket().market?.timeZone;

  const renderRow = ({ id, kind, title, body, createdAt }) => (
    <ListRow
      key={id}
      icon={ICONS[screenFor(kind)] ?? "car-sport-outline"}
      title={title}
      subtitle={`${body}\n${formatInstant(createdAt, timeZone)}`}
      pill={newIds.includes(id) && <StatusPill tone="accepted" label="New" />}
      onPress={() => goTo(screenFor(kind))}
    />
  );

  return (
    <Screen header={<PageHeader title="Notifications" />} onRefresh={query.refetch}>
      {user && <Settings user={user} />}
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="notifications-outline"
              title="Nothing yet"
              message="News of your license, car and payments will show here."
            />
          ) : (
            <Section small title="Latest">
              {items.map(renderRow)}
              <ShowMore query={query} />
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}
