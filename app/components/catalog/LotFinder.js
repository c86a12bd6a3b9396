import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { colors, space } from "../../constants/theme";
import useWide from "../../hooks/device/useWide";
import { countOf } from "../../utils/format";
import AppText from "../AppText";
import ChoiceRow from "../ChoiceRow";
import LotMap from "../map/LotMap";

/** The map of lots beside their list. Choosing the chosen lot again lets go of it. */
export default function LotFinder({ lots, selectedId, onSelect }) {
  const wide = useWide();
  const toggle = ({ id }) => onSelect(id === selectedId ? undefined : id);
  // On a phone the other rows make way, so that the chosen lot's cars come into sight.
  const chosen = lots.filter(({ id }) => id === selectedId);
  const listed = wide || chosen.length === 0 ? lots : chosen;

  return (
    <View style={[styles.finder, wide && styles.sideBySide]}>
      <LotMap
        lots={lots}
        selectedId={selectedId}
        onSelect={toggle}
        pinText={(lot) => lot.vehicleCount}
        style={wide && styles.wideMap}
      />
      <View
        role="radiogroup"
        aria-label="Pickup lots"
        style={[styles.list, wide && styles.wideList]}
      >
        {listed.map((lot) => (
          <ChoiceRow
            key={lot.id}
            title={lot.name}
            subtitle={`${lot.address}\n${lot.hours}`}
            selected={lot.id === selectedId}
            onPress={() => toggle(lot)}
            pill={
              <AppText variant="caption" color={colors.accentText} style={styles.stock}>
                {countOf(lot.vehicleCount, "car")}
                {lot.fromCents != null && ` from ${formatMoney(lot.fromCents)}`}
              </AppText>
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { gap: space.md },
  sideBySide: { flexDirection: "row", gap: space.lg },
  wideMap: { flex: 2, height: 400 },
  list: { gap: space.sm },
  wideList: { flex: 1 },
  stock: { flexShrink: 1 },
});
