import { CommonActions, useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { ROUTES } from "../../routing/routes";
import { useBrowsed } from "../../stores/browsed";
import { keepBrowseParams, lastBrowseParams } from "../../stores/lastBrowse";
import { useDeviceMarket } from "../../stores/market";
import { currentUser } from "../../stores/user";
import { readFilters, toCarQuery, toQuery } from "../../utils/browseFilters";
import { photoUrl } from "../../utils/photoUrl";
import { useMe } from "../accounts/me";
import useRefetchOnFocus from "../useRefetchOnFocus";
import { prefetchMarkets, useCurrentMarket, useLots, useMarkets } from "./markets";
import { prefetchVehicles, storedVehicles, useVehicles } from "./vehicles";

const UNFILTERED_FRESH_MS = 60_000;

/** All that Browse shows for its route's `params`. A market in the URL comes before the user's. */
export function useBrowse(params, navigation) {
  const user = useMe().data;
  const markets = useMarkets();
  const chosenId = useCurrentMarket().marketId;
  const marketId = params.market || chosenId;
  const market = markets.data?.find(({ id }) => id === marketId);
  const noMarket = !marketId || (markets.data !== undefined && !market);

  const asked = readFilters(params, user);
  const onMap = params.view === "map";
  // Cars are asked for without waiting for the markets, which saves a round trip.
  const enabled = !noMarket && market?.status !== "coming_soon";
  const lots = useLots(toQuery(marketId, asked), {
    enabled: enabled && (onMap || Boolean(asked.lotId)),
  });
  const strayLot = lots.data?.every(({ id }) => id !== asked.lotId);
  const filters = strayLot ? { ...asked, lotId: undefined } : asked;
  const cars = useVehicles(toCarQuery(marketId, filters), { enabled });
  useRefetchOnFocus(cars);
  useRefetchOnFocus(lots);

  useEffect(() => {
    // The address always names the market, so that it can be shared.
    if (market && !params.market) navigation.setParams({ market: market.id });
    // A visitor who came by such a link has chosen it, in effect.
    if (market && !chosenId) useDeviceMarket.setState({ marketId: market.id });
  }, [market, params.market, chosenId, navigation]);

  // Offline, the whole list is what a restart and "Clear filters" lead to. A new viewer has none yet.
  useEffect(() => {
    if (!cars.data) return;
    prefetchVehicles(toCarQuery(marketId, readFilters({})), { staleTime: UNFILTERED_FRESH_MS });
  }, [cars.data, marketId]);

  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    keepBrowseParams(params);
    useBrowsed.setState({ marketId: params.market });
  }, [focused, params]);

  return { user, marketId, market, noMarket, filters, onMap, cars, lots };
}

/** Under a car that was opened by its address, puts its city's cars, filtered as before a reload. */
export function useBrowseBehind({ navigation, route }, marketId) {
  const linked = Boolean(route.path);
  useEffect(() => {
    if (!linked || !marketId) return;
    const last = lastBrowseParams();
    const params = last?.market === marketId ? last : { market: marketId };
    const source = navigation.getState().routes.find(({ name }) => name === "Tabs")?.key;
    if (source)
      navigation.dispatch({ ...CommonActions.setParams({ screen: "Browse", params }), source });
  }, [linked, marketId, navigation]);
}

function preloadFirstPhoto(query) {
  const photo = storedVehicles(query)?.[0]?.photos[0];
  if (photo) new Image().src = photoUrl(photo);
}

/** On the website, a link to Browse asks for its cars at once. Ends when there are some to show. */
export async function prefetchFirstPage() {
  const params = Object.fromEntries(new URLSearchParams(location.search));
  if (location.pathname !== `/${ROUTES.Browse.path}` || !params.market) return;
  const query = toCarQuery(params.market, readFilters(params, currentUser()));
  const arrival = prefetchVehicles(query).then(() => preloadFirstPhoto(query));
  const markets = prefetchMarkets();
  if (!storedVehicles(query)) await Promise.all([arrival, markets]);
}
