import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDialog } from "../context/DialogContext";
import { useSession } from "../stores/session";

/**
 * While `unsaved`, leaving the screen first asks `question`: the options of a confirm dialog.
 * Answers `mayLeave()`, which asks the same for a way out that stays on the screen.
 */
export default function useLeaveGuard(unsaved, question) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const mayLeave = async () =>
    !unsaved || dialog.confirm({ confirmLabel: "Leave", cancelLabel: "Stay", ...question });

  usePreventRemove(unsaved, async ({ data }) => {
    const signedOut = !useSession.getState().userId;
    if (signedOut || (await mayLeave())) navigation.dispatch(data.action);
  });
  return mayLeave;
}
