import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { goTo } from "../../navigation/navigate";
import { eraseOthersMessages, readOutbox } from "../../stores/outbox";
import { clearSession } from "../../stores/session";
import { countOf } from "../../utils/format";
import useAction from "../useAction";
import endSession from "./signOut";

const NEXT_STEPS = {
  subscription_active: { confirmLabel: "Go to My Car", screen: "MyCar" },
  balance_due: { confirmLabel: "Go to Payments", screen: "Payments" },
};

/** Signing out and deleting the account. Neither leaves an unsent message on the device. */
export default function useLeaveAccount() {
  const dialog = useDialog();

  async function signOut() {
    const unsent = (await readOutbox()).length;
    const sure =
      unsent === 0 ||
      (await dialog.confirm({
        icon: "chatbubble-outline",
        title: `Discard ${countOf(unsent, "unsent message")}?`,
        message: "Signing out removes what has not reached support yet.",
        confirmLabel: "Discard and sign out",
        danger: true,
      }));
    if (!sure) return;
    await endSession();
    await eraseOthersMessages();
  }

  const deletion = useAction(() => api.deleteMe(), {
    errorTitle: "Your account was not deleted",
    offlineMessage: "Deleting your account needs a connection.",
    async onSuccess() {
      await clearSession();
      await eraseOthersMessages();
      dialog.alert({ icon: "checkmark-circle-outline", title: "Your account is deleted" });
    },
    async onError({ code, message }) {
      if (!NEXT_STEPS[code]) return false;
      const { confirmLabel, screen } = NEXT_STEPS[code];
      const title = "We can't delete your account yet";
      if (await dialog.confirm({ title, message, confirmLabel, cancelLabel: "Close" }))
        goTo(screen);
      return true;
    },
  });

  async function deleteAccount() {
    const sure = await dialog.confirm({
      icon: "trash-outline",
      title: "Delete your account?",
      message:
        "This erases your profile, license, chat, saved cars and driver link for good, and releases a car on hold. We keep signed contracts and payment records, but you won't be able to open them.",
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
      danger: true,
    });
    if (sure) await deletion.run();
  }

  return { signOut, deleteAccount, deleting: deletion.busy };
}
