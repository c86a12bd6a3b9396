import { api } from "../../api";
import { useServerQuery } from "../useServerQuery";

/** A market's lots, each with how many cars match the filters and their lowest price. */
export default function useLots(filters, { enabled = true } = {}) {
  return useServerQuery({
    scope: "priced",
    key: ["lots", filters],
    queryFn: async () => (await api.listLots(filters)).items,
    enabled: enabled && Boolean(filters.marketId),
    persist: true,
  });
}
