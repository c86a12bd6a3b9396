import { StyleSheet, View } from "react-native";
import picture from "../../assets/offers.webp";
import { colors, radii, space } from "../../constants/theme";
import { linkTo } from "../../routing/links";
import AppText from "../AppText";
import Button from "../Button";
import DriverBadge from "../catalog/DriverBadge";
import Picture from "../Picture";

/** It names no price: those are for linked drivers. */
export default function DriverPitch({ partnerName }) {
  return (
    <View style={styles.pitch}>
      <View style={styles.words}>
        <DriverBadge label="Drivers only" />
        <AppText variant="pageTitle" level={2} color={colors.onDark}>
          Drive with {partnerName}? Pay less.
        </AppText>
        <AppText color={colors.onDark}>
          Link your driver account to see lower monthly prices on selected cars. The price you sign
          at stays for as long as you keep the car.
        </AppText>
        <Button label="See driver offers" {...linkTo("Offers")} style={styles.button} />
      </View>
      <View style={styles.picture}>
        <Picture source={picture} fit="contain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.section,
    padding: space.xxl,
    backgroundColor: colors.dark,
    borderRadius: radii.sheet,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 360, alignItems: "flex-start", gap: space.md },
  button: { maxWidth: "100%", marginVertical: space.sm },
  picture: { flexGrow: 1, flexShrink: 1, flexBasis: 360, aspectRatio: 2 },
});
