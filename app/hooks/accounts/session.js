import { useIsFocused, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { api } from "../../api";
import { useDialog } from "../../context/DialogContext";
import { goTo, resetTo } from "../../routing/navigate";
import { eraseOthersMessages, readOutbox } from "../../stores/outbox";
import { clearSession, useSignedIn, watchUserLeaving } from "../../stores/session";
import { useSignInDetour } from "../../stores/signInDetour";
import { countOf } from "../../utils/format";
import useAction from "../useAction";
import { useMe } from "./me";

/**
 * Wraps an action that needs an account. A guest is asked to sign in, and the action then runs
 * with the same arguments, which must be plain data, when its screen shows again.
 * `reason` picks the sign-in page's wording: "start", "save", "waitlist" or "link".
 * `name` tells apart two actions of one screen that share a reason.
 */
export function useWithAccount(action, reason, name = reason) {
  const signedIn = useSignedIn();
  const focused = useIsFocused();
  const id = `${useRoute().key} ${name}`;

  const carryOn = useEffectEvent(() => {
    const { waiting } = useSignInDetour.getState();
    if (waiting?.id !== id) return;
    useSignInDetour.setState({ waiting: null });
    if (signedIn) action(...waiting.args);
  });
  useEffect(() => {
    if (focused) carryOn();
  }, [focused]);

  return (...args) => {
    if (signedIn) return action(...args);
    useSignInDetour.setState({ waiting: { id, args } });
    return goTo("SignIn", { reason });
  };
}

const POLL_MS = 15_000;

/** Keeps the user fresh, and leaves none of their screens behind when their session ends. */
export function useSessionWatch() {
  useMe({ refetchInterval: POLL_MS });

  useEffect(() => watchUserLeaving((nextId) => resetTo(nextId ? "Browse" : "Welcome")), []);
}

/** Always works. Offline, the device forgets the token and the server lets it expire. */
export function endSession() {
  api.signOut().catch(() => {});
  return clearSession();
}

const NEXT_STEPS = {
  subscription_active: { confirmLabel: "Go to My Car", screen: "MyCar" },
  balance_due: { confirmLabel: "Go to Payments", screen: "Payments" },
};

/** Signing out and deleting the account. Neither leaves an unsent message on the device. */
export function useLeaveAccount() {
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
        "This erases your profile, license, chat, saved cars and driver link for good, and releases a car on hold. We keep signed contracts and payment records, but you won't be able to open them. We also keep a one-way fingerprint of your license, so that our decisions about it still apply to a new account.",
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
      danger: true,
    });
    if (sure) await deletion.run();
  }

  return { signOut, deleteAccount, deleting: deletion.busy };
}
