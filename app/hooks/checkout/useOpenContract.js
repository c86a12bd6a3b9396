import { api } from "../../api";
import { openDocument } from "../../utils/openDocument";
import useAction from "../useAction";

/** `run(subscriptionId)` opens the signed PDF. */
export default function useOpenContract() {
  return useAction((id) => openDocument(async () => (await api.createContractLink(id)).url), {
    errorTitle: "We couldn't open your contract",
    offlineMessage: "Opening your contract needs a connection. Reconnect and try again.",
  });
}
