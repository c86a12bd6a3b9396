import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useOnline } from "../../stores/connection";
import useNotifications, { markNotificationsRead, unreadIn } from "./useNotifications";

/** The list as the user reads it. `newIds` stay marked for as long as the screen is open. */
export default function useInbox() {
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
