import { api } from "../../api";
import { useServerList } from "../useServerQuery";

const PAGE_SIZE = 24;

/** A market's driver offers, best saving first. Which are marked depends on the user's limit. */
export default function useOffers(marketId, limitCents) {
  return useServerList({
    scope: "priced",
    key: ["offers", marketId, limitCents],
    fetchPage: (cursor) => api.listDriverOffers({ marketId, limit: PAGE_SIZE, cursor }),
    enabled: Boolean(marketId),
    persist: true,
  });
}
