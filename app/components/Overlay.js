import { useWindowDimensions } from "react-native";
import Modal from "react-native-modal";
import { colors, motion } from "../constants/theme";
import useReducedMotion from "../hooks/useReducedMotion";

/** What a sheet and a dialog share: the scrim, the ways out, and calm for those who ask for it. */
export default function Overlay({ label, visible, onClose, durationMs, ...props }) {
  const { width, height } = useWindowDimensions();
  const still = useReducedMotion();
  const timing = (ms) => (still ? 1 : ms);
  return (
    <Modal
      aria-label={label}
      isVisible={visible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      deviceWidth={width}
      deviceHeight={height * 2}
      backdropColor={colors.scrim}
      backdropOpacity={0.45}
      animationInTiming={timing(durationMs)}
      animationOutTiming={timing(motion.fadeMs)}
      backdropTransitionInTiming={timing(motion.fadeMs)}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      {...props}
    />
  );
}
