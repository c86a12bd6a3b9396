import { Text } from "@mantine/core";
import { describeDetail } from "../utils/describeAudit.js";
import { formatMoment, sentence } from "../utils/format.js";
import Card from "./Card.jsx";
import History from "./History.jsx";
import PagedList from "./PagedList.jsx";

const asEvent = (event) => ({
  title:
    event.subjectType === "terms" ? `Version ${event.subjectId} published` : sentence(event.action),
  lines: [describeDetail(event), `${event.staffEmail} · ${formatMoment(event.createdAt)}`],
});

/** Who did what to a record, and when. */
export function AuditEvents({ subjectType, subjectId }) {
  return (
    <PagedList
      path="/staff/audit-events"
      filters={{ subjectType, subjectId }}
      limit={8}
      empty={<Text c="dimmed">Staff have done nothing here yet.</Text>}
    >
      {(events) => <History events={events.map(asEvent)} />}
    </PagedList>
  );
}

export default function AuditTrail(subject) {
  return (
    <Card title="Staff activity">
      <AuditEvents {...subject} />
    </Card>
  );
}
