import { api } from "../../api";
import { refreshSubscriptions } from "../subscriptions/subscriptions";
import useAction from "../useAction";
import { useServerQuery } from "../useServerQuery";

const OPTIONS = {
  offlineMessage: "Return notice needs a connection. Reconnect and try again.",
  onSuccess: refreshSubscriptions,
  // The day may have turned, or the call got through though its answer did not.
  onError: () => void refreshSubscriptions(),
};

/** The actions that give and cancel return notice. */
export function useNotice({ id }) {
  return {
    give: useAction((returnDate) => api.giveNotice(id, returnDate), OPTIONS),
    cancel: useAction(() => api.cancelNotice(id), OPTIONS),
  };
}

/** The bills still to come if the car goes back on `returnDate`, as the server works them out. */
export function useReturnQuote({ id, nextChargeDate, today }, returnDate) {
  return useServerQuery({
    key: ["return-quote", id, returnDate, nextChargeDate, today],
    queryFn: async () => (await api.getReturnQuote(id, returnDate)).bills,
  });
}
