import useOpenContract from "../../hooks/checkout/useOpenContract";
import { formatInstant } from "../../utils/format";
import ListRow from "../ListRow";
import Spinner from "../Spinner";

export default function SignedContractRow({ subscription: { id, signedAt, timeZone } }) {
  const open = useOpenContract();
  return (
    <ListRow
      icon="document-text-outline"
      title="Your signed contract"
      subtitle={`PDF, signed ${formatInstant(signedAt, timeZone)}`}
      right={open.busy && <Spinner />}
      onPress={() => open.run(id)}
    />
  );
}
