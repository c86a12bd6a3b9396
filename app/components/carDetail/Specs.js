import { StyleSheet, View } from "react-native";
import { formatMiles } from "../../../rules/vehicle";
import { BODY_LOOKS } from "../../constants/bodyTypes";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import Panel from "../Panel";
import Section from "../Section";
import ValueRow from "../ValueRow";

/** The three facts that a shopper looks for first. */
export function FactStrip({ vehicle }) {
  const facts = {
    Mileage: formatMiles(vehicle.mileage),
    Body: BODY_LOOKS[vehicle.bodyType].label,
    Year: vehicle.year,
  };
  return (
    <Panel style={styles.strip}>
      {Object.entries(facts).map(([label, value], index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.divided]}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="strong" center>
            {value}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

export default function Specs({ vehicle: { color, transmission, fuel, seats, vin }, style }) {
  const specs = { Color: color, Transmission: transmission, Fuel: fuel, Seats: seats, VIN: vin };
  return (
    <Section title="Specs" style={style}>
      <Panel>
        {Object.entries(specs).map(([label, value]) =>
          value ? <ValueRow key={label} label={label} value={value} /> : null,
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: 0, paddingHorizontal: 0, paddingVertical: space.md },
  fact: { flex: 1, alignItems: "center", gap: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.line },
});
