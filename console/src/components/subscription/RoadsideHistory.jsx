import { roughness } from "../../../../rules/roadside.js";
import useRecord from "../../hooks/useRecord.js";
import { formatMoment, formatPosition } from "../../utils/format.js";
import Card from "../Card.jsx";
import History from "../History.jsx";

const asEvent = (request) => ({
  title: request.closedAt ? `Closed ${formatMoment(request.closedAt)}` : "Open",
  lines: [
    request.note,
    formatPosition(request),
    roughness(request.accuracyMeters),
    `Asked ${formatMoment(request.createdAt)}`,
  ],
});

export default function RoadsideHistory({ subscriptionId }) {
  const requests = useRecord(`/staff/subscriptions/${subscriptionId}/roadside`).data?.items ?? [];
  return (
    requests.length > 0 && (
      <Card title="Roadside requests">
        <History events={requests.map(asEvent)} />
      </Card>
    )
  );
}
