import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { CARD_RATIO } from "./cardShape";

/** The outline to hold the card in. Its shadow dims the rest of the picture. */
export default function GuideFrame({ area }) {
  const width = Math.min(area.width * 0.9, area.height * 0.72 * CARD_RATIO);
  return (
    <View testID="guide-frame" style={[styles.frame, { width, height: width / CARD_RATIO }]} />
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.panel,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1000px ${colors.overPhoto}`,
  },
});
