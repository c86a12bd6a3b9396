import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { keptPriceText } from "../../../rules/driver-link";
import { SIGNED_PRICE_STAYS } from "../../../rules/promotions";
import AppText from "../../components/AppText";
import CarGrid from "../../components/catalog/CarGrid";
import Chip from "../../components/Chip";
import OfferCard from "../../components/driver-link/OfferCard";
import EmptyState from "../../components/EmptyState";
import LightHeader from "../../components/LightHeader";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { layout, space } from "../../constants/theme";
import { useBrowsedMarket } from "../../hooks/catalog/markets";
import { useSaveToggle } from "../../hooks/catalog/savedVehicles";
import useTabScroll from "../../hooks/device/useTabScroll";
import { useOffers } from "../../hooks/driver-link/offers";
import { useCurrentSubscription } from "../../hooks/subscriptions/subscriptions";
import useRefetchOnFocus from "../../hooks/useRefetchOnFocus";
import { goTo } from "../../routing/navigate";
import { countOf } from "../../utils/format";
import RestartOffer from "../checkout/RestartOffer";
import LinkStatus from "./LinkStatus";

/** Linking reprices nothing, so a user who has a car is told where they stand. */
function OwnCar() {
  const query = useCurrentSubscription();
  const subscription = query.data;
  useRefetchOnFocus(query);
  if (!subscription) return null;
  return subscription.restartMonthlyCents ? (
    <RestartOffer subscription={subscription} navigate={goTo} />
  ) : (
    <Notice tone="planned" icon="lock-closed" message={keptPriceText(subscription)} />
  );
}

const NoOffers = ({ where }) => (
  <EmptyState
    icon="pricetag-outline"
    title={`No driver offers ${where} right now`}
    message="Your link is working. New offers show here, and with a gold badge in Browse."
    action={{ label: "Browse cars", variant: "quiet", onPress: () => goTo("Browse") }}
  />
);

export default function LinkedOffers({ user, partnerName }) {
  const { marketId, market } = useBrowsedMarket();
  const limitCents = user.approvedMonthlyLimitCents;
  const [within, setWithin] = useState(false);
  const maxCents = within ? limitCents : null;
  const offers = useOffers({ marketId, maxCents }, limitCents);
  const { savedIds, toggleSave } = useSaveToggle();
  const grid = useTabScroll();
  useRefetchOnFocus(offers);

  const place = market?.name ?? "your city";
  const total = offers.data?.total;
  const header = (
    <LightHeader title="Offers" subtitle={`Driver prices in ${place}`} maxWidth={layout.site} />
  );
  const status = <LinkStatus status="active" partnerName={partnerName} />;

  if (!marketId) {
    return (
      <Screen header={header} maxWidth={layout.site}>
        {status}
        <EmptyState
          icon="location-outline"
          title="Where do you drive?"
          message="Offers differ from city to city."
          action={{ label: "Choose your city", onPress: () => goTo("Market") }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <CarGrid
        ref={grid}
        query={offers}
        renderCar={(offer, style) => (
          <OfferCard
            offer={offer}
            limitCents={limitCents}
            saved={savedIds.has(offer.id)}
            onToggleSave={toggleSave}
            style={style}
          />
        )}
        header={
          <>
            <OwnCar />
            {status}
            <View style={styles.count}>
              <View style={styles.heading}>
                <AppText variant="heading" level={2}>
                  {total === undefined ? "Your offers" : countOf(total, "offer")}
                </AppText>
                <AppText variant="caption">
                  {limitCents === null ? "Best saving first" : "Cars you can start first"}
                </AppText>
              </View>
              {limitCents !== null && (
                <Chip
                  label="Within my limit"
                  selected={within}
                  onPress={() => setWithin(!within)}
                />
              )}
            </View>
            {total > 0 && <AppText variant="caption">{SIGNED_PRICE_STAYS}</AppText>}
          </>
        }
        empty={<NoOffers where={maxCents ? "within your limit" : `in ${place}`} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  count: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
});
