import { api } from "../../api";
import { useServerList } from "../useServerQuery";

const PAGE_SIZE = 24;

/** A market's available cars, by the filters of GET /vehicles. */
export default function useVehicles(filters, { enabled = true } = {}) {
  return useServerList({
    scope: "priced",
    key: ["vehicles", filters],
    fetchPage: (cursor) => api.listVehicles({ ...filters, limit: PAGE_SIZE, cursor }),
    enabled: enabled && Boolean(filters.marketId),
    persist: true,
  });
}
