import { useImperativeHandle, useRef } from "react";
import { ScrollView } from "react-native";

/**
 * A ScrollView that centres its focused field when the keyboard takes room from it. iOS would
 * leave the field where it was, which may be under the button that has moved up.
 */
export default function FormScroller({ onLayout, ref, ...props }) {
  const scroller = useRef(null);
  const field = useRef(null);
  const height = useRef(0);

  function centreField() {
    field.current?.measureLayout(scroller.current.getInnerViewRef(), (x, top, width, size) => {
      const y = Math.max(0, top - Math.max(0, height.current - size) / 2);
      scroller.current?.scrollTo({ y, animated: false });
    });
  }

  function handleLayout(event) {
    const shrunk = event.nativeEvent.layout.height < height.current;
    height.current = event.nativeEvent.layout.height;
    if (shrunk) centreField();
    onLayout?.(event);
  }

  function handleFocus(event) {
    // A sheet's field is nothing to the screen that the sheet was opened from.
    event.stopPropagation();
    field.current = event.target;
  }

  useImperativeHandle(ref, () => scroller.current);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      // Until the keyboard has risen, iOS limits a scroll to what the taller view allowed.
      onKeyboardDidShow={centreField}
      onFocus={handleFocus}
      onBlur={({ target }) => target === field.current && (field.current = null)}
      {...props}
    />
  );
}
