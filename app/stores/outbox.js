import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { dropPhoto, keepPhoto } from "../utils/keptPhotos";
import { serverNow } from "./connection";
import { useSession } from "./session";

// Each message has a key of its own, so two tabs of the website never overwrite each other's.
const PREFIX = "outbox:";

/** The chat messages that the server does not have yet, oldest first. Storage is the truth. */
export const useOutbox = create(() => ({ messages: [], sendingId: null }));

export const isMine = ({ userId }) => userId === useSession.getState().userId;

async function readAll() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const stored = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return stored
    .filter(Boolean)
    .map((text) => JSON.parse(text))
    .sort((a, b) => a.position - b.position);
}

async function erase({ clientId, photo }) {
  await AsyncStorage.removeItem(PREFIX + clientId);
  if (photo) dropPhoto(photo);
}

export async function readOutbox() {
  const messages = (await readAll()).filter(isMine);
  useOutbox.setState({ messages });
  return messages;
}

/** Erases what anyone but the signed-in user left on this device. For a guest, that is all. */
export async function eraseOthersMessages() {
  await Promise.all((await readAll()).filter((message) => !isMine(message)).map(erase));
  await readOutbox();
}

export async function storeMessage(message) {
  if (!isMine(message)) return;
  await AsyncStorage.setItem(PREFIX + message.clientId, JSON.stringify(message));
  await readOutbox();
}

export async function removeMessage(message) {
  await erase(message);
  await readOutbox();
}

/** Resolves once the message is in storage, and rejects if there is no room for it. */
export async function queueMessage({ body, photoUri }) {
  const { userId } = useSession.getState();
  const clientId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  const last = (await readOutbox()).at(-1);
  await storeMessage({
    userId,
    clientId,
    position: (last?.position ?? 0) + 1,
    body,
    photo: photoUri && (await keepPhoto(photoUri, clientId)),
    refusal: null,
    createdAt: new Date(serverNow()).toISOString(),
  });
}
