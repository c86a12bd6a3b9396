import { useQuery } from "@tanstack/react-query";
import { get } from "../api/client.js";

const REFRESH_MS = 4000;

/** A record or list that refreshes by itself while its tab is showing. No path, no query. */
export default function useRecord(path, options) {
  return useQuery({
    queryKey: ["records", path],
    queryFn: () => get(path),
    enabled: Boolean(path),
    refetchInterval: ({ state }) => state.error?.status !== 404 && REFRESH_MS,
    ...options,
  });
}
