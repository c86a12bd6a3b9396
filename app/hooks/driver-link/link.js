import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { queryClient } from "../../stores/queryCache";
import { accountKey, pricedKey } from "../../stores/queryKeys";
import { useSession } from "../../stores/session";
import { acceptUser, currentUser } from "../../stores/user";
import { refreshMe, useMe } from "../accounts/me";
import { useSettings } from "../settings";
import { refreshSubscriptions } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import { useServerList, useServerQuery } from "../useServerQuery";

/** Makes a call that answers the link, and changes every price at once with no further call. */
export async function withLinkAnswer(call) {
  const { userId } = useSession.getState();
  const link = await call();
  const { driverLinked, driverAccountId, linkRevision, status: driverLinkStatus } = link;
  const user = currentUser();
  const news = { driverLinked, driverAccountId, linkRevision, driverLinkStatus };
  if (user?.id === userId && acceptUser({ ...user, ...news })) {
    queryClient.setQueryData(pricedKey("driver-link", link.status), link);
  }
  return link;
}

/** The query for the details of the user's link. */
export function useDriverLink() {
  const status = useMe().data?.driverLinkStatus;
  return useServerQuery({
    // Keyed like this, the details never contradict the User beside them.
    scope: "priced",
    key: ["driver-link", status],
    queryFn: () => withLinkAnswer(api.getDriverLink),
    enabled: Boolean(status),
    persist: true,
  });
}

export function useLinkHistory() {
  return useServerList({
    key: ["driver-link-history"],
    fetchPage: (cursor) => api.listDriverLinkHistory({ cursor }),
    persist: true,
  });
}

export function usePartnerName() {
  return useSettings()?.partnerName ?? "Your driver app";
}

/** `run()` has the server ask the partner now, ahead of its own next try. */
export function useCheckLink() {
  return useAction(() => withLinkAnswer(api.checkDriverLink), {
    errorTitle: "We couldn't check your link",
  });
}

/** `run()` says exactly what unlinking would change, and unlinks if the user agrees. */
export function useUnlink(partnerName, renderEffects) {
  const dialog = useDialog();

  async function unlink() {
    const preview = await api.previewUnlink();
    const agreed = await dialog.confirm({
      icon: "unlink-outline",
      title: `Unlink ${partnerName}?`,
      content: renderEffects(preview),
      confirmLabel: "Unlink my account",
      cancelLabel: "Keep it linked",
      danger: true,
    });
    if (agreed) await withLinkAnswer(api.unlinkDriver);
  }

  return useAction(unlink, {
    errorTitle: "We couldn't unlink",
    offlineMessage: "Unlinking needs a connection. Reconnect and try again.",
  });
}

const LOST = ["revoked", "lapsed"];

const useDismissed = create(
  persist(() => ({ lossId: null }), {
    name: "link-loss",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Driver prices that the user lost without asking, until they dismiss the news; otherwise null. */
export function useLinkLoss() {
  const { id, driverLinkStatus: status, linkRevision } = useMe().data ?? {};
  const lossId = `${id} ${status} ${linkRevision}`;
  const dismissed = useDismissed((state) => state.lossId === lossId);
  if (!LOST.includes(status) || dismissed) return null;
  return { status, dismiss: () => useDismissed.setState({ lossId }) };
}

function withoutRestartPrice(data) {
  if (data?.restartMonthlyCents) return { ...data, restartMonthlyCents: null };
  const subscription = data?.subscription && withoutRestartPrice(data.subscription);
  return subscription ? { ...data, subscription } : undefined;
}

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
export function useLinkWatch() {
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        const sameUser = session.userId === before.userId;
        if (sameUser && session.linkRevision !== before.linkRevision) handleLinkChange(session);
      }),
    [],
  );
}
