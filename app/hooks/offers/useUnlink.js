import { api } from "../../api";
import UnlinkEffects from "../../components/offers/UnlinkEffects";
import { useDialog } from "../../context/DialogContext";
import useAction from "../useAction";
import { withLinkAnswer } from "./useDriverLink";

/** `run()` says exactly what unlinking would change, and unlinks if the user agrees. */
export default function useUnlink(partnerName) {
  const dialog = useDialog();

  async function unlink() {
    const preview = await api.previewUnlink();
    const agreed = await dialog.confirm({
      icon: "unlink-outline",
      title: `Unlink ${partnerName}?`,
      content: <UnlinkEffects preview={preview} partnerName={partnerName} />,
      confirmLabel: "Unlink my account",
      cancelLabel: "Keep it linked",
      danger: true,
    });
    if (agreed) await withLinkAnswer(api.unlinkDriver);
  }

  return useAction(unlink, {
    errorTitle: "We couldn't unlink",
    offlineMessage: "Unlinking needs a connection. Reconnect and try again.",
  });
}
