import { api } from "../../api";
import { useServerList } from "../useServerQuery";

const PAGE_SIZE = 24;

/** A market's driver offers, best saving first. Which are marked depends on the user's limit. */
export function useOffers(filters, limitCents) {
  return useServerList({
    scope: "priced",
    key: ["offers", filters, limitCents],
    fetchPage: (cursor) => api.listDriverOffers({ ...filters, limit: PAGE_SIZE, cursor }),
    enabled: Boolean(filters.marketId),
    persist: true,
  });
}
