import { useId } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../constants/theme";
import useLazyComponent from "../../hooks/device/useLazyComponent";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import LoadingState from "../LoadingState";

const loadPad = () => import("./SignaturePad");
const RATIO = 2;
const HINT = Platform.select({
  web: "Sign with a finger, a mouse or the arrow keys.",
  default: "Sign with a finger.",
});

/** The pad in its frame, with Clear. `onDrawing` says when a finger is down. */
export default function SignatureField({ strokes, locked, busy, onChange, onDrawing }) {
  const { Component: Pad, error, retry } = useLazyComponent(loadPad);
  const hintId = useId();
  const empty = strokes.length === 0;

  function handleStroke(stroke) {
    onDrawing(false);
    if (stroke.length > 0) onChange([...strokes, stroke]);
  }

  return (
    <View style={styles.field}>
      <View style={[styles.frame, locked && styles.locked]}>
        {locked ? (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={24} color={colors.textMuted} />
            <AppText variant="support" center>
              Read the terms to the end first
            </AppText>
          </View>
        ) : (
          <View style={styles.line} />
        )}
        {Pad && (
          <Pad
            ratio={RATIO}
            label={`Signature pad, ${locked ? "locked" : empty ? "empty" : "signed"}`}
            hintId={hintId}
            strokes={strokes}
            disabled={locked || busy}
            onBegin={() => onDrawing(true)}
            onStroke={handleStroke}
          />
        )}
        {!Pad &&
          !locked &&
          (error ? (
            <Button variant="link" label="The pad didn't load. Try again" onPress={retry} />
          ) : (
            <LoadingState />
          ))}
      </View>
      <View style={styles.foot}>
        <AppText variant="caption" id={hintId} style={styles.hint}>
          {HINT}
        </AppText>
        <Button
          small
          label="Clear"
          variant="outline"
          disabled={empty || busy}
          onPress={() => onChange([])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm, width: "100%", maxWidth: 520, alignSelf: "center" },
  frame: {
    aspectRatio: RATIO,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.card,
    borderRadius: radii.panel,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.fieldEdge,
  },
  locked: { backgroundColor: colors.track, borderColor: colors.lineStrong },
  lock: {
    position: "absolute",
    inset: space.lg,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  line: {
    position: "absolute",
    left: space.xxl,
    right: space.xxl,
    bottom: "24%",
    height: 1,
    backgroundColor: colors.lineStrong,
  },
  foot: { flexDirection: "row", alignItems: "center", gap: space.md },
  hint: { flex: 1 },
});
