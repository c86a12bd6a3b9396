import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { goTo } from "../../navigation/navigate";
import { useSignedIn } from "../../stores/session";

/**
 * Wraps an action that needs an account. A guest is asked to sign in, and the action then runs
 * with the same arguments. Call it in the screen itself, which stays mounted meanwhile.
 * `reason` picks the sign-in page's wording: "start", "save", "waitlist" or "link".
 */
export default function useWithAccount(action, reason) {
  const signedIn = useSignedIn();
  const focused = useIsFocused();
  const waiting = useRef(null);

  useEffect(() => {
    if (!waiting.current) return;
    if (!focused) waiting.current.left = true;
    else if (waiting.current.left) {
      const { args } = waiting.current;
      waiting.current = null;
      if (signedIn) action(...args);
    }
  });

  return (...args) => {
    if (signedIn) return action(...args);
    waiting.current = { args, left: false };
    return goTo("SignIn", { reason });
  };
}
