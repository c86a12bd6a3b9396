import { Button } from "@mantine/core";

/** A button that every row of a list has. `of` tells a screen reader which row's it is. */
export default function RowButton({ label, of, ...props }) {
  return (
    <Button variant="light" flex="none" aria-label={`${label} ${of}`} {...props}>
      {label}
    </Button>
  );
}
