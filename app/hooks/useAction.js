import { useRef, useState } from "react";
import { offlineError } from "../api/ApiError";
import { useDialog } from "../context/DialogContext";
import { isOnline } from "../stores/connection";

const NO_REFUSAL = {
  offline: { icon: "cloud-offline-outline", title: "You're offline" },
  unknown_outcome: { icon: "hourglass-outline", title: "We're checking" },
};

/**
 * Every write goes through here. `run(...args)` ignores a second tap, refuses offline, and never
 * rejects: it resolves to `{ ok, data, error }`. A failure opens a dialog, unless `inline` says
 * that the screen shows `error` itself, or `onError(error, ...args)` returns true: handled.
 * Where one action serves many rows, `tapKey(...args)` says which taps count as the same.
 */
export default function useAction(
  perform,
  {
    onSuccess,
    onError,
    tapKey,
    inline = false,
    errorTitle = "That didn't work",
    offlineMessage = "This needs a connection. Reconnect and try again.",
  } = {},
) {
  const dialog = useDialog();
  const running = useRef(new Set());
  const [state, setState] = useState({ busy: false, error: null });

  async function attempt(args) {
    try {
      if (!isOnline()) throw offlineError(offlineMessage);
      const data = await perform(...args);
      await onSuccess?.(data, ...args);
      return { ok: true, data };
    } catch (error) {
      return { ok: false, error };
    }
  }

  async function run(...args) {
    const key = tapKey?.(...args);
    if (running.current.has(key)) return { ok: false };
    running.current.add(key);
    setState({ busy: true, error: null });
    const outcome = await attempt(args);
    running.current.delete(key);
    const { error = null } = outcome;
    setState({ busy: running.current.size > 0, error });
    if (error && (await onError?.(error, ...args)) !== true && !inline && error.status !== 401) {
      const heading = NO_REFUSAL[error.code] ?? { icon: "alert-circle-outline", title: errorTitle };
      dialog.alert({ ...heading, message: error.message });
    }
    return outcome;
  }

  return { run, ...state, reset: () => setState((last) => ({ ...last, error: null })) };
}
