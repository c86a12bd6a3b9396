import { api } from "../../api";
import { useServerList } from "../useServerQuery";

export default function useLinkHistory() {
  return useServerList({
    key: ["driver-link-history"],
    fetchPage: (cursor) => api.listDriverLinkHistory({ cursor }),
    persist: true,
  });
}
