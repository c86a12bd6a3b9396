import useFilters from "../hooks/useFilters.js";
import Card from "./Card.jsx";
import EmptyState from "./EmptyState.jsx";
import FilterBar from "./FilterBar.jsx";
import PagedList from "./PagedList.jsx";
import Rows from "./Rows.jsx";

const NO_MATCH = {
  icon: "search",
  title: "Nothing matches",
  hint: "Try the first letters of a word, or fewer filters.",
};

/** The card of a list page: search, filters, a table and its pages, all done by the server. */
export default function SearchableList({ path, empty, searchHint, choices, ...table }) {
  const filters = useFilters();
  return (
    <Card>
      <FilterBar
        filters={filters}
        searchHint={searchHint ?? "Search by name or email"}
        choices={choices}
      />
      <PagedList
        path={path}
        filters={filters.values}
        empty={<EmptyState {...(filters.isSet ? NO_MATCH : empty)} />}
      >
        {(items) => <Rows items={items} {...table} />}
      </PagedList>
    </Card>
  );
}
