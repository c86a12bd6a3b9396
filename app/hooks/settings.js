import { api } from "../api";
import { prefetchServerQuery, useServerQuery } from "./useServerQuery";

const SETTINGS = {
  scope: "public",
  key: ["settings"],
  queryFn: () => api.getSettings(),
  persist: true,
  staleTime: 60_000,
};

export const prefetchSettings = () => prefetchServerQuery(SETTINGS);

export function useSettingsQuery() {
  return useServerQuery(SETTINGS);
}

/** The operator's settings, or undefined until they have loaded once. */
export function useSettings() {
  return useSettingsQuery().data;
}
