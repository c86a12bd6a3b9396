import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import useAnnouncement from "../../hooks/device/useAnnouncement";
import { SORTS } from "../../utils/browseFilters";
import { countOf } from "../../utils/format";
import AppText from "../AppText";
import Chip from "../Chip";
import PickerChip from "../PickerChip";
import Touchable from "../Touchable";

/** How many cars match, their order and the map. `onChange` gets the route params that changed. */
export default function ResultBar({ total, sort, onMap, onChange, onClear }) {
  useAnnouncement(total !== undefined && countOf(total, "car"));
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.count]}>
        <View role="status" aria-live="polite">
          <AppText variant="heading">
            {total === undefined ? "Cars" : countOf(total, "car")}
          </AppText>
          <AppText variant="tiny">{SORTS.find(({ value }) => value === sort).label}</AppText>
        </View>
        {onClear && total > 0 && (
          <Touchable label="Clear filters" onPress={onClear} style={styles.clear}>
            <AppText variant="support" color={colors.accentText}>
              Clear
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.row}>
        <PickerChip
          label="Sort"
          text="Sort"
          options={SORTS}
          value={sort}
          onChange={(next) => onChange({ sort: next === "price_asc" ? undefined : next })}
        />
        <Chip
          icon="map-outline"
          label="Map"
          selected={onMap}
          onPress={() => onChange({ view: onMap ? undefined : "map" })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  count: { flexGrow: 1, flexShrink: 1 },
  clear: { alignItems: "center", justifyContent: "center" },
});
