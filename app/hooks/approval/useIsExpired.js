import useMe from "../account/useMe";
import useMarkets from "../catalog/useMarkets";

const FALLBACK_MARKET = "chicago";

/** Tells whether an expiry day has passed in the user's market. The device's clock has no say. */
export default function useIsExpired() {
  const marketId = useMe().data?.marketId ?? FALLBACK_MARKET;
  const today = useMarkets().data?.find(({ id }) => id === marketId)?.today;
  return (expiry) => expiry < today;
}
