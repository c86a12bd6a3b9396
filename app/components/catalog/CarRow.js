import { StyleSheet, useWindowDimensions, View } from "react-native";
import { layout, space } from "../../constants/theme";

const NARROWEST_CARD = 290;

/** How many cards fit side by side. Large text needs wider ones. */
export function useCarColumns() {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, layout.site) - space.lg;
  return Math.max(1, Math.floor(room / (NARROWEST_CARD * Math.max(1, fontScale) + space.lg)));
}

export const intoRows = (cars, columns) =>
  Array.from({ length: Math.ceil(cars.length / columns) }, (_, row) =>
    cars.slice(row * columns, (row + 1) * columns),
  );

/** One row of a grid. `renderCell(index, style)` may return nothing, and the gap is kept. */
export default function CarRow({ columns, renderCell }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, index) => (
        <View key={index} style={styles.cell}>
          {renderCell(index, styles.card)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.lg },
  cell: { flex: 1 },
  card: { flexGrow: 1 },
});
