import { useState } from "react";
import { api } from "../../api";
import { openSession } from "../../stores/user";
import useServerForm from "../useServerForm";

/** Two steps in one form: ask for a code, then send it with the new password. */
export default function usePasswordReset({ onSignedIn }) {
  const [sentTo, setSentTo] = useState(null);

  const reset = useServerForm({
    defaultValues: { email: "", code: "", password: "" },
    fieldForCode: { bad_code: "code" },
    async send({ email, code, password }) {
      if (!sentTo) {
        await api.requestPasswordReset({ email: email.trim() });
        setSentTo(email.trim());
        return;
      }
      const session = await api.confirmPasswordReset({ email: sentTo, code, password });
      await openSession(session);
      await onSignedIn(session.user);
    },
  });

  return { ...reset, sentTo, startOver: () => setSentTo(null) };
}
