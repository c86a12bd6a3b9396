import { StyleSheet, useWindowDimensions, View } from "react-native";
import picture from "../../assets/offers.webp";
import { colors, radii, space } from "../../constants/theme";
import useWide from "../../hooks/device/useWide";
import AppText from "../AppText";
import Card from "../Card";
import DriverBadge from "../catalog/DriverBadge";
import Picture from "../Picture";

// On a shorter screen the picture would push the buttons out of sight.
const PICTURE_FROM_HEIGHT = 720;

/** The invitation to link, over the buttons that do it. It names no car's price. */
export default function OffersPitch({ title, message, pictured, children }) {
  const roomy = useWindowDimensions().height >= PICTURE_FROM_HEIGHT;
  const wide = useWide();
  return (
    <Card style={styles.card}>
      <View style={styles.stage}>
        <DriverBadge label="Drivers only" />
        <AppText variant="title" level={2} color={colors.onDark}>
          {title}
        </AppText>
        <AppText color={colors.onDark}>{message}</AppText>
        {pictured && roomy && (
          <View style={wide ? styles.largePicture : styles.picture}>
            <Picture source={picture} fit="contain" />
          </View>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  stage: {
    gap: space.sm,
    padding: space.lg,
    backgroundColor: colors.dark,
    borderRadius: radii.panel,
  },
  picture: { height: 180 },
  largePicture: { height: 280 },
  actions: { gap: space.sm, padding: 6, paddingTop: 0 },
});
