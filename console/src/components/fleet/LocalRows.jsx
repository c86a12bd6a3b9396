import { useState } from "react";
import Pager from "../Pager.jsx";
import Rows from "../Rows.jsx";

const PAGE_SIZE = 25;

/** Pages through rows that came in one answer, as an import's do. */
export default function LocalRows({ items, ...table }) {
  const [page, setPage] = useState(1);
  const end = page * PAGE_SIZE;
  return (
    <>
      <Rows items={items.slice(end - PAGE_SIZE, end)} {...table} />
      <Pager
        page={page}
        onPrevious={page > 1 && (() => setPage(page - 1))}
        onNext={end < items.length && (() => setPage(page + 1))}
      />
    </>
  );
}
