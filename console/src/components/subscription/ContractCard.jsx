import { Text } from "@mantine/core";
import useRecord from "../../hooks/useRecord.js";
import { formatMoment } from "../../utils/format.js";
import Card from "../Card.jsx";
import DownloadButton from "../DownloadButton.jsx";
import LongText from "../LongText.jsx";
import QueryState from "../QueryState.jsx";

export default function ContractCard({ subscription: { id, signedAt, vehicle } }) {
  const path = `/staff/subscriptions/${id}/contract`;
  const query = useRecord(signedAt && path, { refetchInterval: 60_000 });
  if (!signedAt) {
    return (
      <Card title="Contract">
        <Text c="dimmed">Not signed.</Text>
      </Card>
    );
  }
  const copy = (
    <DownloadButton path={`${path}.pdf`} name={`agreement-${vehicle.vin}.pdf`}>
      Signed copy
    </DownloadButton>
  );
  return (
    <Card title="Contract" action={copy}>
      <QueryState query={query}>
        {({ text, termsVersion }) => (
          <>
            <Text c="dimmed">
              Signed {formatMoment(signedAt)}, under version {termsVersion} of the terms.
            </Text>
            <LongText label="Contract text" text={text} />
          </>
        )}
      </QueryState>
    </Card>
  );
}
