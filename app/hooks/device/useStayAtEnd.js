import { useRef } from "react";

/** A ScrollView's props that follow the newest message, and hold still as earlier ones load. */
export default function useStayAtEnd(newestKey) {
  const ref = useRef(null);
  const seen = useRef({ newestKey: null, height: 0, offset: 0 });
  const toEnd = () => ref.current?.scrollToEnd({ animated: false });

  return {
    ref,
    scrollEventThrottle: 16,
    onLayout: toEnd,
    onKeyboardDidShow: toEnd,
    onScroll({ nativeEvent }) {
      seen.current.offset = nativeEvent.contentOffset.y;
    },
    onContentSizeChange(_, height) {
      const before = seen.current;
      const offset = before.offset + height - before.height;
      if (newestKey === before.newestKey) ref.current?.scrollTo({ y: offset, animated: false });
      else toEnd();
      seen.current = { newestKey, height, offset };
    },
  };
}
