import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../constants/theme";
import useKeyboardOpen from "./useKeyboardOpen";
import useWide from "./useWide";

/** The room that a screen leaves at its foot: for the raised tab, or else for the home bar. */
export default function useBottomClearance() {
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  if (useKeyboardOpen()) return 0;
  return inTab && !wide ? layout.tabLift : bottom;
}
