import { Platform, StyleSheet, TextInput, View } from "react-native";
import { colors, layout, radii, space, type } from "../../constants/theme";
import useWide from "../../hooks/device/useWide";
import AppText from "../AppText";
import IconButton from "../IconButton";
import ChatPhoto from "./ChatPhoto";

const QUIET = { fill: colors.clear, color: colors.textMuted };

/** `draft` is what useDraft answers. */
export default function Composer({ draft }) {
  const hasKeyboard = useWide() && Platform.OS === "web";

  function handleKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (!hasKeyboard || key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    draft.send();
  }

  return (
    <>
      {draft.photoUri && (
        <View style={styles.attachment}>
          <ChatPhoto source={{ uri: draft.photoUri }} style={styles.preview} />
          <IconButton icon="close" label="Remove the photo" onPress={draft.removePhoto} />
        </View>
      )}
      {draft.problem && (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {draft.problem}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          icon="camera-outline"
          label="Take a photo"
          onPress={draft.takePhoto}
          {...QUIET}
        />
        <IconButton
          icon="image-outline"
          label="Choose a photo"
          onPress={draft.pickPhoto}
          {...QUIET}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write to us"
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          value={draft.text}
          onChangeText={draft.setText}
          onKeyPress={handleKeyPress}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          disabled={!draft.sendable}
          onPress={draft.send}
          fill={draft.sendable ? colors.accent : colors.line}
          color={draft.sendable ? colors.onAccent : colors.textMuted}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: "row", alignItems: "center", gap: space.sm },
  preview: { width: 64 },
  row: { flexDirection: "row", alignItems: "flex-end", marginLeft: -space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.target,
    maxHeight: 112,
    marginRight: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: colors.text,
    backgroundColor: colors.page,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    ...Platform.select({ web: { fieldSizing: "content", outlineOffset: -1 } }),
  },
});
