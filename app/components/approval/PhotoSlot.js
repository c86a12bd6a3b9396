import { Image, StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import { CARD_RATIO } from "./cardShape";

const ICONS = { front: "id-card-outline", back: "barcode-outline" };

/** One side of the license: an empty frame that opens the camera, or the photo, to retake. */
export default function PhotoSlot({ side, photo, disabled, onScan, onPick }) {
  return (
    <View style={styles.slot}>
      <AppText variant="eyebrow" center style={styles.title}>
        {side}
      </AppText>
      <Touchable
        label={`${photo ? "Retake" : "Scan"} the ${side}`}
        disabled={disabled}
        onPress={onScan}
        style={[styles.frame, !photo && styles.empty]}
      >
        {photo ? (
          <>
            {/* Not expo-image, which would keep a copy of the license on disk. */}
            <Image source={{ uri: photo.uri }} aria-hidden style={StyleSheet.absoluteFill} />
            <View style={styles.retake}>
              <Icon name="refresh" size={14} color={colors.onDark} />
              <AppText variant="caption" color={colors.onDark}>
                Retake
              </AppText>
            </View>
          </>
        ) : (
          <>
            <Icon name={ICONS[side]} size={32} color={colors.accentText} />
            <AppText variant="strong">Scan</AppText>
          </>
        )}
      </Touchable>
      <Touchable
        label={`Choose photo of the ${side}`}
        disabled={disabled}
        onPress={onPick}
        style={styles.pick}
      >
        <AppText variant="support" color={colors.accentText} center>
          Choose photo
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  title: { marginBottom: space.sm },
  frame: {
    aspectRatio: CARD_RATIO,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    overflow: "hidden",
    backgroundColor: colors.page,
    borderRadius: radii.panel,
  },
  empty: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.fieldEdge },
  retake: {
    position: "absolute",
    right: 6,
    bottom: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.dark,
    borderRadius: radii.pill,
  },
  pick: { justifyContent: "center" },
});
