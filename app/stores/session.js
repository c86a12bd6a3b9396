import { create } from "zustand";
import { deleteSecret, readSecret, watchSecret, writeSecret } from "../utils/secrets";

const KEY = "session";
const GUEST = { token: null, userId: null, linkRevision: 0 };

/** Who is looking. `expired` is true when the server, not the user, ended the last session. */
export const useSession = create(() => ({ ...GUEST, expired: false }));

export const useSignedIn = () => useSession((session) => session.userId !== null);

/** Calls back, with the next user's id or null, whenever a signed-in user stops being the viewer. */
export const watchUserLeaving = (onLeft) =>
  useSession.subscribe(({ userId }, before) => {
    if (before.userId && userId !== before.userId) onLeft(userId);
  });

export async function restoreSession() {
  // A keychain entry that cannot be read, as after a restore to a new phone, means signing in again.
  const stored = await readSecret(KEY).catch(() => null);
  useSession.setState(stored ? JSON.parse(stored) : GUEST);
}

export const followOtherTabs = () => watchSecret(KEY, restoreSession);

export function saveSession({ token, userId, linkRevision }) {
  useSession.setState({ token, userId, linkRevision, expired: false });
  return writeSecret(KEY, JSON.stringify({ token, userId, linkRevision }));
}

export function clearSession({ expired = false } = {}) {
  useSession.setState({ ...GUEST, expired });
  return deleteSecret(KEY);
}

/** A late 401 for an earlier token must not sign out whoever is here now. */
export function expireSession(token) {
  if (token === useSession.getState().token) clearSession({ expired: true });
}
