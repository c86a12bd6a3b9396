import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../constants/theme";
import useWide from "../hooks/device/useWide";

/**
 * A view that ends where the keyboard begins. Android needs it as much as iOS, because a window
 * drawn edge to edge is not resized. It fills a screen, or the window when `inOverlay`.
 */
export default function KeyboardSpace({ inOverlay = false, ...props }) {
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { top } = useSafeAreaInsets();
  // React Native takes the view to start at the window's top, but a tablet has its tabs there.
  const underTabs = useWide() && inTab && !inOverlay;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={underTabs ? top + layout.tabBar : 0}
      {...props}
    />
  );
}
