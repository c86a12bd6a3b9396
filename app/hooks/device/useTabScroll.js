import { useScrollToTop } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import useReducedMotion from "./useReducedMotion";

/** A ref for a tab's list, which goes to its top when that tab is tapped again. */
export default function useTabScroll() {
  const list = useRef(null);
  const animated = !useReducedMotion();
  // Given the list itself, React Navigation always animates.
  const scrollable = useMemo(
    () => ({
      current: { scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated }) },
    }),
    [animated],
  );
  useScrollToTop(scrollable);
  return list;
}
