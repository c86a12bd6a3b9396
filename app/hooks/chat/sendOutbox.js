import { api } from "../../api";
import { isMine, readOutbox, removeMessage, storeMessage, useOutbox } from "../../stores/outbox";
import { queryClient } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { keptPhotoUri } from "../../utils/keptPhotos";

// No answer, a dead session, too often, or a server that is down: none is the message's fault.
const WORTH_WAITING = [0, 401, 408, 429, 502, 503, 504];

/** Puts a sent message in the thread, so that it stays in sight as it leaves the outbox. */
async function addToThread(message) {
  const queryKey = accountKey("chat", "thread");
  await queryClient.cancelQueries({ queryKey });
  if (!isMine(message)) return;
  queryClient.setQueryData(queryKey, (thread) => {
    if (!thread) return undefined;
    const [newest, ...older] = thread.pages;
    return { ...thread, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
  });
  queryClient.invalidateQueries({ queryKey });
}

// The server answers a repeated clientId with the first message, so a lost answer sends no twin.
async function send(message) {
  const { clientId, body, photo } = message;
  const attachmentRef = photo ? (await api.uploadImage(keptPhotoUri(photo))).ref : null;
  if (!isMine(message)) return;
  await addToThread(await api.sendChat({ clientId, body, attachmentRef }));
  await removeMessage(message);
}

const nextToSend = async () => (await readOutbox()).find(({ refusal }) => !refusal);

async function sendInOrder() {
  for (let message = await nextToSend(); message; message = await nextToSend()) {
    if (!isMine(message)) return;
    useOutbox.setState({ sendingId: message.clientId });
    try {
      await send(message);
    } catch (error) {
      if (WORTH_WAITING.includes(error.status)) return;
      await storeMessage({ ...message, refusal: error.message });
    }
  }
}

let running = null;

/** Sends the waiting messages one at a time. One that is refused stays, marked, and is passed. */
export default function sendOutbox() {
  running ??= sendInOrder().finally(() => {
    running = null;
    useOutbox.setState({ sendingId: null });
  });
  return running;
}
