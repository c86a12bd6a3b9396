import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { queryClient } from "../stores/queryCache";
import { scopedKey } from "../stores/queryKeys";
import { useSession } from "../stores/session";

function scopedOptions(
  session,
  { scope = "account", key, persist = false, enabled = true, ...options },
) {
  return {
    queryKey: scopedKey(scope, session, key),
    enabled: (scope !== "account" || session.userId !== null) && enabled,
    ...(persist && { meta: { persist }, gcTime: Infinity }),
    ...options,
  };
}

/**
 * Every read goes through here. It takes useQuery's options, with these in place of `queryKey`:
 * - `key`: the resource, such as ["payments", id].
 * - `scope`: "account" (the default; idle for guests), "priced" (anything that can carry a driver
 *   price; dropped when the user or their link changes) or "public".
 * - `persist`: keep it on the device for reading offline. Never for license data.
 */
export function useServerQuery(options) {
  return useQuery(scopedOptions(useSession(), options));
}

/** Starts a read before the screen that shows it has rendered. */
export const prefetchServerQuery = (options) =>
  queryClient.prefetchQuery(scopedOptions(useSession.getState(), options));

const joinPages = ({ pages }) => ({
  // A record can slip onto two pages when the list changes between them.
  items: [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()],
  total: pages[0].total,
});

const listOptions = (session, { fetchPage, ...options }) => ({
  queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: joinPages,
  ...scopedOptions(session, options),
});

/** The same for a paged list. `fetchPage(cursor)` gets a page; `data` is `{ items, total }`. */
export function useServerList(options) {
  return useInfiniteQuery(listOptions(useSession(), options));
}

/** Starts a list's first page before the screen that shows it has rendered. */
export const prefetchServerList = (options) =>
  queryClient.prefetchInfiniteQuery(listOptions(useSession.getState(), options));

/** The items of that first page, if they are at hand. */
export const storedFirstPage = (options) =>
  queryClient.getQueryData(listOptions(useSession.getState(), options).queryKey)?.pages[0].items;
