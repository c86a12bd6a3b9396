import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import CityLinks from "../../components/home/CityLinks";
import DriverPitch from "../../components/home/DriverPitch";
import FewCars from "../../components/home/FewCars";
import HowItWorks from "../../components/home/HowItWorks";
import SiteFooter from "../../components/home/SiteFooter";
import { space } from "../../constants/theme";
import { useCurrentMarket, useMarkets } from "../../hooks/catalog/markets";
import { useVehicles } from "../../hooks/catalog/vehicles";
import { useSettings } from "../../hooks/settings";
import { linkTo } from "../../routing/links";
import { carsInTitle } from "../../routing/titles";
import { readFilters, toCarQuery } from "../../utils/browseFilters";

function Part({ title, children }) {
  return (
    <View style={styles.part}>
      <AppText variant="title" level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The website's home page, below Welcome's own. Its cars are the visitor's city's, or the first's. */
export default function HomeSections() {
  const settings = useSettings();
  const markets = useMarkets().data ?? [];
  const { marketId } = useCurrentMarket();
  const [live, coming] = ["live", "coming_soon"].map((wanted) =>
    markets.filter(({ status }) => status === wanted),
  );
  const market = live.find(({ id }) => id === marketId) ?? live[0];
  const cars = useVehicles(toCarQuery(market?.id, readFilters({}))).data?.items;

  return (
    <View style={styles.parts}>
      {markets.length > 0 && (
        <Part title="Where will you drive?">
          <CityLinks markets={live} icon="location" />
          {coming.length > 0 && <AppText variant="eyebrow">Coming soon</AppText>}
          <CityLinks markets={coming} icon="time-outline" />
        </Part>
      )}
      {cars?.length > 0 && (
        <Part title={carsInTitle(market)}>
          <FewCars cars={cars} />
          <Button
            variant="quiet"
            label={`All cars in ${market.name}`}
            {...linkTo("Browse", { market: market.id })}
            style={styles.more}
          />
        </Part>
      )}
      <Part title="How it works">
        <HowItWorks />
      </Part>
      {settings && (
        <>
          {settings.linkMethods.length > 0 && <DriverPitch partnerName={settings.partnerName} />}
          <SiteFooter hotline={settings.hotline} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 56, paddingHorizontal: space.lg, paddingTop: space.section },
  part: { gap: space.lg },
  more: { alignSelf: "center", maxWidth: "100%" },
});
