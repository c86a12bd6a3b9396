import useRecord from "./useRecord.js";

export default function useMarkets() {
  const markets = useRecord("/markets?limit=100", { refetchInterval: false }).data?.items ?? [];
  return {
    options: markets.map(({ id, name }) => ({ value: id, label: name })),
    nameOf: (marketId) => markets.find(({ id }) => id === marketId)?.name,
  };
}
