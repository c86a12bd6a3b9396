import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, space } from "../constants/theme";
import { DialogOutlet } from "../context/DialogContext";
import useWide from "../hooks/useWide";
import AppText from "./AppText";
import IconBox from "./IconBox";
import IconButton from "./IconButton";
import Overlay from "./Overlay";

/** A bottom sheet, centred on wide screens. With `scroll={false}` the children go in unpadded. */
export default function Sheet({
  visible,
  title,
  icon,
  onClose,

  footer,
  scroll = true,
  children,
}) {
  // The browser's Back button can leave a screen while its sheet is open.
  const shown = useIsFocused() && visible;
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      visible={shown}
      onClose={onClose}

      rises={!wide}
      style={styles.overlay}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, wide && styles.centred]}>
        <View style={[styles.sheet, wide && styles.floating, { paddingBottom: bottom + space.lg }]}>
          {!wide && <View style={styles.handle} />}
          <View style={styles.head}>
            {icon && <IconBox name={icon} />}
            <AppText variant="title" level={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.foot}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {shown && <DialogOutlet />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { margin: 0 },
  frame: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  centred: { justifyContent: "center" },
  sheet: {
    width: "100%",
    maxWidth: 560,
    maxHeight: "92%",
    paddingTop: space.sm,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floating: { borderRadius: radii.sheet },
  handle: {
    alignSelf: "center",
    width: 48,
    height: 6,
    backgroundColor: colors.line,
    borderRadius: radii.pill,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  title: { flex: 1, minWidth: 0 },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.xs },
  foot: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.lg },
});
