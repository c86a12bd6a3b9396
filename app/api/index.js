import { SERVER_ORIGIN } from "../constants/server";
import { noteContact } from "../stores/connection";
import { expireSession, useSession } from "../stores/session";
import { createClient } from "./client";
import { readImage } from "./readImage";

const getToken = () => useSession.getState().token;

export const api = createClient({
  origin: SERVER_ORIGIN,
  getToken,
  onSessionEnd: expireSession,
  onContact: noteContact,
  readImage,
});

/** An expo-image `source` for a private upload. */
export const uploadSource = (ref) => ({
  uri: `${SERVER_ORIGIN}/api/uploads/${ref}`,
  headers: { authorization: `Bearer ${getToken()}` },
});
