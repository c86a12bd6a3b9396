import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from "react-native";
import { colors, space } from "../constants/theme";
import usePullToRefresh from "../hooks/usePullToRefresh";
import useBottomClearance from "../navigation/useBottomClearance";
import Column from "./Column";
import FootBar from "./FootBar";

/**
 * The frame of every screen: a fixed `header`, a padded column that scrolls clear of the keyboard,
 * and a `footer` pinned under it. With `scroll={false}` the children fill the space, unpadded,
 * and bring their own list. `scrollProps` go to the ScrollView, `ref` included.
 */
export default function Screen({
  header,
  footer,
  scroll = true,
  maxWidth,
  onRefresh,
  scrollProps,
  contentStyle,
  style,
  children,
}) {
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = space.xxl + (footer ? 0 : clearance);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, style]}>
      {header}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.grow}
          tabIndex={Platform.select({ web: 0 })}
          {...scrollProps}
        >
          <Column maxWidth={maxWidth} style={[styles.content, { paddingBottom }, contentStyle]}>
            {children}
          </Column>
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <FootBar maxWidth={maxWidth}>{footer}</FootBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
});
