import { useEffect } from "react";
import { preloadComponent } from "../hooks/device/useLazyComponent";
import { loadLaterScreens } from "./screens";

const AFTER_MS = 3000;

// Neither is needed: a screen fetches its own code, and plain HTTP has no service workers.
const preload = () =>
  Promise.allSettled([
    preloadComponent(loadLaterScreens),
    !__DEV__ && navigator.serviceWorker?.register("/service-worker.js"),
  ]);

/** Once the first page has settled, fetches the rest, so that it opens at once and offline. */
export default function usePreload() {
  useEffect(() => {
    const timer = setTimeout(preload, AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
