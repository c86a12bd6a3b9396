import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { Appearance, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Lazy from "./components/Lazy";
import { DialogProvider } from "./context/DialogContext";
import { SettingsContext } from "./context/SettingsContext";
import { useSessionWatch } from "./hooks/accounts/session";
import { useLinkWatch } from "./hooks/driver-link/link";
import { useSettings } from "./hooks/settings";
import useConnectionWatch from "./hooks/useConnectionWatch";
import useCrashReports from "./hooks/useCrashReports";
import useStartUp from "./hooks/useStartUp";
import Navigation from "./navigation/Navigation";
import { loadLaterScreens } from "./navigation/screens";
import { queryClient } from "./stores/queryCache";
import { useSession } from "./stores/session";

// A user's watchers come with the later screens, which keeps them out of a guest's download.
const WATCHERS = { name: "AccountWatchers" };
// Without these the first render is empty, which would blank the server's page for a moment.
const UNMEASURED = { insets: { top: 0, right: 0, bottom: 0, left: 0 } };

SplashScreen.preventAutoHideAsync();
// Android takes no notice of the config's userInterfaceStyle, and would darken its own dialogs.
if (Platform.OS === "android") Appearance.setColorScheme("light");

/** What runs for as long as the app does, whichever screen is open. */
function Watchers() {
  useConnectionWatch();
  useSessionWatch();
  useLinkWatch();
  useCrashReports();
  const userId = useSession((session) => session.userId);
  return userId && <Lazy key={userId} load={loadLaterScreens} route={WATCHERS} fallback={false} />;
}

const Settings = (props) => <SettingsContext value={useSettings()} {...props} />;

/**
 * `prepared` is for the website, which has already seen to the fonts and the stored data.
 * `initialState` is the screen to draw, for the server.
 */
export default function App({ prepared = false, initialState }) {
  if (!useStartUp(prepared)) return null;
  return (
    <SafeAreaProvider initialMetrics={prepared ? UNMEASURED : undefined}>
      <QueryClientProvider client={queryClient}>
        <DialogProvider>
          <StatusBar style="dark" />
          <Settings>
            <Navigation initialState={initialState} onReady={SplashScreen.hide} />
          </Settings>
          <Watchers />
        </DialogProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
