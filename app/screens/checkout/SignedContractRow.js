import ListRow from "../../components/ListRow";
import Spinner from "../../components/Spinner";
import StatusPill from "../../components/StatusPill";
import { useOpenContract } from "../../hooks/checkout/contract";
import { formatDayOf } from "../../utils/times";

const OVER = { cancelled: "Void", returned: "Ended" };

export default function SignedContractRow({ title = "Your signed contract", subscription }) {
  const { id, state, signedAt, timeZone } = subscription;
  const open = useOpenContract();
  return (
    <ListRow
      icon="document-text-outline"
      title={title}
      subtitle={`PDF, signed ${formatDayOf(signedAt, timeZone)}`}
      pill={OVER[state] && <StatusPill tone="finished" label={OVER[state]} />}
      right={open.busy && <Spinner />}
      onPress={() => open.run(id)}
    />
  );
}
