import { pageTitle } from "../../../app/routing/titles.js";
import useSettings from "../hooks/useSettings.js";

/** Names the browser's tab. */
export default function TabTitle({ page }) {
  return <title>{pageTitle(`${page} · Console`, useSettings()?.operatorName)}</title>;
}
