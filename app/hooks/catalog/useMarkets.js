import { api } from "../../api";
import { prefetchServerQuery, useServerQuery } from "../useServerQuery";

const MARKETS = {
  scope: "public",
  key: ["markets"],
  queryFn: async () => (await api.listMarkets()).items,
  persist: true,
  staleTime: 60_000,
};

export const prefetchMarkets = () => prefetchServerQuery(MARKETS);

export default function useMarkets() {
  return useServerQuery(MARKETS);
}
