import { Button, Group, Textarea } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { post } from "../api/client.js";
import askFirst from "./askFirst.jsx";
import Card from "./Card.jsx";
import LeaveGuard from "./LeaveGuard.jsx";
import LongText from "./LongText.jsx";
import StaleNotice from "./StaleNotice.jsx";

/** Edits `draft`: its `text`, the text it `began` as, and the `termsVersion` last seen in force. */
export default function TermsEditor({ draft, inForce, onChange, onClose }) {
  const isStale =
    Number(inForce?.termsVersion) > Number(draft.termsVersion) &&
    inForce.text !== draft.text.trim();
  const isChanged = draft.text !== draft.began;
  const form = useForm({
    initialValues: { text: draft.text },
    initialDirty: { text: isChanged },
    validate: { text: isNotEmpty("The terms cannot be empty.") },
    onValuesChange: onChange,
  });
  const seen = { termsVersion: draft.termsVersion };
  const askToPublish = ({ text }) =>
    askFirst({
      title: "Publish these terms?",
      explanation:
        "Whoever has signed but not yet paid must sign again. Paid contracts keep their terms. A version cannot be taken back.",
      label: "Publish terms",
      submit: () => post("/staff/terms", { text, seen }, { slow: true }),
      done: ({ termsVersion }) => `Version ${termsVersion} is published.`,
      onDone: onClose,
    });
  return (
    <Card title="New version">
      <LeaveGuard form={form} onLeave={onClose} />
      {isStale && (
        <>
          <StaleNotice onSeen={() => onChange({ termsVersion: inForce.termsVersion })}>
            {`Version ${inForce.termsVersion}, below, was published while you wrote. Copy what yours should keep of it.`}
          </StaleNotice>
          <LongText label="Terms in force" text={inForce.text} asWritten />
        </>
      )}
      <Textarea
        label="Text"
        description="Plain text. Leave a blank line between paragraphs, and start a heading with # and a space."
        rows={20}
        autoFocus
        {...form.getInputProps("text")}
      />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          {isChanged ? "Discard changes" : "Go back"}
        </Button>
        <Button disabled={!isChanged || isStale} onClick={form.onSubmit(askToPublish)}>
          Publish
        </Button>
      </Group>
    </Card>
  );
}
