import { useState } from "react";
import { api } from "../../api";
import { acceptUser } from "../../stores/user";
import useServerForm from "../useServerForm";

const detailsOf = ({ name, phone }) => ({ name, phone });

/** The form for the user's name and phone. `saved` is true from a save until the next edit. */
export default function useDetailsForm(user) {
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
