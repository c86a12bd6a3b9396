import { useEffect } from "react";
import { Platform } from "react-native";
import { useSession } from "../stores/session";
import { useSettings } from "./settings";

async function start(dsn) {
  const { startCrashReports, setCrashUser } = await import("../utils/crashReports");
  startCrashReports(dsn);
  setCrashUser(useSession.getState().userId);
  return useSession.subscribe(({ userId }) => setCrashUser(userId));
}

/** Loads Sentry, and only if there is a DSN: built into a phone's app, or the server's setting. */
export default function useCrashReports() {
  const settings = useSettings();
  const dsn = Platform.OS === "web" ? settings?.sentryDsn : process.env.EXPO_PUBLIC_SENTRY_DSN;

  useEffect(() => {
    if (!dsn) return undefined;
    // Offline the download fails, and the app runs without reports.
    const started = start(dsn).catch(() => {});
    return () => started.then((stop) => stop?.());
  }, [dsn]);
}
