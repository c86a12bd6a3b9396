import { useEffect } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { colors, motion } from "../constants/theme";
import useReducedMotion from "../hooks/device/useReducedMotion";
import ScrimModal from "./ScrimModal";

const FADE = { animationIn: "fadeIn", animationOut: "fadeOut" };

/** What a sheet and a dialog share: the scrim and the ways out. It fades in, unless it `rises`. */
export default function Overlay({ label, visible, rises = false, onClose, style, children }) {
  const { width } = useWindowDimensions();
  const still = useReducedMotion();
  const timing = (ms) => (still ? 1 : ms);

  // A keyboard that is already up would lie over the buttons.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <ScrimModal
      aria-label={label}
      isVisible={visible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      deviceWidth={width}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      {...(!rises && FADE)}
      animationInTiming={timing(rises ? motion.sheetMs : motion.fadeMs)}
      animationOutTiming={timing(motion.fadeMs)}
      backdropTransitionInTiming={timing(motion.fadeMs)}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={style}
    >
      {children}
    </ScrimModal>
  );
}
