import { QueryClient } from "@tanstack/react-query";
import { watchToken } from "./session.js";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    // Otherwise an action taken offline would wait, and fire when nobody expects it.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refetches every record and list on the page. Photos have another key and are left alone. */
export async function refreshRecords() {
  const records = { queryKey: ["records"] };
  await queryClient.cancelQueries(records);
  await queryClient.invalidateQueries(records);
}

watchToken(() => queryClient.clear());
