import LightHeader from "../../components/LightHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useMe } from "../../hooks/accounts/me";
import { useSettingsQuery } from "../../hooks/settings";
import Invitation from "./Invitation";
import LinkedOffers from "./LinkedOffers";

export default function OffersScreen() {
  const me = useMe();
  const settings = useSettingsQuery();
  const user = me.data;
  const awaited = [settings, me].find((query) => query.isEnabled && !query.data);

  if (awaited) {
    return (
      <Screen header={<LightHeader title="Offers" />}>
        <QueryState query={awaited} />
      </Screen>
    );
  }
  return user?.driverLinked ? (
    <LinkedOffers user={user} partnerName={settings.data.partnerName} />
  ) : (
    <Invitation status={user?.driverLinkStatus ?? "none"} settings={settings.data} />
  );
}
