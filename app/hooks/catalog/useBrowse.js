import { useEffect } from "react";
import { useDeviceMarket } from "../../stores/market";
import { readFilters, toCarQuery, toQuery } from "../../utils/browseFilters";
import useMe from "../account/useMe";
import useRefetchOnFocus from "../useRefetchOnFocus";
import useCurrentMarket from "./useCurrentMarket";
import useLots from "./useLots";
import useMarkets from "./useMarkets";
import useVehicles from "./useVehicles";

/** All that Browse shows for its route's `params`. A market in the URL comes before the user's. */
export default function useBrowse(params, navigation) {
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

  return { user, marketId, market, noMarket, filters, onMap, cars, lots };
}
