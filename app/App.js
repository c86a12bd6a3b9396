import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { Appearance, Platform } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Icon from "./components/Icon";
import Lazy from "./components/Lazy";
import paperTheme from "./constants/paperTheme";
import { DialogProvider } from "./context/DialogContext";
import useSessionWatch from "./hooks/account/useSessionWatch";
import useLinkWatch from "./hooks/offers/useLinkWatch";
import useConnectionWatch from "./hooks/useConnectionWatch";
import useCrashReports from "./hooks/useCrashReports";
import useStartUp from "./hooks/useStartUp";
import Navigation from "./navigation/Navigation";
import { loadLaterScreens } from "./navigation/screens";
import { queryClient } from "./stores/queryCache";
import { useSession } from "./stores/session";

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };
// A user's watchers come with the later screens, which keeps them out of a guest's download.
const WATCHERS = { name: "AccountWatchers" };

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

export default function App() {
  if (!useStartUp()) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <DialogProvider>
            <StatusBar style="dark" />
            <Navigation onReady={SplashScreen.hide} />
            <Watchers />
          </DialogProvider>
        </PaperProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
