import { Button, Text } from "@mantine/core";
import { useSessionStorage } from "@mantine/hooks";
import { isSampleTerms } from "../../../rules/contract-text.js";
import AuditTrail from "../components/AuditTrail.jsx";
import Card from "../components/Card.jsx";
import Columns from "../components/Columns.jsx";
import LongText from "../components/LongText.jsx";
import Notice from "../components/Notice.jsx";
import Page from "../components/Page.jsx";
import Pager from "../components/Pager.jsx";
import QueryState from "../components/QueryState.jsx";
import TermsEditor from "../components/TermsEditor.jsx";
import usePagedList from "../hooks/usePagedList.js";
import useRecord from "../hooks/useRecord.js";
import { formatMoment } from "../utils/format.js";

// The draft is kept with the tab, so that it outlives the agent's session.
const DRAFT = { key: "console.terms-draft", defaultValue: null, getInitialValueInEffect: false };

export default function TermsPage() {
  const { query, ...paging } = usePagedList("/staff/terms", {}, 1);
  const inForce = useRecord("/staff/terms?limit=1").data?.items[0];
  const [draft, setDraft, dropDraft] = useSessionStorage(DRAFT);
  const begin = ({ text }) => setDraft({ text, began: text, termsVersion: inForce.termsVersion });
  const version = ({ items: [terms] }) => (
    <Card
      title={`Version ${terms.termsVersion}${paging.page === 1 ? ", in force" : ""}`}
      action={<Button onClick={() => begin(terms)}>Write a new version</Button>}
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
      <Notice tone="waiting">
        {inForce &&
          isSampleTerms(inForce.text) &&
          "The terms in force call themselves a sample. In production, nobody can hold a car until you publish your own."}
      </Notice>
      <Columns side={<AuditTrail subjectType="terms" />}>
        {draft ? (
          <TermsEditor
            draft={draft}
            inForce={inForce}
            onChange={(changes) => setDraft((kept) => ({ ...kept, ...changes }))}
            onClose={dropDraft}
          />
        ) : (
          <QueryState query={query}>{version}</QueryState>
        )}
      </Columns>
    </Page>
  );
}
