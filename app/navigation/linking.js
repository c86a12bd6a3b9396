import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { navigationRef } from "../routing/navigate";
import { PAGE_NAMES, ROUTES, TAB_NAMES } from "../routing/routes";
import { useSignInDetour } from "../stores/signInDetour";

const pathsOf = (names) => Object.fromEntries(names.map((name) => [name, ROUTES[name].path]));

const topOf = (state) => state?.routes.at(-1).name;

navigationRef.addListener("state", () => {
  const screens = navigationRef.getRootState();
  const signingIn = ["SignIn", "PasswordReset"].includes(topOf(screens));
  useSignInDetour.setState(signingIn ? { screens } : { screens: null, codeSentTo: null });
});

export default {
  // A sign-in page's address does not say what lies under it.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const { screens } = useSignInDetour.getState();
    return screens && topOf(screens) === topOf(state) ? screens : state;
  },
  prefixes: [createURL("/")],
  config: {
    // A page opened by its link has the tabs under it, so Back always leads somewhere.
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: pathsOf(TAB_NAMES) }, ...pathsOf(PAGE_NAMES) },
  },
};
