import { useOutboxWatch } from "../hooks/chat/outbox";
import { useOfferWatch } from "../hooks/driver-link/offers";
import { useNotificationWatch } from "../hooks/notifications/notifications";
import useStandingWatch from "../hooks/subscriptions/standingWatch";

/** What runs for a signed-in user, whichever screen is open. It is mounted anew for each user. */
export default function AccountWatchers() {
  useOutboxWatch();
  useNotificationWatch();
  useStandingWatch();
  useOfferWatch();
  return null;
}
