import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, radii, shadows, space } from "../../constants/theme";
import IconButton from "../IconButton";
import Lazy from "../Lazy";
import CarPhoto from "./CarPhoto";

const loadSwiper = () => import("./Swiper");

/** A car's photos. The arrows work at once; swiping joins in when its code has arrived. */
export default function Gallery({ name, photos, width, overlap = 0, style }) {
  const [{ index, turn }, setShown] = useState({ index: 0, turn: 0 });
  const count = photos.length;
  const renderPhoto = (position) => (
    <CarPhoto
      photo={photos[position]}
      alt={`${name}, photo ${position + 1} of ${count}`}
      width={width}
      style={styles.photo}
    />
  );
  const arrow = (step) => ({
    fill: colors.clear,
    onPress: () => setShown({ index: (index + step + count) % count, turn: turn + 1 }),
  });
  // A swipe that settles after an arrow was tapped no longer counts.
  const handleSwipe = (next) =>
    setShown((now) => (now.turn === turn ? { index: next, turn } : now));

  if (count < 2) return <View style={[styles.gallery, style]}>{renderPhoto(0)}</View>;
  return (
    <View style={[styles.gallery, style]}>
      <Lazy
        load={loadSwiper}
        fallback={renderPhoto(index)}
        photos={photos}
        index={index}
        turn={turn}
        onIndexChange={handleSwipe}
        renderPhoto={renderPhoto}
      />
      <View style={[styles.controls, { bottom: overlap }]}>
        <View style={styles.pill} />
        <IconButton icon="chevron-back" label="Previous photo" {...arrow(-1)} />
        <View
          role="status"
          accessible
          aria-label={`Photo ${index + 1} of ${count}`}
          style={styles.dots}
        >
          {photos.map((_, position) => (
            <View key={position} style={[styles.dot, position === index && styles.current]} />
          ))}
        </View>
        <IconButton icon="chevron-forward" label="Next photo" {...arrow(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: layout.photoRatio, overflow: "hidden", backgroundColor: colors.track },
  photo: { width: "100%", height: "100%", borderRadius: 0 },
  controls: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
  },
  pill: {
    position: "absolute",
    inset: space.sm,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    boxShadow: shadows.control,
  },
  dots: { flexShrink: 1, flexDirection: "row", gap: space.xs },
  dot: {
    flexShrink: 1,
    width: 8,
    height: 8,
    backgroundColor: colors.lineStrong,
    borderRadius: radii.pill,
  },
  current: { width: 20, backgroundColor: colors.accent },
});
