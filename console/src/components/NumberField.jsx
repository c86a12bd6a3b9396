import { NumberInput } from "@mantine/core";

const KINDS = {
  whole: { allowDecimal: false, thousandSeparator: "," },
  plain: { allowDecimal: false },
  money: {
    leftSection: "$",
    decimalScale: 2,
    thousandSeparator: ",",
    allowedDecimalSeparators: ["."],
  },
  percent: { rightSection: "%", decimalScale: 2 },
  degrees: { allowNegative: true },
};

/** A form's number, null while empty. Money is typed in dollars and held in cents. */
export default function NumberField({ form, name, kind = "whole", ...props }) {
  const { value, error } = form.getInputProps(name);
  const isMoney = kind === "money";
  function handleChange({ floatValue = null }) {
    const cents = floatValue === null ? null : Math.round(floatValue * 100);
    form.setFieldValue(name, isMoney ? cents : floatValue);
  }
  return (
    <NumberInput
      hideControls
      allowNegative={false}
      {...KINDS[kind]}
      defaultValue={value === null ? "" : value / (isMoney ? 100 : 1)}
      error={error}
      onValueChange={handleChange}
      {...props}
    />
  );
}
