import { useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import useReducedMotion from "./useReducedMotion";

const SETTLE_MS = 150;
const SHARE_ABOVE = 0.25;

/**
 * Scrolls a list's first rows into view when `cause` takes a new value and they are `ready`.
 * Answers the `onLayout` of the list's header.
 */
export default function useRevealRows(list, cause, ready) {
  const [headerHeight, setHeaderHeight] = useState(0);
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();
  const revealed = useRef(cause);

  useEffect(() => {
    if (!cause) revealed.current = cause;
    if (cause === revealed.current || !ready) return undefined;
    // The header changes its height with the cause, and is measured a moment later.
    const timer = setTimeout(() => {
      revealed.current = cause;
      list.current?.scrollToOffset({ offset: headerHeight - height * SHARE_ABOVE, animated });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [list, cause, ready, headerHeight, height, animated]);

  return ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height);
}
