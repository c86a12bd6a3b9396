import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { withQuery } from "../api/client.js";
import useRecord from "./useRecord.js";

/** One page of a list at a time. Other filters start again from the first page. */
export default function usePagedList(path, filters, limit = 25) {
  const list = withQuery(path, filters);
  const [trail, setTrail] = useState({ list, cursors: [] });
  const cursors = trail.list === list ? trail.cursors : [];
  const query = useRecord(withQuery(path, { ...filters, limit, cursor: cursors.at(-1) }), {
    placeholderData: keepPreviousData,
  });
  const onPrevious =
    cursors.length > 0 && (() => setTrail({ list, cursors: cursors.slice(0, -1) }));
  // A later page that has emptied would say that the whole list is empty.
  if (onPrevious && !query.isFetching && query.data?.items.length === 0) onPrevious();
  const nextCursor = !query.isPlaceholderData && query.data?.nextCursor;
  return {
    query,
    page: cursors.length + 1,
    onPrevious,
    onNext: nextCursor && (() => setTrail({ list, cursors: [...cursors, nextCursor] })),
  };
}
