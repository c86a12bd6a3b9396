import useOutboxWatch from "../hooks/chat/useOutboxWatch";
import useNotificationWatch from "../hooks/notifications/useNotificationWatch";

/** What runs for a signed-in user, whichever screen is open. It is mounted anew for each user. */
export default function AccountWatchers() {
  useOutboxWatch();
  useNotificationWatch();
  return null;
}
