import ListRow from "../../components/ListRow";
import Spinner from "../../components/Spinner";
import useOpenContract from "../../hooks/checkout/useOpenContract";
import { formatDayOf } from "../../utils/times";

/** Opens a subscription's signed PDF. */
export default function ContractRow({ title, subscription: { id, signedAt, timeZone } }) {
  const { run, busy } = useOpenContract();
  return (
    <ListRow
      icon="document-text-outline"
      title={title}
      subtitle={`Signed ${formatDayOf(signedAt, timeZone)} · PDF`}
      right={busy && <Spinner />}
      onPress={() => run(id)}
    />
  );
}
