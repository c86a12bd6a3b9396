import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import CarCard from "../catalog/CarCard";

/** The first four cars. They wrap in pairs, so that no width leaves one alone on a row. */
export default function FewCars({ cars }) {
  const pairs = [cars.slice(0, 2), cars.slice(2, 4)].filter((pair) => pair.length > 0);
  return (
    <View style={styles.row}>
      {pairs.map((pair) => (
        <View key={pair[0].id} style={[styles.row, styles.pair]}>
          {pair.map((vehicle) => (
            <CarCard key={vehicle.id} vehicle={vehicle} style={styles.card} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
  card: { flexGrow: 1, flexBasis: 156, minWidth: "min-content", maxWidth: 400 },
});
