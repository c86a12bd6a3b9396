import { api } from "../../api";
import { prefetchServerList, storedFirstPage, useServerList } from "../useServerQuery";

const PAGE_SIZE = 24;

const listOf = (filters) => ({
  scope: "priced",
  key: ["vehicles", filters],
  fetchPage: (cursor) => api.listVehicles({ ...filters, limit: PAGE_SIZE, cursor }),
  persist: true,
});

export const prefetchVehicles = (filters) => prefetchServerList(listOf(filters));

export const storedVehicles = (filters) => storedFirstPage(listOf(filters));

/** A market's available cars, by the filters of GET /vehicles. */
export default function useVehicles(filters, { enabled = true } = {}) {
  return useServerList({ ...listOf(filters), enabled: enabled && Boolean(filters.marketId) });
}
