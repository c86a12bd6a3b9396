import { Box, Text } from "@mantine/core";
import TextLink from "./TextLink.jsx";

/** A table cell's value over a quieter line. With `to`, the value is a link. */
export default function TwoLines({ to, children, under, ...props }) {
  return (
    <Box {...props}>
      {to ? (
        <TextLink to={to} c="inherit" display="block" className="as-typed">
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
    </Box>
  );
}
