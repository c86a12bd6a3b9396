import { useState } from "react";
import { Keyboard } from "react-native";
import useServerForm from "../useServerForm";
import { LINK_OFFLINE, linkAccount } from "./linkAccount";

/** The form for the partner's email and password, and whether its sheet is open. */
export default function usePasswordLink() {
  const [visible, setVisible] = useState(false);
  const { form, clearError, ...submission } = useServerForm({
    defaultValues: { email: "", password: "" },
    send: linkAccount,
    offlineMessage: LINK_OFFLINE,
    // On a small phone the keyboard would hide the reason.
    onError: ({ code }) => code !== "invalid" && Keyboard.dismiss(),
  });

  function open() {
    clearError();
    form.clearErrors();
    setVisible(true);
  }

  return { ...submission, form, visible, open, close: () => setVisible(false) };
}
