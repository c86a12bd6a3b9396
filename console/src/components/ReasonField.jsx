import { Textarea } from "@mantine/core";
import { isNotEmpty } from "@mantine/form";

export const reasonRule = isNotEmpty("Give the reason.");

export default function ReasonField({ form, ...props }) {
  return (
    <Textarea
      label="Reason"
      description="The customer reads this, and it stays on record."
      rows={2}
      {...form.getInputProps("reason")}
      {...props}
    />
  );
}
