import { Stack, Text, Title } from "@mantine/core";

/** A contract or terms, as plain text: blank lines part paragraphs, and "# " starts a heading. */
export default function LongText({ label, text, height = 360 }) {
  return (
    <Stack
      className="inset"
      gap="sm"
      mah={height}
      style={{ overflowY: "auto" }}
      tabIndex={0}
      role="group"
      aria-label={label}
    >
      {text.split(/\n{2,}/).map((paragraph, index) =>
        /^# .*$/.test(paragraph) ? (
          <Title key={index} order={3}>
            {paragraph.slice(2)}
          </Title>
        ) : (
          <Text key={index} className="as-typed">
            {paragraph}
          </Text>
        ),
      )}
    </Stack>
  );
}
