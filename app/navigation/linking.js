import { createURL } from "expo-linking";
import { PAGE_NAMES, ROUTES, TAB_NAMES } from "../routing/routes";

const pathsOf = (names) => Object.fromEntries(names.map((name) => [name, ROUTES[name].path]));

export default {
  prefixes: [createURL("/")],
  config: {
    // A page opened by its link has the tabs under it, so Back always leads somewhere.
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: pathsOf(TAB_NAMES) }, ...pathsOf(PAGE_NAMES) },
  },
};
