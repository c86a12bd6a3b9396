// Apart from me.js and session.js, which would bring the form library into the first download.
import { useState } from "react";
import { cleanEmail } from "../../../rules/typed-text";
import { api } from "../../api";
import { useDeviceMarket } from "../../stores/market";
import { useSignInDetour } from "../../stores/signInDetour";
import { acceptUser, openSession } from "../../stores/user";
import useServerForm from "../useServerForm";

/** One form for both ways in, so that switching between them keeps what was typed. */
export function useSignIn({ signingUp, onSignedIn }) {
  return useServerForm({
    defaultValues: { name: "", email: "", password: "", phone: "" },
    fieldForCode: { email_taken: "email" },
    offlineMessage: "You're offline. Signing in needs a connection.",
    send: ({ name, email, password, phone }) =>
      signingUp
        ? api.signUp({
            name,
            email,
            password,
            phone: phone.trim() || undefined,
            marketId: useDeviceMarket.getState().marketId ?? undefined,
          })
        : api.signIn({ email, password }),
    async onSuccess(session) {
      await openSession(session);
      await onSignedIn(session.user);
    },
  });
}

/** Two steps in one form: ask for a code, then send it with the new password. */
export function usePasswordReset({ onSignedIn }) {
  const sentTo = useSignInDetour((detour) => detour.codeSentTo);
  const setSentTo = (codeSentTo) => useSignInDetour.setState({ codeSentTo });

  const reset = useServerForm({
    defaultValues: { email: sentTo ?? "", code: "", password: "" },
    fieldForCode: { bad_code: "code" },
    async send({ email, code, password }) {
      if (!sentTo) {
        await api.requestPasswordReset({ email });
        setSentTo(cleanEmail(email));
        return;
      }
      const session = await api.confirmPasswordReset({ email: sentTo, code, password });
      await openSession(session);
      await onSignedIn(session.user);
    },
  });

  return { ...reset, sentTo, startOver: () => setSentTo(null) };
}

const detailsOf = ({ name, phone }) => ({ name, phone });

/** The form for the user's name and phone. `saved` is true from a save until the next edit. */
export function useDetailsForm(user) {
  const [saved, setSaved] = useState(false);
  const details = useServerForm({
    defaultValues: detailsOf(user),
    send: (values) => api.updateMe(values),
    offlineMessage: "Saving your details needs a connection.",
    onSuccess(changed) {
      acceptUser(changed);
      details.form.reset(detailsOf(changed));
      setSaved(true);
    },
  });
  const { isDirty } = details.form.formState;
  return { ...details, unsaved: isDirty, saved: saved && !isDirty && !details.error };
}
