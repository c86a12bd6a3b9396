import { TextInput } from "@mantine/core";
import { useState } from "react";
import { BadValue } from "../../../rules/typed-values.js";
import { NUMBER_KINDS } from "../utils/numberKinds.js";

/**
 * A form's number, null while empty. Money is typed in dollars and held in cents. Every key that is
 * pressed stays: text that is no number is held as text, which rules and the server refuse.
 */
export default function NumberField({ form, name, kind = "whole", error: refusal, ...props }) {
  const { read, show, ...look } = NUMBER_KINDS[kind];
  const { value, error } = form.getInputProps(name);
  const [typed, setTyped] = useState("");

  function valueOf(text) {
    const number = text.trim() ? read(text.normalize("NFKC").trim()) : null;
    return number instanceof BadValue ? text : number;
  }
  function handleChange({ target }) {
    setTyped(target.value);
    form.setFieldValue(name, valueOf(target.value));
  }

  const isText = typeof value === "string";
  const tidy = isText ? value : value === null ? "" : show(value);
  const problem = refusal ?? error;
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      {...look}
      value={valueOf(typed) === value ? typed : tidy}
      error={problem && isText ? read(value.normalize("NFKC").trim()).message : problem}
      onChange={handleChange}
      onBlur={() => setTyped("")}
      {...props}
    />
  );
}
