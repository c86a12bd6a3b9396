import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useWide from "./useWide";

/** The room that a header leaves for the status bar, unless the wide tab bar already has. */
export default function useTopClearance() {
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { top } = useSafeAreaInsets();
  return useWide() && inTab ? 0 : top;
}
