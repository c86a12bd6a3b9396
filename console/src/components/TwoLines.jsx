import { Text } from "@mantine/core";
import TextLink from "./TextLink.jsx";

/** A table cell's value over a quieter line. With `to`, the value is a link. */
export default function TwoLines({ to, children, under }) {
  return (
    <div>
      {to ? (
        <TextLink to={to} c="inherit" lineClamp={2} className="as-typed">
          {children}
        </TextLink>
      ) : (
        <Text fw={600}>{children}</Text>
      )}
      {under && (
        <Text size="xs" c="dimmed" className="as-typed">
          {under}
        </Text>
      )}
    </div>
  );
}
