import { useEffect, useState } from "react";
import { useDeviceMarket } from "../stores/market";
import { keepCache, restoreCache } from "../stores/queryCache";
import { followOtherTabs, restoreSession } from "../stores/session";
import { loadFonts } from "../utils/fonts";
import prefetchFirstPage from "./catalog/prefetchFirstPage";
import { followMotionSetting } from "./useReducedMotion";

/** True once the fonts, the session and that viewer's cache are in place. Needs no network. */
export default function useStartUp() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    Promise.allSettled([
      loadFonts(),
      useDeviceMarket.persist.rehydrate(),
      restoreSession().then(restoreCache).then(prefetchFirstPage),
    ]).then(() => setReady(true));
  }, []);

  useEffect(() => (ready ? keepCache() : undefined), [ready]);
  useEffect(() => followOtherTabs(), []);
  useEffect(() => followMotionSetting(), []);

  return ready;
}
