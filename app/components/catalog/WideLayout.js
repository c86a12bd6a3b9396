import { StyleSheet, View } from "react-native";
import { layout, radii, space } from "../../constants/theme";
import Card from "../Card";
import Screen from "../Screen";
import DetailBar from "./DetailBar";
import Gallery from "./Gallery";

const PHOTO_WIDTH = 730;

/** Photos beside the price and the main button, with the details in columns below. */
export default function WideLayout({
  name,
  photos,
  buttons,
  summary,
  facts,
  similar,
  costs,
  wholeCost,
  details,
  links,
  action,
  onRefresh,
}) {
  return (
    <Screen
      header={<DetailBar title={name} right={buttons} />}
      maxWidth={layout.site}
      onRefresh={onRefresh}
      contentStyle={styles.content}
    >
      <View style={styles.columns}>
        <View style={styles.look}>
          <Gallery name={name} photos={photos} width={PHOTO_WIDTH} style={styles.gallery} />
          {facts}
          {wholeCost}
        </View>
        <Card style={styles.offer}>
          {summary}
          {costs}
          {action}
        </Card>
      </View>
      {similar}
      <Card style={styles.details}>{details}</Card>
      {links}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xxl, paddingTop: space.xxl },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: space.xxl },
  look: { flex: 1, gap: space.lg },
  gallery: { borderRadius: radii.card },
  offer: { width: 420, gap: space.lg, padding: space.xxl },
  details: { flexDirection: "row", gap: space.section, padding: space.xxl },
});
