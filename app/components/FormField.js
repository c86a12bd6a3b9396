import { useController } from "react-hook-form";
import { FIELDS, fieldError } from "../../rules/fields";
import TextField from "./TextField";

const KEYBOARDS = {
  name: { icon: "person-outline", autoComplete: "name", autoCapitalize: "words" },
  email: {
    icon: "mail-outline",
    autoComplete: "email",
    inputMode: "email",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  password: { icon: "lock-closed-outline", secret: true },
  phone: { icon: "call-outline", autoComplete: "tel", inputMode: "tel" },
  street: { icon: "home-outline", autoComplete: "street-address", autoCapitalize: "words" },
  city: { autoCapitalize: "words" },
  zip: { autoComplete: "postal-code", inputMode: "numeric" },
  resetCode: { icon: "keypad-outline", autoComplete: "one-time-code", inputMode: "numeric" },
};

/**
 * A TextField in a form. It is checked by its `rule` in rules/fields.js (by default the one of its
 * `name`), or by `validate`, which returns a message for a bad value.
 */
export default function FormField({ control, name, rule = name, validate, ...props }) {
  const check = validate ?? ((value) => (rule in FIELDS ? fieldError(rule, value) : undefined));
  const { field, fieldState } = useController({ control, name, rules: { validate: check } });
  return (
    <TextField
      {...KEYBOARDS[rule]}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      // Passing through an empty field is not a mistake yet.
      onBlur={field.value ? field.onBlur : undefined}
      {...props}
    />
  );
}
