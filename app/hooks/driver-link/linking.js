import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { api } from "../../api";
import { visitConsentPage } from "../../routing/consentPage";
import { resetTo } from "../../routing/navigate";
import { refreshMe } from "../accounts/me";
import useAction from "../useAction";
import useServerForm from "../useServerForm";
import { withLinkAnswer } from "./link";

export const LINK_OFFLINE = "Linking needs a connection. Reconnect and try again.";

export async function linkAccount(credentials) {
  try {
    return await withLinkAnswer(() => api.linkDriver(credentials));
  } catch (error) {
    // With no answer, the link may have been made all the same.
    if (error.status === 0) refreshMe();
    throw error;
  }
}

/** The form for the partner's email and password, and whether its sheet is open. */
export function usePasswordLink() {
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

const fetchUrl = async (returnTo) => (await api.startDriverConsent(returnTo)).url;

/** `run()` opens the partner's consent page. Its answer arrives at the DriverLinkReturn screen. */
export function useConsentLink() {
  return useAction(() => visitConsentPage(fetchUrl), {
    inline: true,
    offlineMessage: LINK_OFFLINE,
  });
}

// The errors of OAuth 2.0 that a consent page sends back, and our own. The address is anyone's to
// write, so nothing from it is ever shown.
const PROBLEM_CODES = new Map([
  ["access_denied", "consent_denied"],
  ["consent_expired", "consent_expired"],
]);

/** Redeems the partner's answer once. Answers the problem, or null while it is on its way. */
export function useConsentAnswer({ code, state, error }) {
  const link = useAction(linkAccount, {
    inline: true,
    offlineMessage: LINK_OFFLINE,
    onSuccess: () => resetTo("Offers"),
  });
  const redeemed = useRef(null);
  const granted = Boolean(code && state) && !error;

  useEffect(() => {
    if (!granted || redeemed.current === state) return;
    redeemed.current = state;
    link.run({ code, state });
  });

  if (granted) return link.error;
  return { code: PROBLEM_CODES.get(error ?? "consent_expired") ?? "partner_unavailable" };
}
