import ErrorState from "./ErrorState";
import LastUpdated from "./LastUpdated";
import LoadingState from "./LoadingState";

/** A query's states: loading, error with retry, or `children(data)` under "last updated" if stale. */
export default function QueryState({ query, children }) {
  if (query.data === undefined) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={() => query.refetch()} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      <LastUpdated query={query} />
      {children?.(query.data)}
    </>
  );
}
