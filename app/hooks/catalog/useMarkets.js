import { api } from "../../api";
import { useServerQuery } from "../useServerQuery";

export default function useMarkets() {
  return useServerQuery({
    scope: "public",
    key: ["markets"],
    queryFn: async () => (await api.listMarkets()).items,
    persist: true,
    staleTime: 60_000,
  });
}
