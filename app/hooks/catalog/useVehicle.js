import { api } from "../../api";
import { queryClient } from "../../stores/queryCache";
import { pricedKey } from "../../stores/queryKeys";
import { useServerQuery } from "../useServerQuery";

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
export default function useVehicle(id) {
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
