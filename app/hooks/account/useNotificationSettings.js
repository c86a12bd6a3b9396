import { api } from "../../api";
import { acceptUser } from "../../stores/user";
import useAction from "../useAction";

/** `run(name, value)` saves one of the user's two switches. */
export default function useNotificationSettings() {
  return useAction((name, value) => api.updateMe({ [name]: value }), {
    tapKey: (name) => name,
    offlineMessage: "Changing a setting needs a connection.",
    onSuccess: acceptUser,
  });
}
