import { goTo } from "../../routing/navigate";
import Button from "../Button";
import Notice from "../Notice";

const PROBLEMS = {
  partner_rejected: (partner) => ({
    icon: "key-outline",
    title: "That email and password don't match",
    message: `Use the ones for your ${partner} driver account, which may differ from yours here. If you forgot the password, reset it with ${partner}.`,
  }),
  consent_denied: (partner) => ({
    icon: "hand-left-outline",
    title: "You didn't give access",
    message: `Nothing was shared. To get driver prices, try again and choose Allow on the ${partner} page.`,
  }),
  consent_expired: (partner) => ({
    icon: "time-outline",
    title: "That sign-in has expired",
    message: `A ${partner} sign-in works once, for a few minutes. Please start it again.`,
  }),
  driver_ineligible: (partner) => ({
    icon: "person-remove-outline",
    title: "This isn't an active driver account",
    message: `Ask ${partner} to activate it, then link again. You can start any car at its standard price meanwhile.`,
  }),
  partner_account_in_use: (partner) => ({
    icon: "people-outline",
    title: "This driver account is already in use",
    message: `A ${partner} account gives one person driver prices. If it's yours, our team can free it.`,
    support: true,
  }),
  partner_unavailable: (partner) => ({
    icon: "cloud-offline-outline",
    title: `${partner} isn't answering`,
    message: "The trouble is on their side, and nothing has changed. Try again in a few minutes.",
  }),
  partner_set_up: (partner) => ({
    icon: "construct-outline",
    title: "We can't link accounts just now",
    message: `Our connection to ${partner} needs fixing. The fault is ours, and nothing has changed. Our team can tell you when it works.`,
    support: true,
  }),
  unknown_outcome: () => ({
    icon: "hourglass-outline",
    title: "We're checking your link",
    message: "No answer came. If it was made, your driver prices appear as soon as we know.",
  }),
};

/** What went wrong with linking and what to do next, for an error of any kind. */
export function describeLinkProblem({ code, message, extras }, partnerName) {
  const describe = PROBLEMS[extras?.reason ?? code];
  return describe?.(partnerName) ?? { icon: "alert-circle", title: "We couldn't link", message };
}

export const SUPPORT_ACTION = { label: "Chat with support", onPress: () => goTo("Chat") };

/** `onLeave` runs before its button opens another screen. */
export default function LinkProblem({ error, partnerName, onLeave }) {
  if (!error) return null;
  const { support, ...problem } = describeLinkProblem(error, partnerName);

  function handleSupport() {
    onLeave?.();
    SUPPORT_ACTION.onPress();
  }

  return (
    <Notice tone="failed" {...problem}>
      {support && <Button small variant="outline" {...SUPPORT_ACTION} onPress={handleSupport} />}
    </Notice>
  );
}
