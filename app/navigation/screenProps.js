import { useIsFocused } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";
import Lazy from "../components/Lazy";
import { ROUTES } from "../routing/routes";
import { useSignedIn } from "../stores/session";
import { FIRST_SCREENS, loadLaterScreens } from "./screens";
import SignInGate from "./SignInGate";
import UnderSiteBar from "./UnderSiteBar";

// A covered screen keeps its scroll position, but a browser's keyboard must not reach into it.
function Layer({ children }) {
  const covered = !useIsFocused() && Platform.OS === "web";
  return (
    <View dataSet={{ covered }} style={[styles.layer, covered && styles.covered]}>
      {children}
    </View>
  );
}

function propsFor(name) {
  const route = ROUTES[name];
  const First = FIRST_SCREENS[name];

  function RoutedScreen(props) {
    const locked = !useSignedIn() && route.account;
    const screen = First ? <First {...props} /> : <Lazy load={loadLaterScreens} {...props} />;
    const page = locked ? <SignInGate route={route} /> : screen;
    return <Layer>{route.siteBar ? <UnderSiteBar>{page}</UnderSiteBar> : page}</Layer>;
  }

  return {
    name,
    component: RoutedScreen,
    options: { title: route.title },
    getId: route.idParam && (({ params }) => params[route.idParam]),
  };
}

const PROPS = Object.fromEntries(Object.keys(ROUTES).map((name) => [name, propsFor(name)]));

/** What a navigator needs to register the screen of this name. */
export const screenProps = (name) => PROPS[name];

const styles = StyleSheet.create({
  layer: { flex: 1 },
  covered: { visibility: "hidden" },
});
