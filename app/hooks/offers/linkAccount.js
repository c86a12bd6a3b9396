import { api } from "../../api";
import { refreshMe } from "../account/useMe";
import { withLinkAnswer } from "./useDriverLink";

export const LINK_OFFLINE = "Linking needs a connection. Reconnect and try again.";

export async function linkAccount(credentials) {
  try {
    return await withLinkAnswer(() => api.linkDriver(credentials));
  } catch (error) {
    // With no answer, the link may have been made all the same.
    if (error.status === 0) refreshMe();
    throw error;
  }
}
