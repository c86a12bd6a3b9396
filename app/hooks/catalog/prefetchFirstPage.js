import { ROUTES } from "../../navigation/routes";
import { currentUser } from "../../stores/user";
import { readFilters, toCarQuery } from "../../utils/browseFilters";
import { photoUrl } from "../../utils/photoUrl";
import { prefetchMarkets } from "./useMarkets";
import { prefetchVehicles, storedVehicles } from "./useVehicles";

function preloadFirstPhoto(query) {
  const photo = storedVehicles(query)?.[0]?.photos[0];
  if (photo) new Image().src = photoUrl(photo);
}

/** On the website, a link to Browse asks for its cars at once. Ends when there are some to show. */
export default async function prefetchFirstPage() {
  const params = Object.fromEntries(new URLSearchParams(location.search));
  if (location.pathname !== `/${ROUTES.Browse.path}` || !params.market) return;
  const query = toCarQuery(params.market, readFilters(params, currentUser()));
  const arrival = prefetchVehicles(query).then(() => preloadFirstPhoto(query));
  const markets = prefetchMarkets();
  if (!storedVehicles(query)) await Promise.all([arrival, markets]);
}
