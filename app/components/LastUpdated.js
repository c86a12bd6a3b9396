import { useOnline } from "../stores/connection";
import { formatInstant } from "../utils/format";
import Button from "./Button";
import Notice from "./Notice";

/** Says how old a query's data is, whenever it could not be refreshed. */
export default function LastUpdated({ query }) {
  const online = useOnline();
  if (query.data === undefined || (online && !query.isRefetchError)) return null;
  const since = `Last updated ${formatInstant(query.dataUpdatedAt)}`;
  return (
    <Notice
      icon="cloud-offline-outline"
      message={`${online ? "Couldn't refresh" : "You're offline"}. ${since}.`}
      right={online && <Button variant="link" label="Retry" onPress={() => query.refetch()} />}
    />
  );
}
