import { Button, Group, Text, Textarea } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { useState } from "react";
import { post } from "../api/client.js";
import askFirst from "../components/askFirst.jsx";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import LeaveGuard from "../components/LeaveGuard.jsx";
import LongText from "../components/LongText.jsx";
import Page from "../components/Page.jsx";
import Pager from "../components/Pager.jsx";
import QueryState from "../components/QueryState.jsx";
import usePagedList from "../hooks/usePagedList.js";
import { formatMoment } from "../utils/format.js";

function TermsEditor({ current, onClose }) {
  const form = useForm({
    initialValues: { text: current.text },
    validate: { text: isNotEmpty("The terms cannot be empty.") },
  });
  const askToPublish = (values) =>
    askFirst({
      title: "Publish these terms?",
      explanation:
        "Whoever has signed but not yet paid must sign again. Paid contracts keep their terms. A version cannot be taken back.",
      label: "Publish terms",
      submit: () => post("/staff/terms", values, { slow: true }),
      done: ({ termsVersion }) => `Version ${termsVersion} is published.`,
      onDone: onClose,
    });
  return (
    <Card title="New version">
      <LeaveGuard form={form} />
      <Textarea
        label="Text"
        description="Plain text. Leave a blank line between paragraphs, and start a heading with # and a space."
        rows={20}
        autoFocus
        {...form.getInputProps("text")}
      />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          {form.isDirty() ? "Discard changes" : "Go back"}
        </Button>
        <Button disabled={!form.isDirty()} onClick={form.onSubmit(askToPublish)}>
          Publish
        </Button>
      </Group>
    </Card>
  );
}

export default function TermsPage() {
  const { query, ...paging } = usePagedList("/staff/terms", {}, 1);
  const [editing, setEditing] = useState(null);
  const version = ({ items: [terms] }) => (
    <Card
      title={`Version ${terms.termsVersion}${paging.page === 1 ? ", in force" : ""}`}
      action={<Button onClick={() => setEditing(terms)}>Write a new version</Button>}
    >
      <Text c="dimmed">Published {formatMoment(terms.publishedAt)}.</Text>
      <LongText label="Terms" text={terms.text} height={520} />
      <Pager {...paging} labels={["Newer", "Older"]} />
    </Card>
  );
  return (
    <Page
      title="Terms"
      note="Every contract holds the terms that were in force when it was signed."
    >
      <Columns side={<AuditTrail subjectType="terms" />}>
        {editing ? (
          <TermsEditor current={editing} onClose={() => setEditing(null)} />
        ) : (
          <QueryState query={query}>{version}</QueryState>
        )}
      </Columns>
    </Page>
  );
}
