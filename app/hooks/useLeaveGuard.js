import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDialog } from "../context/DialogContext";
import { useSession } from "../stores/session";

/** While `unsaved`, leaving the screen first asks `question`: the options of a confirm dialog. */
export default function useLeaveGuard(unsaved, question) {
  const navigation = useNavigation();
  const dialog = useDialog();
  usePreventRemove(unsaved, async ({ data }) => {
    const signedOut = !useSession.getState().userId;
    const leaves =
      signedOut ||
      (await dialog.confirm({ confirmLabel: "Leave", cancelLabel: "Stay", ...question }));
    if (leaves) navigation.dispatch(data.action);
  });
}
