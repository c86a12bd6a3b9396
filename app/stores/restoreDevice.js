import { useDeviceMarket } from "./market";
import { restoreCache } from "./queryCache";
import { restoreSession } from "./session";

/** Reads what this device has stored: its market, its session and that viewer's cache. */
export default function restoreDevice() {
  return Promise.allSettled([
    useDeviceMarket.persist.rehydrate(),
    restoreSession().then(restoreCache),
  ]);
}
