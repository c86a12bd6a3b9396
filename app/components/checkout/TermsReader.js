import { useRef, useState } from "react";
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import ContractText from "./ContractText";

// Zoomed browsers and Android stop a fraction short of the end.
const SLACK = 24;
const TALLEST = 380;

/** The whole contract in a box that scrolls. `onRead` fires when its end has been in view. */
export default function TermsReader({ text, read, onRead }) {
  const windowHeight = useWindowDimensions().height;
  const sizes = useRef({ offset: 0 });
  const [percent, setPercent] = useState(0);

  function measure(changes) {
    const { offset, box, content } = Object.assign(sizes.current, changes);
    if (read || !box || !content) return;
    if (offset + box >= content - SLACK) onRead();
    else setPercent(Math.round((100 * (offset + box)) / content));
  }

  const color = read ? colors.success : colors.textMuted;
  return (
    <View style={styles.frame}>
      <ScrollView
        role="region"
        // ScrollView ignores aria-label on phones.
        accessibilityLabel="Contract terms"
        tabIndex={Platform.select({ web: 0 })}
        nestedScrollEnabled
        persistentScrollbar
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => measure({ box: nativeEvent.layout.height })}
        onContentSizeChange={(_, content) => measure({ content })}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) =>
          measure({
            offset: contentOffset.y,
            box: layoutMeasurement.height,
            content: contentSize.height,
          })
        }
        style={{ maxHeight: Math.min(TALLEST, windowHeight * 0.42) }}
        contentContainerStyle={styles.text}
      >
        <ContractText text={text} />
      </ScrollView>
      <View style={styles.track}>
        <View style={[styles.bar, read ? styles.done : { width: `${percent}%` }]} />
      </View>
      <View style={styles.foot}>
        <Icon name={read ? "checkmark-circle" : "arrow-down"} size={16} color={color} />
        <AppText variant="caption" color={color} style={styles.status}>
          {read ? "You've reached the end" : "Keep scrolling to unlock the pad"}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    backgroundColor: colors.card,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.line,
  },
  text: { gap: space.sm, padding: space.lg },
  track: { height: 3, backgroundColor: colors.line },
  bar: { height: "100%", backgroundColor: colors.accent },
  done: { backgroundColor: colors.success },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.panel,
  },
  status: { flex: 1 },
});
