import { useState } from "react";
import { marketAt } from "../../../rules/markets";
import { api } from "../../api";
import { useBrowsed } from "../../stores/browsed";
import { useDeviceMarket } from "../../stores/market";
import { useSignedIn } from "../../stores/session";
import { acceptUser, currentUser } from "../../stores/user";
import findPosition from "../../utils/findPosition";
import { useMe } from "../accounts/me";
import useAction from "../useAction";
import { prefetchServerQuery, useServerQuery } from "../useServerQuery";

const MARKETS = {
  scope: "public",
  key: ["markets"],
  queryFn: async () => (await api.listMarkets()).items,
  persist: true,
  staleTime: 60_000,
};

export const prefetchMarkets = () => prefetchServerQuery(MARKETS);

export function useMarkets(options) {
  return useServerQuery({ ...MARKETS, ...options });
}

/** The user's chosen market: its id (null if none yet), and its record once markets have loaded. */
export function useCurrentMarket() {
  const onDevice = useDeviceMarket((choice) => choice.marketId);
  const marketId = useMe().data?.marketId ?? onDevice;
  return { marketId, market: useMarkets().data?.find(({ id }) => id === marketId) };
}

/** The same for the market that Browse last showed, which a link can make another. */
export function useBrowsedMarket() {
  const browsedId = useBrowsed(({ marketId }) => marketId);
  const chosen = useCurrentMarket();
  const market = useMarkets().data?.find(({ id }) => id === browsedId);
  return market ? { marketId: market.id, market } : chosen;
}

/** `choose(marketId)` remembers it on the device and, for a user, with their account. */
export function useChooseMarket(onChosen) {
  const signedIn = useSignedIn();

  function finish(marketId) {
    useDeviceMarket.setState({ marketId });
    useBrowsed.setState({ marketId });
    onChosen(marketId);
  }

  const save = useAction((marketId) => api.updateMe({ marketId }), {
    offlineMessage: "Changing your city needs a connection.",
    onSuccess(user) {
      acceptUser(user);
      finish(user.marketId);
    },
  });

  return (marketId) =>
    signedIn && currentUser()?.marketId !== marketId ? save.run(marketId) : finish(marketId);
}

/** `detect()` ends in a `market` to suggest, or a `problem`: "denied", "unknown" or "outside". */
export function useMarketSuggestion(markets) {
  const [outcome, setOutcome] = useState({});

  async function detect() {
    setOutcome({ detecting: true });
    const position = await findPosition();
    if (position.problem) return setOutcome(position);
    const market = marketAt(markets, position);
    return setOutcome(market ? { market } : { problem: "outside" });
  }

  return { ...outcome, detect };
}

/** A market's lots, each with how many cars match the filters and their lowest price. */
export function useLots(filters, { enabled = true } = {}) {
  return useServerQuery({
    scope: "priced",
    key: ["lots", filters],
    queryFn: async () => (await api.listLots(filters)).items,
    enabled: enabled && Boolean(filters.marketId),
    persist: true,
  });
}
