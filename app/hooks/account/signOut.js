import { api } from "../../api";
import { clearSession } from "../../stores/session";

/** Always works. Offline, the device forgets the token and the server lets it expire. */
export default function signOut() {
  api.signOut().catch(() => {});
  return clearSession();
}
