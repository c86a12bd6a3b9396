import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { screenFor } from "../../../rules/notifications";
import { api } from "../../api";
import { goTo, navigationRef } from "../../routing/navigate";
import { useOnline } from "../../stores/connection";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { currentUser } from "../../stores/user";
import { alertPermission, askForAlerts, raiseAlert, watchAlerts } from "../../utils/deviceAlerts";
import { refreshMe } from "../accounts/me";
import { refreshBilling } from "../payments/billing";
import { useServerList, useServerQuery } from "../useServerQuery";

export async function markNotificationsRead() {
  await api.markNotificationsRead();
  await refreshQueries(accountKey("notifications"));
}

export const unreadIn = (list) => list?.items.filter(({ readAt }) => !readAt) ?? [];

export function useNotifications(options) {
  return useServerList({
    key: ["notifications"],
    fetchPage: (cursor) => api.listNotifications({ cursor }),
    persist: true,
    ...options,
  });
}

/** The list as the user reads it. `newIds` stay marked for as long as the screen is open. */
export function useInbox() {
  const query = useNotifications();
  const reading = useIsFocused();
  const online = useOnline();
  const [newIds, setNewIds] = useState([]);
  const { data, isFetchedAfterMount } = query;

  useEffect(() => {
    const unread = unreadIn(data).map(({ id }) => id);
    if (unread.length === 0) return;
    setNewIds((ids) => [...ids, ...unread]);
    // A mark that is lost is made again at the next visit.
    if (reading && online && isFetchedAfterMount) markNotificationsRead().catch(() => {});
  }, [data, reading, online, isFetchedAfterMount]);

  return { query, newIds };
}

/** Whether the device lets us raise alerts. As a query, it is read again on return from Settings. */
export function useAlertPermission() {
  const { data: status, refetch } = useServerQuery({
    scope: "public",
    key: ["alert-permission"],
    queryFn: alertPermission,
  });

  async function ask() {
    await askForAlerts();
    await refetch();
  }

  return { status, ask };
}

const POLL_MS = 15_000;

async function raise(arrivals) {
  if (!currentUser()?.notifyOnDevice || (await alertPermission()) !== "granted") return;
  const inChat = navigationRef.getCurrentRoute()?.name === "Chat";
  for (const arrival of arrivals) {
    if (!(inChat && arrival.kind === "chat_reply")) await raiseAlert(arrival);
  }
}

/**
 * Raises each new notification on the device. The stored list says which were seen before, so a
 * restart repeats none and a first sign-in raises no backlog.
 */
export function useNotificationWatch() {
  const items = useNotifications({ refetchInterval: POLL_MS, refetchIntervalInBackground: true })
    .data?.items;
  const known = useRef(items);

  useEffect(() => watchAlerts((kind) => goTo(screenFor(kind))), []);

  useEffect(() => {
    const before = known.current;
    known.current = items;
    if (!before || !items) return;
    const firstKnown = items.findIndex(({ id }) => id === before[0]?.id);
    const arrivals = firstKnown === -1 ? items : items.slice(0, firstKnown);
    if (arrivals.length === 0) return;
    // Each one tells of a change on the server, such as a handover or a failed charge.
    refreshBilling();
    refreshMe();
    // Where the device refuses to show one, it is still in the list.
    raise(arrivals.filter(({ readAt }) => !readAt).reverse()).catch(() => {});
  }, [items]);
}
