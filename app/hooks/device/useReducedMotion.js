import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const useReducedMotion = create(() => false);

/** Keeps the hook in step with the device's setting. */
export function followMotionSetting() {
  const update = (reduced) => useReducedMotion.setState(Boolean(reduced), true);
  AccessibilityInfo.isReduceMotionEnabled().then(update);
  const listener = AccessibilityInfo.addEventListener("reduceMotionChanged", update);
  return () => listener.remove();
}

export default useReducedMotion;
