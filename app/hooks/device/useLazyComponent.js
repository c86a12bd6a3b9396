import { useEffect, useState } from "react";
import { offlineError } from "../../api/ApiError";
import { useOnline } from "../../stores/connection";

const loaded = new Map();

export async function preloadComponent(load) {
  loaded.set(load, (await load()).default);
}

/**
 * The default export of `load`, a module-level `() => import(…)`, once it has arrived. Unlike
 * React.lazy it tries again after a failed download: on `retry`, and when the connection returns.
 */
export default function useLazyComponent(load) {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (loaded.has(load)) return;
    preloadComponent(load).then(
      () => setOutcome({}),
      () => setOutcome({ error: offlineError() }),
    );
  }, [load, attempt, online]);

  return {
    Component: loaded.get(load),
    error: outcome?.error,
    retry: () => setAttempt(attempt + 1),
  };
}
