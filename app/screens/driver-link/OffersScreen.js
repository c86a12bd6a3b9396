import EmptyState from "../../components/EmptyState";
import LightHeader from "../../components/LightHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useMe } from "../../hooks/accounts/me";
import { useHasDriverOffers } from "../../hooks/driver-link/offers";
import { useSettingsQuery } from "../../hooks/settings";
import { goTo } from "../../routing/navigate";
import Invitation from "./Invitation";
import LinkedOffers from "./LinkedOffers";

const NO_PARTNER = {
  icon: "pricetag-outline",
  title: "We have no driver offers",
  message: "Everyone pays the price on the car's page.",
  action: { label: "Browse cars", onPress: () => goTo("Browse") },
};

export default function OffersScreen() {
  const me = useMe();
  const settings = useSettingsQuery();
  const hasOffers = useHasDriverOffers();
  const user = me.data;
  const awaited = [settings, me].find((query) => query.isEnabled && !query.data);

  if (awaited || !hasOffers) {
    return (
      <Screen header={<LightHeader title="Offers" />}>
        {awaited ? <QueryState query={awaited} /> : <EmptyState {...NO_PARTNER} />}
      </Screen>
    );
  }
  return user?.driverLinked ? (
    <LinkedOffers user={user} partnerName={settings.data.partnerName} />
  ) : (
    <Invitation status={user?.driverLinkStatus ?? "none"} settings={settings.data} />
  );
}
