import { StyleSheet } from "react-native";
import { colors, space } from "../../constants/theme";
import Section from "../Section";
import CarCard from "./CarCard";
import SideScroller from "./SideScroller";

export default function SimilarCars({ cars }) {
  if (!cars?.length) return null;
  return (
    <Section title="Similar cars you can start">
      <SideScroller gap={space.md}>
        {cars.map((vehicle) => (
          <CarCard key={vehicle.id} vehicle={vehicle} style={styles.card} />
        ))}
      </SideScroller>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { width: 250, borderWidth: 1, borderColor: colors.line, boxShadow: "none" },
});
