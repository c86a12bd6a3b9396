import { Button, FileButton, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { MAX_IMPORT_BYTES } from "../../../rules/fleet.js";
import { post } from "../api/client.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import DownloadButton from "../components/DownloadButton.jsx";
import EmptyState from "../components/EmptyState.jsx";
import ImportPreview, { importSummary } from "../components/fleet/ImportPreview.jsx";
import LocalRows from "../components/fleet/LocalRows.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import useAction from "../hooks/useAction.js";

const PROBLEM_COLUMNS = {
  "What to fix": ({ row, message }) => (
    <Text className="as-typed">
      <b>Row {row}.</b> {message}
    </Text>
  ),
};

// The bytes are read once, so what is imported is what was previewed, whatever is saved meanwhile.
async function previewFile(file) {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new Error(
      `A file holds at most ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split it and import each part.`,
    );
  }
  const bytes = new Blob([await file.arrayBuffer()], { type: "text/csv" });
  return { bytes, ...(await post("/staff/fleet-imports?dryRun=true", bytes)) };
}

export default function ImportPage() {
  const resetPicker = useRef();
  const preview = useMutation({ mutationFn: previewFile });
  const save = useAction(() => post("/staff/fleet-imports", preview.data.bytes));
  const error = preview.error ?? save.error;

  function handleFile(file) {
    if (!file) return;
    save.reset();
    preview.mutate(file);
    // Lets the same file be chosen again once it is fixed.
    resetPicker.current();
  }

  const picker = (
    <FileButton accept=".csv,.tsv,.txt" resetRef={resetPicker} onChange={handleFile}>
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
            title="Choose a CSV file to preview"
            hint="It needs the columns vin, market, lot, make, model, year, mileage, body_type, upfront and monthly, and may have driver_monthly and photos. Amounts are in dollars."
          >
            {picker}
          </EmptyState>
        </Card>
      ) : (
        <Card title={preview.variables.name} action={picker}>
          <Notice>{error?.message}</Notice>
          <Notice tone="live">{save.data && `Imported: ${importSummary(save.data)}`}</Notice>
          {error?.rows && (
            <LocalRows label="Rows to fix" columns={PROBLEM_COLUMNS} items={error.rows} />
          )}
        </Card>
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
