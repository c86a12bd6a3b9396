import { refreshQueries } from "../../stores/queryCache";
import { pricedKey } from "../../stores/queryKeys";

/** Refetches every car and lot on show, for after a hold, a cancel or a changed price. */
export default function refreshCars() {
  return refreshQueries(pricedKey());
}
