import { useState } from "react";
import { marketAt } from "../../../rules/markets";
import findPosition from "../../utils/findPosition";

/** `detect()` ends in a `market` to suggest, or a `problem`: "denied", "unknown" or "outside". */
export default function useMarketSuggestion(markets) {
  const [outcome, setOutcome] = useState({});

  async function detect() {
    setOutcome({ detecting: true });
    const position = await findPosition();
    if (position.problem) return setOutcome(position);
    const market = marketAt(markets, position);
    return setOutcome(market ? { market } : { problem: "outside" });
  }

  return { ...outcome, detect };
}
