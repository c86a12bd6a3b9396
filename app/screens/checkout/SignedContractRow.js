import ListRow from "../../components/ListRow";
import Spinner from "../../components/Spinner";
import { useOpenContract } from "../../hooks/checkout/contract";
import { formatDayOf } from "../../utils/times";

export default function SignedContractRow({ title = "Your signed contract", subscription }) {
  const { id, signedAt, timeZone } = subscription;
  const open = useOpenContract();
  return (
    <ListRow
      icon="document-text-outline"
      title={title}
      subtitle={`PDF, signed ${formatDayOf(signedAt, timeZone)}`}
      right={open.busy && <Spinner />}
      onPress={() => open.run(id)}
    />
  );
}
