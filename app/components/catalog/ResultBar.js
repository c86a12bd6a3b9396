import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import { SORTS } from "../../utils/browseFilters";
import { countOf } from "../../utils/format";
import AppText from "../AppText";
import SegmentedTabs from "../SegmentedTabs";
import Touchable from "../Touchable";

const VIEWS = [
  { value: "list", label: "List", icon: "list" },
  { value: "map", label: "Map", icon: "map-outline" },
];

/** How many cars match, a way to clear the filters if `onClear` is given, and List or Map. */
export default function ResultBar({ total, sort, onMap, onChangeView, onClear }) {
  return (
    <View style={styles.bar}>
      <View style={styles.count}>
        <View role="status" aria-live="polite">
          <AppText variant="heading">
            {total === undefined ? "Cars" : countOf(total, "car")}
          </AppText>
          <AppText variant="tiny">{SORTS.find(({ value }) => value === sort).label}</AppText>
        </View>
        {onClear && total > 0 && (
          <Touchable onPress={onClear} style={styles.clear}>
            <AppText variant="support" color={colors.accentText}>
              Clear filters
            </AppText>
          </Touchable>
        )}
      </View>
      <SegmentedTabs
        label="View"
        options={VIEWS}
        value={onMap ? "map" : "list"}
        onChange={onChangeView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: space.xs,
  },
  count: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  clear: { justifyContent: "center" },
});
