import { api } from "../../api";
import { useDeviceMarket } from "../../stores/market";
import { openSession } from "../../stores/user";
import useServerForm from "../useServerForm";

/** One form for both ways in, so that switching between them keeps what was typed. */
export default function useSignIn({ signingUp, onSignedIn }) {
  return useServerForm({
    defaultValues: { name: "", email: "", password: "", phone: "" },
    fieldForCode: { email_taken: "email" },
    offlineMessage: "You're offline. Signing in needs a connection.",
    send: ({ name, email, password, phone }) =>
      signingUp
        ? api.signUp({
            name,
            email: email.trim(),
            password,
            phone: phone.trim() || undefined,
            marketId: useDeviceMarket.getState().marketId ?? undefined,
          })
        : api.signIn({ email: email.trim(), password }),
    async onSuccess(session) {
      await openSession(session);
      await onSignedIn(session.user);
    },
  });
}
