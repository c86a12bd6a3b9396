import { createNavigationContainerRef, StackActions } from "@react-navigation/native";
import { ROUTES } from "./routes";

export const navigationRef = createNavigationContainerRef();

/** Opens any screen by its name in routes.js, from anywhere. A tab closes the pages above it. */
export function goTo(name, params) {
  if (!ROUTES[name].tab) return navigationRef.navigate(name, params);
  return navigationRef.navigate("Tabs", { screen: name, params, merge: !params }, { pop: true });
}

/** Opens a page in place of this one, so that Back skips a finished step. */
export const replaceWith = (name, params) =>
  navigationRef.dispatch(StackActions.replace(name, params));

/** Goes back to a page if it is open below this one, and otherwise opens it in this one's place. */
export const backTo = (name, params) => navigationRef.dispatch(StackActions.popTo(name, params));

/** Forgets every open screen and shows this one. */
export function resetTo(name, params) {
  const route = { name, params };
  const routes = [ROUTES[name].tab ? { name: "Tabs", state: { routes: [route] } } : route];
  if (navigationRef.isReady()) navigationRef.resetRoot({ index: 0, routes });
}

export const goBack = () =>
  navigationRef.canGoBack() ? navigationRef.goBack() : resetTo("Browse");

/** A screen's address on the website, for an `href`. */
export const pathTo = (name, params) =>
  `/${ROUTES[name].path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key]))}`;
