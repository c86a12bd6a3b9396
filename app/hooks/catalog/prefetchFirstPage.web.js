import { pathTo } from "../../navigation/navigate";
import { currentUser } from "../../stores/user";
import { readFilters, toCarQuery } from "../../utils/browseFilters";
import { prefetchVehicles } from "./useVehicles";

/** A link to Browse asks for its cars at once, so that they travel while the page is built. */
export default function prefetchFirstPage() {
  const params = Object.fromEntries(new URLSearchParams(location.search));
  if (location.pathname !== pathTo("Browse") || !params.market) return;
  prefetchVehicles(toCarQuery(params.market, readFilters(params, currentUser())));
}
