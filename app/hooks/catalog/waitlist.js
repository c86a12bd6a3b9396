import { api } from "../../api";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { useWithAccount } from "../accounts/session";
import useAction from "../useAction";
import { useServerQuery } from "../useServerQuery";

const OPTIONS = {
  onSuccess: () => refreshQueries(accountKey("waitlist")),
  offlineMessage: "Changing the waitlist needs a connection.",
};

/** `join` takes `{ marketId }`, or `{ marketId: null, area }`; `leave` takes one of `entries`. */
export function useWaitlist() {
  const { data: entries = [] } = useServerQuery({
    key: ["waitlist"],
    queryFn: async () => (await api.listWaitlist()).items,
    persist: true,
  });
  const join = useAction((place) => api.joinWaitlist(place), OPTIONS);
  const leave = useAction(({ id }) => api.leaveWaitlist(id), OPTIONS);
  return { entries, join: useWithAccount(join.run, "waitlist"), leave: leave.run };
}
