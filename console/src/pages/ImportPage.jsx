import { Button, FileButton } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { MAX_IMPORT_BYTES } from "../../../rules/fleet.js";
import { post, withQuery } from "../api/client.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import DownloadButton from "../components/DownloadButton.jsx";
import EmptyState from "../components/EmptyState.jsx";
import ImportChoices from "../components/fleet/ImportChoices.jsx";
import ImportPreview, { importSummary, RowNotes } from "../components/fleet/ImportPreview.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import useAction from "../hooks/useAction.js";

const send = async ({ bytes, choices }, query) =>
  post(
    withQuery("/staff/fleet-imports", { choices: JSON.stringify(choices), ...query }),
    await bytes,
  );

// The bytes are read once, so what is imported is what was previewed, whatever is saved meanwhile.
async function bytesOf(file) {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new Error(
      `A file holds at most ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it and import each part.`,
    );
  }
  return new Blob([await file.arrayBuffer()], { type: "text/csv" });
}

export default function ImportPage() {
  const resetPicker = useRef();
  const [found, setFound] = useState(null);
  const preview = useMutation({ mutationFn: (upload) => send(upload, { dryRun: true }) });
  const upload = preview.variables;
  const save = useAction(() => send(upload, { version: preview.data.version }), {
    onError: ({ code }) => code === "stale" && preview.mutate(upload),
  });
  const error = preview.error ?? save.error;

  function show(next) {
    save.reset();
    preview.mutate(next, {
      onSettled(answer, refusal) {
        if (answer ?? refusal.ignoredColumns) setFound(answer ?? refusal);
      },
    });
  }

  function handleFile(file) {
    if (!file) return;
    setFound(null);
    show({ name: file.name, bytes: bytesOf(file), choices: {} });
    // Lets the same file be chosen again once it is fixed.
    resetPicker.current();
  }

  const picker = (
    <FileButton accept=".csv,.tsv,.txt,.xlsx" resetRef={resetPicker} onChange={handleFile}>
      {(props) => (
        <Button
          {...props}
          variant={preview.data ? "default" : "filled"}
          loading={preview.isPending}
          disabled={save.isPending}
        >
          {preview.isIdle ? "Choose a file" : "Choose another file"}
        </Button>
      )}
    </FileButton>
  );
  const sample = (
    <DownloadButton path="/staff/fleet-imports/sample.csv" name="sample-fleet.csv">
      Sample file
    </DownloadButton>
  );

  return (
    <Page
      title="Import"
      note="Add and update cars from a spreadsheet. Cars are matched by VIN."
      actions={sample}
    >
      {preview.isIdle ? (
        <Card>
          <EmptyState
            icon="cloud-upload"
            title="Choose a CSV or Excel file to preview"
            hint="Your own sheet or a dealer feed. Each car needs its VIN, make, model, year, mileage and body type, and upfront and monthly amounts in dollars."
          >
            {picker}
          </EmptyState>
        </Card>
      ) : (
        <Card title={upload.name} action={picker}>
          <Notice>{error?.message}</Notice>
          <Notice tone="live">{save.data && `Imported: ${importSummary(save.data)}`}</Notice>
          {error?.rows && <RowNotes label="Rows to fix" heading="What to fix" items={error.rows} />}
        </Card>
      )}
      {found && !save.data && (
        <ImportChoices
          found={found}
          choices={upload.choices}
          onChange={(changes) => show({ ...upload, choices: { ...upload.choices, ...changes } })}
        />
      )}
      {preview.data && !save.data && !error?.rows && (
        <ImportPreview
          preview={preview.data}
          busy={save.isPending}
          onImport={() => save.mutate()}
        />
      )}
      <AuditTrail subjectType="fleet" subjectId="imports" />
    </Page>
  );
}
