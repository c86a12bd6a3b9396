import { Platform, useWindowDimensions } from "react-native";

/**
 * The style of a block of text in a row that wraps: it takes a line of its own sooner than break a
 * word. A browser measures the words. A phone is told the longest one's `width` at normal size,
 * and the width of whatever is `beside` it in the block.
 */
export default function useWordRoom(width, beside = 0) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Platform.OS === "web" ? "min-content" : width * fontScale + beside;
  return { flexGrow: 1, flexShrink: 1, flexBasis };
}
