import { formatMoney } from "../../../rules/money";
import Identity from "../../components/accounts/Identity";
import Button from "../../components/Button";
import DarkHeader from "../../components/DarkHeader";
import { LINK_PILLS } from "../../components/driver-link/linkStatuses";
import ListRow from "../../components/ListRow";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import StatusPill from "../../components/StatusPill";
import { useMe } from "../../hooks/accounts/me";
import { useLeaveAccount } from "../../hooks/accounts/session";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import { useHasDriverOffers } from "../../hooks/driver-link/offers";
import { unreadIn, useNotifications } from "../../hooks/notifications/notifications";
import { useStanding } from "../../hooks/subscriptions/subscriptions";
import { goTo } from "../../routing/navigate";

const LinkRow = ({ to, ...row }) => <ListRow {...row} onPress={() => goTo(to)} />;

function Account({ user }) {
  const { market } = useCurrentMarket();
  const hasOffers = useHasDriverOffers();
  const unread = unreadIn(useNotifications().data).length;
  const lapsed = useStanding().data?.licenseExpired && user.approvalStatus === "approved";
  const license = lapsed ? "expired" : user.approvalStatus;
  return (
    <>
      <Identity user={user} />
      <Section small title="About you">
        <LinkRow
          to="ProfileDetails"
          icon="person-outline"
          title="Personal details"
          subtitle={user.phone || "Add a phone number"}
        />
        <LinkRow
          to="Approval"
          icon="id-card-outline"
          title="License"
          subtitle={
            license === "approved" && `Up to ${formatMoney(user.approvedMonthlyLimitCents)} a month`
          }
          pill={<StatusPill status={license} />}
        />
        <LinkRow
          to="Market"
          icon="location-outline"
          title="City"
          subtitle={market?.name ?? "Choose your city"}
        />
        {hasOffers && (
          <LinkRow
            to="Offers"
            icon="pricetag-outline"
            title="Driver account"
            subtitle={LINK_PILLS[user.driverLinkStatus]?.label ?? "Not linked"}
          />
        )}
      </Section>
      <Section small title="Activity">
        <LinkRow to="Payments" icon="card-outline" title="Payments and contracts" />
        <LinkRow to="Saved" icon="heart-outline" title="Saved cars" />
        <LinkRow
          to="Notifications"
          icon="notifications-outline"
          title="Notifications"
          pill={unread > 0 && <StatusPill tone="accepted" label={`${unread} new`} />}
        />
      </Section>
    </>
  );
}

export default function ProfileScreen() {
  const query = useMe();
  const { signOut, deleteAccount, deleting } = useLeaveAccount();
  return (
    <Screen header={<DarkHeader title="Profile" />} onRefresh={query.refetch}>
      <QueryState query={query}>{(user) => <Account user={user} />}</QueryState>
      <Button variant="danger" icon="log-out-outline" label="Sign out" onPress={signOut} />
      <Button variant="link" label="Delete account" busy={deleting} onPress={deleteAccount} />
    </Screen>
  );
}
