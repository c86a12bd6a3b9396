import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../constants/theme";

/** A row that scrolls sideways, out to the edges of the page's gutter. */
export default function SideScroller({ gap = space.sm, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
