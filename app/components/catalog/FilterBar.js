import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import { describeFilters, flag } from "../../utils/browseFilters";
import Chip from "../Chip";
import FilterCircles from "./FilterCircles";
import SideScroller from "./SideScroller";

/** `onChange` gets the route params that changed. `onWantOffers` stands in for an unlinked user. */
export default function FilterBar({ filters, lotName, driverLinked, onChange, onWantOffers }) {
  const inForce = describeFilters(filters, lotName);
  return (
    <View style={styles.bar}>
      <FilterCircles
        bodyType={filters.bodyType}
        driverOffer={filters.driverOffer}
        onChangeBody={(body) => onChange({ body })}
        onToggleOffers={
          driverLinked ? () => onChange({ offers: flag(!filters.driverOffer) }) : onWantOffers
        }
      />
      {inForce.length > 0 && (
        <SideScroller>
          {inForce.map(({ label, removal }) => (
            <Chip
              key={Object.keys(removal)[0]}
              role="button"
              selected
              label={label}
              aria-label={`Remove the filter ${label}`}
              endIcon="close"
              onPress={() => onChange(removal)}
            />
          ))}
        </SideScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm } });
