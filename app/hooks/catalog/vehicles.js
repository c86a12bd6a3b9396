import { asOwnCar } from "../../../rules/own-car";
import { api } from "../../api";
import { isNotFound } from "../../api/ApiError";
import { queryClient, refreshQueries } from "../../stores/queryCache";
import { pricedKey } from "../../stores/queryKeys";
import { startStatus } from "../../utils/startStatus";
import { useMe } from "../accounts/me";
import { useCurrentSubscription } from "../subscriptions/subscriptions";
import useRefetchOnFocus from "../useRefetchOnFocus";
import {
  prefetchServerList,
  storedFirstPage,
  useServerList,
  useServerQuery,
} from "../useServerQuery";
import { useMarkets } from "./markets";

/** Refetches every car and lot on show, for after a hold, a cancel or a changed price. */
export function refreshCars() {
  return refreshQueries(pricedKey());
}

const PAGE_SIZE = 24;

const listOf = (filters) => ({
  scope: "priced",
  key: ["vehicles", filters],
  fetchPage: (cursor) => api.listVehicles({ ...filters, limit: PAGE_SIZE, cursor }),
  persist: true,
});

export const prefetchVehicles = (filters, options) =>
  prefetchServerList({ ...listOf(filters), ...options });

export const storedVehicles = (filters) => storedFirstPage(listOf(filters));

/** A market's available cars, by the filters of GET /vehicles. */
export function useVehicles(filters, { enabled = true } = {}) {
  return useServerList({ ...listOf(filters), enabled: enabled && Boolean(filters.marketId) });
}

/** The freshest copy of this car in any list, so that its page opens at once, and offline too. */
function seenInLists(id) {
  const [newest] = queryClient
    .getQueryCache()
    .findAll({ queryKey: pricedKey(), predicate: ({ queryKey }) => !queryKey.includes("vehicle") })
    .map(({ state: { data, dataUpdatedAt } }) => ({
      vehicle: (data?.pages?.flatMap(({ items }) => items) ?? [data].flat()).find(
        (car) => car?.id === id,
      ),
      dataUpdatedAt,
    }))
    .filter(({ vehicle }) => vehicle)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  return newest;
}

/** One car. `lot` and `firstChargeEstimate` are missing while it is a list's copy. */
export function useVehicle(id) {
  return useServerQuery({
    scope: "priced",
    key: ["vehicle", id],
    queryFn: () => api.getVehicle(id),
    enabled: Boolean(id),
    initialData: () => (id ? seenInLists(id)?.vehicle : undefined),
    initialDataUpdatedAt: () => seenInLists(id)?.dataUpdatedAt,
    persist: true,
  });
}

/** Cars like this one that the viewer could start. */
export function useSimilarVehicles(id, { enabled }) {
  return useServerQuery({
    scope: "priced",
    key: ["similar", id],
    queryFn: async () => (await api.listSimilarVehicles(id)).items,
    enabled,
  });
}

/** The soonest free pickup at a lot, as `{ day, time }` in its market. */
function useNextPickup(lotId) {
  const query = useServerQuery({
    scope: "public",
    key: ["next pickup", lotId],
    queryFn: () => api.getNextPickup(lotId),
    enabled: Boolean(lotId),
  });
  useRefetchOnFocus(query);
  return query.data?.slot;
}

/** A car, whether this viewer can start it, and others that they could if not. */
export function useCarDetail(vehicleId) {
  const query = useVehicle(vehicleId);
  const current = useCurrentSubscription();
  const user = useMe().data;
  useRefetchOnFocus(query);
  useRefetchOnFocus(current);

  const missing = isNotFound(query.error);
  const subscription = current.data;
  const vehicle = missing ? undefined : asOwnCar(query.data, subscription);
  const status = vehicle && startStatus({ vehicle, user, subscription });
  const enabled = Boolean(status?.suggestOthers);
  const similar = useSimilarVehicles(vehicleId, { enabled }).data;
  const market = useMarkets().data?.find(({ id }) => id === vehicle?.marketId);
  const pickup = useNextPickup(vehicle?.status === "available" ? vehicle.lotId : undefined);

  return {
    query,
    vehicle,
    market,
    pickup,
    missing,
    subscription,
    status,
    similar: enabled ? similar : undefined,
  };
}
