import usePagedList from "../hooks/usePagedList.js";
import Pager from "./Pager.jsx";
import QueryState from "./QueryState.jsx";

/** A list of the API's, a page at a time: `children(items)`, or `empty`. */
export default function PagedList({ path, filters, limit, empty, children }) {
  const { query, ...paging } = usePagedList(path, filters, limit);
  return (
    <>
      <QueryState query={query}>
        {({ items }) => (items.length > 0 ? children(items) : empty)}
      </QueryState>
      <Pager {...paging} />
    </>
  );
}
