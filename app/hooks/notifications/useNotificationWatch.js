import { useEffect, useRef } from "react";
import { topicOf } from "../../constants/notificationTopics";
import { goTo, navigationRef } from "../../navigation/navigate";
import { currentUser } from "../../stores/user";
import { alertPermission, raiseAlert, watchAlerts } from "../../utils/deviceAlerts";
import { refreshMe } from "../account/useMe";
import { refreshBilling } from "../payments/useBilling";
import useNotifications from "./useNotifications";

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
export default function useNotificationWatch() {
  const items = useNotifications({ refetchInterval: POLL_MS, refetchIntervalInBackground: true })
    .data?.items;
  const known = useRef(items);

  useEffect(() => watchAlerts((kind) => goTo(topicOf(kind).screen)), []);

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
