import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { api } from "../../api";
import { visitConsentPage } from "../../routing/consentPage";
import { resetTo } from "../../routing/navigate";
import { refreshMe, useMe } from "../accounts/me";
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

  function close() {
    form.resetField("password");
    setVisible(false);
  }

  return { ...submission, form, visible, open, close };
}

const fetchUrl = async (returnTo) => (await api.startDriverConsent(returnTo)).url;

/** `run()` opens the partner's consent page. Its answer arrives at the DriverLinkReturn screen. */
export function useConsentLink() {
  return useAction(() => visitConsentPage(fetchUrl), {
    inline: true,
    offlineMessage: LINK_OFFLINE,
  });
}

const OUTCOMES = [
  "consent_expired",
  "driver_ineligible",
  "partner_account_in_use",
  "partner_set_up",
  "partner_unavailable",
];

// The errors of OAuth 2.0 that a consent page sends back, and our own. The address is anyone's to
// write, so nothing from it is ever shown.
const PROBLEM_CODES = new Map([
  ["access_denied", "consent_denied"],
  ...OUTCOMES.map((code) => [code, code]),
]);

/**
 * Redeems the partner's answer once. Answers the problem, or null while it is on its way. A refusal
 * takes the spent answer's place in the address, so that a reload or Back shows it again.
 */
export function useConsentAnswer({ code, state, error }, navigation) {
  const link = useAction(linkAccount, {
    inline: true,
    offlineMessage: LINK_OFFLINE,
    onError(refusal) {
      const outcome = refusal.extras?.reason ?? refusal.code;
      if (!OUTCOMES.includes(outcome)) return;
      navigation.setParams({ code: undefined, state: undefined, error: outcome });
    },
  });
  // Also when this answer was redeemed before a reload, or its reply was lost.
  const linked = useMe().data?.driverLinked;
  const done = linked && !link.busy;
  const redeemed = useRef(null);
  const granted = Boolean(code && state) && !error;

  useEffect(() => {
    if (!granted || redeemed.current === state) return;
    redeemed.current = state;
    link.run({ code, state });
  });

  useEffect(() => {
    if (done) resetTo("Offers");
  }, [done]);

  if (done) return null;
  if (granted) return link.error;
  return { code: PROBLEM_CODES.get(error ?? "consent_expired") ?? "partner_unavailable" };
}
