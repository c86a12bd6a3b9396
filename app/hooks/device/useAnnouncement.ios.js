import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** iOS has no live regions, so this has VoiceOver say these sentences when they appear or change. */
export default function useAnnouncement(...sentences) {
  const navigation = useContext(NavigationContext);
  const text = sentences.filter((sentence) => sentence && typeof sentence === "string").join("\n");
  useEffect(() => {
    if (!text || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, navigation]);
}
