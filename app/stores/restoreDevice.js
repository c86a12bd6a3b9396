import { useClockOffset } from "./connection";
import { useDeviceMarket } from "./market";
import { restoreCache } from "./queryCache";
import { restoreSession } from "./session";

/** Reads what this device has stored: its market, clock, session and that viewer's cache. */
export default function restoreDevice() {
  return Promise.allSettled([
    useDeviceMarket.persist.rehydrate(),
    useClockOffset.persist.rehydrate(),
    restoreSession().then(restoreCache),
  ]);
}
