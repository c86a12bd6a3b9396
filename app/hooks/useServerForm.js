import { useForm } from "react-hook-form";
import useAction from "./useAction";

/**
 * A form that `send(values)` submits. The server's complaints land beside their fields, by
 * `error.fields` or by `fieldForCode`, such as { email_taken: "email" }. Any other is `error`.
 */
export default function useServerForm({ defaultValues, send, fieldForCode = {}, ...options }) {
  const form = useForm({ defaultValues, mode: "onTouched" });

  function complaintsIn(error) {
    const field = fieldForCode[error.code];
    const complaints = field ? [[field, error.message]] : Object.entries(error.fields ?? {});
    return complaints.filter(([name]) => name in defaultValues);
  }

  const action = useAction(send, {
    ...options,
    inline: true,
    onError(error, values) {
      complaintsIn(error).forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      return options.onError?.(error, values);
    },
  });

  return {
    form,
    control: form.control,
    submit: () => form.handleSubmit((values) => action.run(values))(),
    busy: action.busy,
    clearError: action.reset,
    error: action.error && complaintsIn(action.error).length === 0 ? action.error : null,
  };
}
