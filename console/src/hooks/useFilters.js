import { useSearchParams } from "react-router";

/** A list's search and filters, kept in the address so that Back returns to them. */
export default function useFilters() {
  const [params, setParams] = useSearchParams();
  function set(name, value) {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  }
  return { values: Object.fromEntries(params), isSet: params.size > 0, set };
}
