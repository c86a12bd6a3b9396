import { isNotFound } from "../../api/ApiError";
import { startStatus } from "../../utils/startStatus";
import useMe from "../account/useMe";
import useCurrentSubscription from "../subscriptions/useCurrentSubscription";
import useRefetchOnFocus from "../useRefetchOnFocus";
import useSimilarVehicles from "./useSimilarVehicles";
import useVehicle from "./useVehicle";

/** A car, whether this viewer can start it, and others that they could if not. */
export default function useCarDetail(vehicleId) {
  const query = useVehicle(vehicleId);
  const current = useCurrentSubscription();
  const user = useMe().data;
  useRefetchOnFocus(query);
  useRefetchOnFocus(current);

  const missing = isNotFound(query.error);
  const vehicle = missing ? undefined : query.data;
  const subscription = current.data;
  const status = vehicle && startStatus({ vehicle, user, subscription });
  const enabled = Boolean(status?.suggestOthers);
  const similar = useSimilarVehicles(vehicleId, { enabled }).data;

  return { query, vehicle, missing, subscription, status, similar: enabled ? similar : undefined };
}
