import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, space } from "../constants/theme";
import { DialogOutlet } from "../context/DialogContext";
import useKeyboardOpen from "../hooks/device/useKeyboardOpen";
import useWide from "../hooks/device/useWide";
import AppText from "./AppText";
import FormScroller from "./FormScroller";
import IconButton from "./IconButton";
import KeyboardSpace from "./KeyboardSpace";
import Overlay from "./Overlay";

// On a narrower phone, large text would break a word of the title in two.
const LARGE_TITLE_FROM = 360;

/** A bottom sheet, centred on wide screens. With `scroll={false}` the children go in unpadded. */
export default function Sheet({ visible, title, onClose, footer, scroll = true, children }) {
  // The browser's Back button can leave a screen while its sheet is open.
  const shown = useIsFocused() && visible;
  const wide = useWide();
  const narrow = useWindowDimensions().width < LARGE_TITLE_FROM;
  const typing = useKeyboardOpen();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} visible={shown} onClose={onClose} rises={!wide} style={styles.overlay}>
      <KeyboardSpace inOverlay style={[styles.frame, wide && styles.centred, { paddingTop: top }]}>
        <View
          style={[
            styles.sheet,
            wide && styles.floating,
            { paddingBottom: (typing ? 0 : bottom) + space.lg },
          ]}
        >
          {!wide && <View style={styles.handle} />}
          <View style={styles.head}>
            <AppText variant={narrow ? "heading" : "title"} level={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {scroll ? (
            <FormScroller contentContainerStyle={styles.body}>{children}</FormScroller>
          ) : (
            children
          )}
          {footer ? <View style={styles.foot}>{footer}</View> : null}
        </View>
      </KeyboardSpace>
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
