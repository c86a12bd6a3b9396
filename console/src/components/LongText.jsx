import { Stack, Text, Title } from "@mantine/core";
import { Fragment } from "react";
import { contractParagraphs } from "../../../rules/contract-text.js";

/** A contract or terms, laid out as the app and the PDF do, or `asWritten` to copy from. */
export default function LongText({ label, text, height = 360, asWritten }) {
  const paragraphs = asWritten ? [{ body: text }] : contractParagraphs(text);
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
      {paragraphs.map(({ heading, body }, index) => (
        <Fragment key={index}>
          {heading && <Title order={3}>{heading}</Title>}
          {body && <Text className="as-typed">{body}</Text>}
        </Fragment>
      ))}
    </Stack>
  );
}
