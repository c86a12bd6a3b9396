import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Carousel } from "react-native-reanimated-carousel";
import useReducedMotion from "../../hooks/device/useReducedMotion";

// Only a clearly sideways drag turns the photo, so that the page still scrolls under a thumb.
function sidewaysOnly(gesture) {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]);
  gesture.config.touchAction = "pan-y";
}

export default function Swiper({ photos, index, onIndexChange, renderPhoto }) {
  const carousel = useRef(null);
  const [firstIndex] = useState(index);
  const [dragged, setDragged] = useState(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index)
      carousel.current?.scrollTo({ index, animated });
  }, [index, animated]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Carousel
        ref={carousel}
        data={photos}
        defaultIndex={firstIndex}
        loop={false}
        // Paging springs back from a drag that ends at rest, however far it went.
        snapMode="nearest"
        snapMomentum={0.15}
        // A hard fling would otherwise settle past the last photo, and count as the first.
        overscrollEnabled={false}
        renderItem={({ index: position }) => renderPhoto(position)}
        onScrollStart={() => setDragged(true)}
        onSnapToItem={onIndexChange}
        onConfigurePanGesture={sidewaysOnly}
        style={styles.carousel}
      />
      {/* The slides lie in a heap for their first frames, so the photo on show covers them. */}
      {!dragged && index === firstIndex && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
          {renderPhoto(index)}
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  cover: { pointerEvents: "none" },
  carousel: { width: "100%", height: "100%" },
});
