import Button from "./Button";

/** Loads the next page of a list's `query`, if there is one. */
export default function ShowMore({ query, label = "Show more" }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={query.isFetchNextPageError ? "That didn't load. Try again" : label}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
