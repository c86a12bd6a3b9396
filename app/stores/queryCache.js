import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { belongsToViewer } from "./queryKeys";
import { useSession } from "./session";

// Android stores at most 2 MB under one key, and each filter tried is a query of its own.
const STORED_PAGES = 2;
const STORED_PRICED_QUERIES = 40;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call that fails says so at once. Nothing waits, unseen, for a connection.
    queries: { networkMode: "always", retry: false, refetchOnReconnect: "always" },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refetches after a write. Invalidating alone would settle for a first load begun before it. */
export async function refreshQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey, type: "active" });
  await queryClient.invalidateQueries({ queryKey });
}

const firstPages = (data) =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, STORED_PAGES),
        pageParams: data.pageParams.slice(0, STORED_PAGES),
      }
    : data;

function serialize(stored) {
  let priced = 0;
  const queries = [...stored.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey }) => queryKey[0] !== "priced" || (priced += 1) <= STORED_PRICED_QUERIES)
    // A failed refetch is not worth remembering; the data from before it is.
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: firstPages(state.data), status: "success", error: null },
    }));
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

const persistence = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "cache",
    throttleTime: 250,
    serialize,
  }),
  buster: "2",
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) =>
      query.meta?.persist === true && query.state.data !== undefined && belongsToViewer(query),
  },
};

const dropOtherViewers = () =>
  queryClient.removeQueries({ predicate: (query) => !belongsToViewer(query) });

export async function restoreCache() {
  // The persister discards a cache that it cannot read, and the app then starts without one.
  await persistQueryClientRestore(persistence).catch(() => {});
  dropOtherViewers();
}

/** Stores what changes, and drops a viewer's data the moment that the viewer changes. */
export function keepCache() {
  // What came with the server's page is there already, and would wait for a change.
  persistQueryClientSave(persistence);
  const stops = [persistQueryClientSubscribe(persistence), useSession.subscribe(dropOtherViewers)];
  return () => stops.forEach((stop) => stop());
}
