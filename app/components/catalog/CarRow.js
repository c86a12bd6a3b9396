import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { layout, space } from "../../constants/theme";

export const CARD_GAP = space.md;

/** A card takes at least this share of the room, kept between these widths. */
export const CARD_ROOM = { least: 156, share: 0.3, most: 260 };

/** How many cards fit side by side. Large text needs wider ones. */
export function carColumns(width, fontScale = 1) {
  const { least, share, most } = CARD_ROOM;
  const room = Math.min(width, layout.site) - 2 * space.lg;
  const card = Math.min(Math.max(least, room * share), most) * Math.max(1, fontScale);
  return Math.max(1, Math.floor((room + CARD_GAP) / (card + CARD_GAP)));
}

export function useCarColumns() {
  const { width, fontScale } = useWindowDimensions();
  return carColumns(width, fontScale);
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
  row: { flexDirection: "row", gap: CARD_GAP, ...Platform.select({ web: { flexWrap: "wrap" } }) },
  // A browser does not tell its text size, so there a card whose prices outgrow it takes the row.
  cell: { flex: 1, ...Platform.select({ web: { minWidth: "min-content" } }) },
  card: { flexGrow: 1 },
});
