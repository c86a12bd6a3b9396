import { api } from "../../api";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { acceptUser, currentUser } from "../../stores/user";
import useAction from "../useAction";
import { useServerQuery } from "../useServerQuery";

async function fetchMe() {
  const user = await api.getMe();
  return acceptUser(user) ? user : (currentUser() ?? user);
}

/** Asks again now, for after a call that changes the user, such as a scan or a driver link. */
export const refreshMe = () => refreshQueries(accountKey("me"));

/** The query for the signed-in User. Its `data` is undefined for a guest. */
export function useMe(options) {
  return useServerQuery({
    key: ["me"],
    queryFn: fetchMe,
    persist: true,
    staleTime: 10_000,
    refetchOnWindowFocus: "always",
    ...options,
  });
}

/** `run(name, value)` saves one of the user's two switches. */
export function useNotificationSettings() {
  return useAction((name, value) => api.updateMe({ [name]: value }), {
    tapKey: (name) => name,
    offlineMessage: "Changing a setting needs a connection.",
    onSuccess: acceptUser,
  });
}
