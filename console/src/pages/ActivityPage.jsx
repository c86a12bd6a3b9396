import Card from "../components/Card.jsx";
import EmptyState from "../components/EmptyState.jsx";
import Page from "../components/Page.jsx";
import PagedList from "../components/PagedList.jsx";
import Rows from "../components/Rows.jsx";
import TwoLines from "../components/TwoLines.jsx";
import { describeDetail, subjectOf } from "../utils/describeAudit.js";
import { formatMoment, sentence } from "../utils/format.js";

const COLUMNS = {
  What: (event) => <TwoLines under={describeDetail(event)}>{sentence(event.action)}</TwoLines>,
  Record(event) {
    const subject = subjectOf(event);
    const { to, label, name } = subject ?? {};
    return (
      subject && (
        <TwoLines to={to} under={name && label}>
          {name || label}
        </TwoLines>
      )
    );
  },
  Who: ({ staffEmail }) => staffEmail,
  When: ({ createdAt }) => formatMoment(createdAt),
};

export default function ActivityPage() {
  const empty = (
    <EmptyState icon="time" title="Nothing yet" hint="The first action by staff appears here." />
  );
  return (
    <Page title="Activity" note="Every action by staff, and every look at a license photo.">
      <Card>
        <PagedList path="/staff/audit-events" empty={empty}>
          {(events) => <Rows label="Activity" columns={COLUMNS} items={events} />}
        </PagedList>
      </Card>
    </Page>
  );
}
