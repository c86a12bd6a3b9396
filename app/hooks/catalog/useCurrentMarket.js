import { useDeviceMarket } from "../../stores/market";
import useMe from "../account/useMe";
import useMarkets from "./useMarkets";

/** The user's chosen market: its id (null if none yet), and its record once markets have loaded. */
export default function useCurrentMarket() {
  const onDevice = useDeviceMarket((choice) => choice.marketId);
  const marketId = useMe().data?.marketId ?? onDevice;
  return { marketId, market: useMarkets().data?.find(({ id }) => id === marketId) };
}
