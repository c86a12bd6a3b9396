import { useEffect, useState } from "react";
import { offlineError } from "../../api/ApiError";
import { useOnline } from "../../stores/connection";
import reloadIfOutdated from "./reloadIfOutdated";

const loaded = new Map();

export async function preloadComponent(load) {
  loaded.set(load, (await load()).default);
}

/**
 * The default export of `load`, a module-level `() => import(…)`, once it has arrived. Unlike
 * React.lazy it tries again after a failed download: on `retry`, and when the connection returns.
 * After a deploy it reloads the website, unless the part is `optional`. So call it as a screen
 * opens, before anything can be entered there.
 */
export default function useLazyComponent(load, { optional = false } = {}) {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (loaded.has(load)) return;
    preloadComponent(load).then(
      () => setOutcome({}),
      async (error) => {
        if (!optional) await reloadIfOutdated(error);
        setOutcome({ error: offlineError() });
      },
    );
  }, [load, optional, attempt, online]);

  return {
    Component: loaded.get(load),
    error: outcome?.error,
    retry: () => setAttempt(attempt + 1),
  };
}
