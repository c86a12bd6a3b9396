import { StyleSheet, View } from "react-native";
import { CAR_FIELDS, carFieldNames } from "../../../rules/fleet";
import { formatMiles, fuelLabel } from "../../../rules/vehicle";
import { BODY_LOOKS } from "../../constants/bodyTypes";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import Panel from "../Panel";
import Section from "../Section";
import ValueRow from "../ValueRow";

const FORMATS = { fuel: fuelLabel, rangeMiles: ({ rangeMiles }) => formatMiles(rangeMiles) };

const shown = (vehicle, name) => vehicle[name] && (FORMATS[name]?.(vehicle) ?? vehicle[name]);

/** The three facts that a shopper looks for first. */
export function FactStrip({ vehicle }) {
  const facts = [
    ["Mileage", formatMiles(vehicle.mileage)],
    ["Fuel", fuelLabel(vehicle)],
    vehicle.mpg ? ["MPG", vehicle.mpg] : ["Range", shown(vehicle, "rangeMiles")],
    ["Body", BODY_LOOKS[vehicle.bodyType].label],
    ["Year", vehicle.year],
  ].filter(([, value]) => value);
  return (
    <Panel style={styles.strip}>
      {facts.slice(0, 3).map(([label, value], index) => (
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

const SPECS = [...carFieldNames(({ required, unit }) => !required && unit !== "money"), "vin"];

export default function Specs({ vehicle, style }) {
  return (
    <Section title="Specs" style={style}>
      <Panel>
        <ValueRow label="Body" value={BODY_LOOKS[vehicle.bodyType].label} />
        {SPECS.filter((name) => vehicle[name]).map((name) => (
          <ValueRow key={name} label={CAR_FIELDS[name].label} value={shown(vehicle, name)} />
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    rowGap: space.md,
    paddingHorizontal: 0,
    paddingVertical: space.md,
  },
  fact: { flexGrow: 1, minWidth: "33%", alignItems: "center", gap: 2, paddingHorizontal: space.xs },
  // A fact that large text pushes to a new line has its divider on the panel's own edge.
  divided: { marginLeft: -1, borderLeftWidth: 1, borderLeftColor: colors.line },
});
