import { api } from "../../api";
import { refreshSubscriptions } from "../subscriptions/useCurrentSubscription";
import useAction from "../useAction";

const OPTIONS = {
  offlineMessage: "Return notice needs a connection. Reconnect and try again.",
  onSuccess: refreshSubscriptions,
  // The day may have turned, or the call got through though its answer did not.
  onError: () => void refreshSubscriptions(),
};

/** The actions that give and cancel return notice. */
export default function useNotice({ id }) {
  return {
    give: useAction((returnDate) => api.giveNotice(id, returnDate), OPTIONS),
    cancel: useAction(() => api.cancelNotice(id), OPTIONS),
  };
}
