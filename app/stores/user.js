import { queryClient } from "./queryCache";
import { accountKey } from "./queryKeys";
import { saveSession, useSession } from "./session";

/** The signed-in User as last heard, for code that runs outside a render. */
export const currentUser = () => queryClient.getQueryData(accountKey("me"));

/** Takes a User from the server, unless it is someone else or predates a change of driver link. */
export function acceptUser(user) {
  const session = useSession.getState();
  if (user.id !== session.userId || user.linkRevision < session.linkRevision) return false;
  queryClient.setQueryData(accountKey("me"), user);
  if (user.linkRevision > session.linkRevision) {
    saveSession({ ...session, linkRevision: user.linkRevision });
  }
  return true;
}

export async function openSession({ token, user }) {
  const saved = saveSession({ token, userId: user.id, linkRevision: user.linkRevision });
  acceptUser(user);
  await saved;
}
