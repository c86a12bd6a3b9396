import { api } from "../../api";
import { useServerList } from "../useServerQuery";

/** All the user's subscriptions, newest first, holds that came to nothing included. */
export default function useSubscriptionHistory(options) {
  return useServerList({
    key: ["subscriptions", "history"],
    fetchPage: (cursor) => api.listSubscriptions({ cursor, limit: 50 }),
    persist: true,
    ...options,
  });
}
