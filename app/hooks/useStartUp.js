import { useEffect, useState } from "react";
import { keepCache } from "../stores/queryCache";
import restoreDevice from "../stores/restoreDevice";
import { followOtherTabs } from "../stores/session";
import { loadFonts } from "../utils/fonts";
import { followMotionSetting } from "./device/useReducedMotion";

/** True once the fonts, the session and that viewer's cache are in place. Needs no network. */
export default function useStartUp(prepared) {
  const [ready, setReady] = useState(prepared);

  useEffect(() => {
    if (!prepared) Promise.allSettled([loadFonts(), restoreDevice()]).then(() => setReady(true));
  }, [prepared]);

  useEffect(() => (ready ? keepCache() : undefined), [ready]);
  useEffect(() => followOtherTabs(), []);
  useEffect(() => followMotionSetting(), []);

  return ready;
}
