import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Carousel } from "react-native-reanimated-carousel";

// Only a clearly sideways drag turns the photo, so that the page still scrolls under a thumb.
function sidewaysOnly(gesture) {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]);
  gesture.config.touchAction = "pan-y";
}

/**
 * The carousel drops a command that comes while it is measuring or moving. So it is given none:
 * each `turn` by an arrow starts a new one at `index`.
 */
export default function Swiper({ photos, index, turn, onIndexChange, renderPhoto }) {
  const [draggedTurn, setDraggedTurn] = useState(null);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Carousel
        key={turn}
        data={photos}
        defaultIndex={index}
        loop={false}
        // Paging springs back from a drag that ends at rest, however far it went.
        snapMode="nearest"
        snapMomentum={0.15}
        // A hard fling would otherwise settle past the last photo, and count as the first.
        overscrollEnabled={false}
        renderItem={({ index: position }) => renderPhoto(position)}
        onScrollStart={() => setDraggedTurn(turn)}
        onSnapToItem={onIndexChange}
        onConfigurePanGesture={sidewaysOnly}
        style={styles.carousel}
      />
      {/* The slides lie in a heap for their first frames, so the photo on show covers them. */}
      {draggedTurn !== turn && (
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
