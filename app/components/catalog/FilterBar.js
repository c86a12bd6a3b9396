import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import useWide from "../../hooks/device/useWide";
import { describePriceRange, SORTS } from "../../utils/browseFilters";
import Chip from "../Chip";
import PickerChip from "../PickerChip";
import BodyTypeCircles from "./BodyTypeCircles";
import PriceSheet from "./PriceSheet";
import SideScroller from "./SideScroller";

const flag = (on) => (on ? "1" : undefined);

/** `onChange` gets the route params that changed. `onWantOffers` stands in for an unlinked user. */
export default function FilterBar({ filters, lotName, driverLinked, onChange, onWantOffers }) {
  const wide = useWide();
  // Each opening is a new sheet, which starts from the range in force.
  const [sheet, setSheet] = useState({ opening: 0, visible: false });
  const range = describePriceRange(filters);
  const Chips = wide ? WrappingRow : SideScroller;

  return (
    <View style={[styles.bar, wide && styles.sideBySide]}>
      <BodyTypeCircles value={filters.bodyType} onChange={(body) => onChange({ body })} />
      <Chips>
        <PickerChip
          label="Sort"
          text="Sort"
          icon="swap-vertical"
          options={SORTS}
          value={filters.sort}
          onChange={(sort) => onChange({ sort: sort === "price_asc" ? undefined : sort })}
        />
        {filters.lotId && (
          <Chip
            role="button"
            selected
            icon="location"
            label={lotName ?? "One lot"}
            aria-label={`Remove the filter ${lotName ?? "One lot"}`}
            endIcon="close"
            onPress={() => onChange({ lot: undefined })}
          />
        )}
        <Chip
          role="button"
          label={range ?? "Price"}
          selected={Boolean(range)}
          endIcon="chevron-down"
          onPress={() => setSheet({ opening: sheet.opening + 1, visible: true })}
        />
        {filters.limitCents != null && (
          <Chip
            label="Within my limit"
            selected={filters.withinLimit}
            onPress={() => onChange({ within: flag(!filters.withinLimit) })}
          />
        )}
        <Chip
          icon="pricetag-outline"
          label="Driver offers"
          selected={filters.driverOffer}
          onPress={
            driverLinked ? () => onChange({ offers: flag(!filters.driverOffer) }) : onWantOffers
          }
        />
      </Chips>
      {sheet.opening > 0 && (
        <PriceSheet
          key={sheet.opening}
          visible={sheet.visible}
          minCents={filters.minCents}
          maxCents={filters.maxCents}
          onApply={onChange}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </View>
  );
}

const WrappingRow = ({ children }) => <View style={styles.wrapping}>{children}</View>;

const styles = StyleSheet.create({
  bar: { gap: space.md },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  wrapping: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: space.sm,
  },
});
