import { api } from "../api";
import { useServerQuery } from "./useServerQuery";

export function useSettingsQuery() {
  return useServerQuery({
    scope: "public",
    key: ["settings"],
    queryFn: () => api.getSettings(),
    persist: true,
    staleTime: 60_000,
  });
}

/** The operator's settings, or undefined until they have loaded once. */
export function useSettings() {
  return useSettingsQuery().data;
}
