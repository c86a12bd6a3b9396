import { Children } from "react";
import { Text } from "react-native";
import useAnnouncement from "../hooks/device/useAnnouncement";

/** Text that screen readers say as it appears or changes. Text ignores `aria-live` on both phones. */
export default function LiveText({ "aria-live": urgency = "assertive", ...props }) {
  useAnnouncement(Children.toArray(props.children).join(""));
  return <Text accessibilityLiveRegion={urgency} {...props} />;
}
