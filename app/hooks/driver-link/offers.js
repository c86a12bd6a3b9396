import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { isLive } from "../../../rules/driver-link";
import { api } from "../../api";
import { useMe } from "../accounts/me";
import { useMarkets } from "../catalog/markets";
import { refreshCars } from "../catalog/vehicles";
import { useSettings } from "../settings";
import { useServerList, useServerQuery } from "../useServerQuery";

const PAGE_SIZE = 24;
const POLL_MS = 15_000;

/** False while the operator has no partner, unless this user still has a link from before. */
export function useHasDriverOffers() {
  const status = useMe().data?.driverLinkStatus;
  return useSettings()?.linkMethods.length !== 0 || isLive(status);
}

/** Keeps each market's largest saving true while the screen is in front. */
export function useSavingWatch() {
  useMarkets({ refetchInterval: useIsFocused() && POLL_MS });
}

/** Refetches a linked driver's prices when an offer may have changed. */
export function useOfferWatch() {
  const revision = useServerQuery({
    key: ["offers-revision"],
    queryFn: async () => (await api.getOffersRevision()).revision,
    enabled: Boolean(useMe().data?.driverLinked),
    // The first answer counts as a change, since the prices on show may be older than it.
    initialData: null,
    staleTime: Infinity,
    refetchInterval: POLL_MS,
    refetchOnWindowFocus: "always",
  }).data;
  useEffect(() => {
    if (revision !== null) refreshCars();
  }, [revision]);
}

/** A market's driver offers, whose order and marks depend on the user's limit. */
export function useOffers(filters, limitCents) {
  return useServerList({
    scope: "priced",
    key: ["offers", filters, limitCents],
    fetchPage: (cursor) => api.listDriverOffers({ ...filters, limit: PAGE_SIZE, cursor }),
    enabled: Boolean(filters.marketId),
    persist: true,
  });
}
