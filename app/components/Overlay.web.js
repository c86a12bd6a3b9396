import { Modal, StyleSheet, View } from "react-native";
import { colors, motion, space } from "../constants/theme";
import useReducedMotion from "../hooks/device/useReducedMotion";

// react-native-modal logs an error in a browser and animates there from script, so this is CSS.
export default function Overlay({ label, visible, rises = false, onClose, style, children }) {
  const moving = !useReducedMotion();
  return (
    <Modal transparent aria-label={label} visible={visible} onRequestClose={onClose}>
      <View onClick={onClose} style={[styles.scrim, moving && styles.fade]} />
      <View style={[styles.content, moving && (rises ? styles.rise : styles.fade), style]}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, justifyContent: "center", margin: space.xl, pointerEvents: "box-none" },
  fade: { animationKeyframes: { from: { opacity: 0 } }, animationDuration: `${motion.fadeMs}ms` },
  rise: {
    animationKeyframes: { from: { transform: "translateY(100%)" } },
    animationDuration: `${motion.sheetMs}ms`,
    animationTimingFunction: "cubic-bezier(0.16, 1, 0.3, 1)",
  },
});
