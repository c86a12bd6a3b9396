import { pathTo } from "../../navigation/navigate";
import { currentUser } from "../../stores/user";
import { readFilters, toCarQuery } from "../../utils/browseFilters";
import { photoUrl } from "../../utils/photoUrl";
import { prefetchVehicles, storedVehicles } from "./useVehicles";

const PATIENCE_MS = 400;

function preloadFirstPhoto(query) {
  const photo = storedVehicles(query)?.[0]?.photos[0];
  if (photo) new Image().src = photoUrl(photo);
}

/**
 * A link to Browse asks for its cars at once. With none stored it waits a moment for them, since
 * building the page twice, first with skeletons, takes a slow phone longer than the answer does.
 */
export default async function prefetchFirstPage() {
  const params = Object.fromEntries(new URLSearchParams(location.search));
  if (location.pathname !== pathTo("Browse") || !params.market) return;
  const query = toCarQuery(params.market, readFilters(params, currentUser()));
  const arrival = prefetchVehicles(query).then(() => preloadFirstPhoto(query));
  if (storedVehicles(query)) return;
  await Promise.race([arrival, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
}
