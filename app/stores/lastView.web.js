import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSession } from "./session";

const KEY = "lastView";
const SETTLE_MS = 500;

function pageAsShown() {
  const page = document.getElementById("root").cloneNode(true);
  // Other tabs stay mounted under this one, with the user's own details in them.
  page.querySelectorAll("[data-covered=true]").forEach((screen) => screen.remove());
  const sheets = [...document.querySelectorAll("style")].map(({ sheet }) => sheet);
  return {
    url: location.href,
    width: innerWidth,
    build: document.querySelector("script[src*='/index-']")?.src,
    html: page.innerHTML,
    css: sheets.flatMap(({ cssRules }) => [...cssRules].map(({ cssText }) => cssText)).join(""),
  };
}

/** Stores the page once it has settled, for scripts/last-view.browser.js. Answers a way to cancel. */
export function keepLastView() {
  // With storage full, the next visit only shows its cars later.
  const store = () => AsyncStorage.setItem(KEY, JSON.stringify(pageAsShown())).catch(() => {});
  const timer = setTimeout(store, SETTLE_MS);
  return () => clearTimeout(timer);
}

/** The picture holds one viewer's prices, so it goes when the user or their link changes. */
export const dropLastViewWithViewer = () =>
  useSession.subscribe(() => AsyncStorage.removeItem(KEY));
