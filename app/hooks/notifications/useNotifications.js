import { api } from "../../api";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { useServerList } from "../useServerQuery";

export async function markNotificationsRead() {
  await api.markNotificationsRead();
  await refreshQueries(accountKey("notifications"));
}

export const unreadIn = (list) => list?.items.filter(({ readAt }) => !readAt) ?? [];

export default function useNotifications(options) {
  return useServerList({
    key: ["notifications"],
    fetchPage: (cursor) => api.listNotifications({ cursor }),
    persist: true,
    ...options,
  });
}
