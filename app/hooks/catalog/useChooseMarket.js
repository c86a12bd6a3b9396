import { api } from "../../api";
import { useDeviceMarket } from "../../stores/market";
import { useSignedIn } from "../../stores/session";
import { acceptUser, currentUser } from "../../stores/user";
import useAction from "../useAction";

/** `choose(marketId)` remembers it on the device and, for a user, with their account. */
export default function useChooseMarket(onChosen) {
  const signedIn = useSignedIn();

  function finish(marketId) {
    useDeviceMarket.setState({ marketId });
    onChosen(marketId);
  }

  const save = useAction((marketId) => api.updateMe({ marketId }), {
    offlineMessage: "Changing your city needs a connection.",
    onSuccess(user) {
      acceptUser(user);
      finish(user.marketId);
    },
  });

  return (marketId) =>
    signedIn && currentUser()?.marketId !== marketId ? save.run(marketId) : finish(marketId);
}
