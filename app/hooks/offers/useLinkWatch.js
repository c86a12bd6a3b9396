import { useEffect } from "react";
import { queryClient } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { useSession } from "../../stores/session";
import { currentUser } from "../../stores/user";
import { refreshMe } from "../account/useMe";
import { refreshSubscriptions } from "../subscriptions/useCurrentSubscription";

const withoutRestartPrice = (data) =>
  data?.restartMonthlyCents ? { ...data, restartMonthlyCents: null } : undefined;

async function handleLinkChange({ linkRevision }) {
  // Another tab of the website may have been the one to hear of it.
  if (currentUser()?.linkRevision < linkRevision) refreshMe();
  const subscriptions = { queryKey: accountKey("subscriptions") };
  await queryClient.cancelQueries(subscriptions);
  queryClient.setQueriesData(subscriptions, withoutRestartPrice);
  await refreshSubscriptions();
}

/**
 * Priced queries go by themselves when the link changes. A hold is the user's own and stays, but
 * its restart price may be a driver price, so this clears that and asks again.
 */
export default function useLinkWatch() {
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        const sameUser = session.userId === before.userId;
        if (sameUser && session.linkRevision !== before.linkRevision) handleLinkChange(session);
      }),
    [],
  );
}
