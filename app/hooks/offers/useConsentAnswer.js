import { useEffect, useRef } from "react";
import { resetTo } from "../../navigation/navigate";
import useAction from "../useAction";
import { LINK_OFFLINE, linkAccount } from "./linkAccount";

// The errors of OAuth 2.0 that a consent page sends back, and our own. The address is anyone's to
// write, so nothing from it is ever shown.
const PROBLEM_CODES = new Map([
  ["access_denied", "consent_denied"],
  ["consent_expired", "consent_expired"],
]);

/** Redeems the partner's answer once. Answers the problem, or null while it is on its way. */
export default function useConsentAnswer({ code, state, error }) {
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
