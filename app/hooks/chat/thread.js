import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { api, uploadSource } from "../../api";
import { useOnline } from "../../stores/connection";
import { isMine, removeMessage, storeMessage, useOutbox } from "../../stores/outbox";
import { keptPhotoUri } from "../../utils/keptPhotos";
import { refreshStanding } from "../subscriptions/subscriptions";
import { useServerList, useServerQuery } from "../useServerQuery";

const POLL_MS = 1500;

const stampOf = (message) => (message ? `${message.id} ${message.status}` : "empty");

/** Asks for the newest message alone, and for the thread only when that one has changed. */
function useLiveThread() {
  const open = useIsFocused();
  const online = useOnline();
  const thread = useServerList({
    key: ["chat", "thread"],
    fetchPage: (cursor) => api.listChat({ cursor, limit: 30 }),
    persist: true,
  });
  const { data: newest, dataUpdatedAt: polledAt } = useServerQuery({
    key: ["chat", "newest"],
    queryFn: async () => stampOf((await api.listChat({ limit: 1 })).items[0]),
    enabled: open && online,
    refetchInterval: POLL_MS,
  });

  const { refetch, data } = thread;
  const behind = newest !== undefined && newest !== stampOf(data?.items[0]);
  useEffect(() => {
    if (behind) refetch({ cancelRefetch: false });
  }, [behind, polledAt, refetch]);

  const unreadId = data?.items.find(({ fromAgent, status }) => fromAgent && status === "sent")?.id;
  useEffect(() => {
    // A mark that is lost is made again when the chat is next opened.
    if (open && online && unreadId)
      api
        .markChatRead()
        .then(refreshStanding)
        .catch(() => {});
  }, [open, online, unreadId]);

  return thread;
}

const fromServer = (message) => ({
  ...message,
  key: (!message.fromAgent && message.clientId) || message.id,
  source: message.attachmentRef && uploadSource(message.attachmentRef),
});

function fromOutbox(message, sendingId) {
  const waiting = message.clientId === sendingId ? "sending" : "queued";
  return {
    ...message,
    key: message.clientId,
    status: message.refusal ? "refused" : waiting,
    source: message.photo && { uri: keptPhotoUri(message.photo) },
    retry: () => storeMessage({ ...message, refusal: null }),
    discard: () => removeMessage(message),
  };
}

/** The thread's query, and its `messages`, oldest first, followed by those not sent yet. */
export function useThread() {
  const query = useLiveThread();
  const outbox = useOutbox();
  const sent = (query.data?.items ?? []).map(fromServer).reverse();
  const unsent = outbox.messages
    .filter((message) => isMine(message) && !sent.some(({ key }) => key === message.clientId))
    .map((message) => fromOutbox(message, outbox.sendingId));
  return { query, messages: [...sent, ...unsent] };
}
