import { useEffect, useRef, useState } from "react";
import { fieldError } from "../../../rules/fields";
import { api } from "../../api";
import { useOnline } from "../../stores/connection";
import {
  eraseOthersMessages,
  isMine,
  queueMessage,
  readOutbox,
  removeMessage,
  storeMessage,
  useOutbox,
} from "../../stores/outbox";
import { queryClient } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { keptPhotoUri } from "../../utils/keptPhotos";
import { pickPhoto, takePhoto } from "../../utils/photos";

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
export function sendOutbox() {
  running ??= sendInOrder().finally(() => {
    running = null;
    useOutbox.setState({ sendingId: null });
  });
  return running;
}

const RETRY_MS = 5000;

/** Sends the signed-in user's waiting messages whenever it can, on whichever screen. */
export function useOutboxWatch() {
  const online = useOnline();
  const waiting = useOutbox(({ messages }) => messages.filter(({ refusal }) => !refusal).length);

  useEffect(() => {
    eraseOthersMessages();
  }, []);

  useEffect(() => {
    if (!online || waiting === 0) return undefined;
    sendOutbox();
    const timer = setInterval(sendOutbox, RETRY_MS);
    return () => clearInterval(timer);
  }, [online, waiting]);
}

const PHOTO_SIDE = 1280;
const NO_ROOM = "This device has no room to keep the message. Free some space and try again.";

/** What is being written. It is cleared only once the outbox has stored it. */
export function useDraft() {
  const [text, setText] = useState("");
  const [photoUri, setPhotoUri] = useState(null);
  const [problem, setProblem] = useState(null);
  const storing = useRef(false);
  const tooLong = fieldError("chatBody", text);
  const sendable = Boolean(text.trim() || photoUri) && !tooLong;

  async function attach(choose) {
    setProblem(null);
    try {
      setPhotoUri((await choose(PHOTO_SIDE)) ?? photoUri);
    } catch (error) {
      setProblem(error.message);
    }
  }

  async function send() {
    if (!sendable || storing.current) return;
    storing.current = true;
    setProblem(null);
    try {
      await queueMessage({ body: text.trim(), photoUri });
      setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
      setPhotoUri(null);
    } catch {
      setProblem(NO_ROOM);
    }
    storing.current = false;
  }

  return {
    text,
    photoUri,
    problem: tooLong ?? problem,
    sendable,
    setText,
    takePhoto: () => attach(takePhoto),
    pickPhoto: () => attach(pickPhoto),
    removePhoto: () => setPhotoUri(null),
    send,
  };
}
