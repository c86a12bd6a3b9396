import { useEffect, useState } from "react";
import { serverNow } from "../../stores/connection";

const TICK_MS = 250;

const secondsUntil = (instant) =>
  Math.max(0, Math.ceil((Date.parse(instant) - serverNow()) / 1000));

/** Counts down on the server's clock. `select` narrows it, so that a screen need not tick too. */
export default function useSecondsLeft(instant, select = Number) {
  const [, setShown] = useState();
  useEffect(() => {
    const timer = setInterval(() => setShown(select(secondsUntil(instant))), TICK_MS);
    return () => clearInterval(timer);
  }, [instant, select]);
  return select(secondsUntil(instant));
}
