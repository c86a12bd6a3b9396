import { Platform, StyleSheet } from "react-native";
import { colors, space } from "../constants/theme";
import useBottomClearance from "../hooks/device/useBottomClearance";
import usePullToRefresh from "../hooks/device/usePullToRefresh";
import Column from "./Column";
import FootBar from "./FootBar";
import FormScroller from "./FormScroller";
import KeyboardSpace from "./KeyboardSpace";

/**
 * The frame of every screen: a fixed `header`, a padded column that scrolls clear of the keyboard,
 * and a `footer` pinned under it. A short form's `submit` follows the column, and is pinned only
 * when the column has to scroll. With `scroll={false}` the children fill the space, unpadded, and
 * bring their own list. `scrollProps` go to the ScrollView, `ref` included.
 */
export default function Screen({
  header,
  footer,
  submit,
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
  const paddingBottom = submit ? space.xs : space.xxl + (footer ? 0 : clearance);

  return (
    <KeyboardSpace role="main" style={[styles.screen, style]}>
      {header}
      {scroll ? (
        <FormScroller
          style={submit && styles.hug}
          refreshControl={refreshControl}
          contentContainerStyle={styles.grow}
          tabIndex={Platform.select({ web: 0 })}
          {...scrollProps}
        >
          <Column maxWidth={maxWidth} style={[styles.content, { paddingBottom }, contentStyle]}>
            {children}
          </Column>
        </FormScroller>
      ) : (
        children
      )}
      {submit ? (
        <Column maxWidth={maxWidth} style={[styles.submit, { marginBottom: clearance }]}>
          {submit}
        </Column>
      ) : null}
      {footer ? <FootBar maxWidth={maxWidth}>{footer}</FootBar> : null}
    </KeyboardSpace>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  hug: { flexGrow: 0 },
  submit: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
});
