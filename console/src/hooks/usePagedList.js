import { keepPreviousData } from "@tanstack/react-query";
import { useReducer } from "react";
import { useLocation } from "react-router";
import { withQuery } from "../api/client.js";
import useRecord from "./useRecord.js";

// The cursors that led to each list's page, by history entry, so that Back finds the same page.
const trails = new Map();

/** One page of a list at a time. Other filters start again from the first page. */
export default function usePagedList(path, filters, limit = 25) {
  const list = `${useLocation().key} ${withQuery(path, filters)}`;
  const cursors = trails.get(list) ?? [];
  const [, redraw] = useReducer((turns) => turns + 1, 0);
  function turnTo(trail) {
    trails.set(list, trail);
    redraw();
  }
  const query = useRecord(withQuery(path, { ...filters, limit, cursor: cursors.at(-1) }), {
    placeholderData: keepPreviousData,
  });
  const onPrevious = cursors.length > 0 && (() => turnTo(cursors.slice(0, -1)));
  // A later page that has emptied would say that the whole list is empty.
  if (onPrevious && !query.isFetching && query.data?.items.length === 0) onPrevious();
  const nextCursor = !query.isPlaceholderData && query.data?.nextCursor;
  return {
    query,
    page: cursors.length + 1,
    onPrevious,
    onNext: nextCursor && (() => turnTo([...cursors, nextCursor])),
  };
}
