import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../constants/theme";
import { linkTo } from "../../routing/links";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

/** Each market as a link to its cars, or to its waitlist. */
export default function CityLinks({ markets, icon }) {
  return (
    <View style={styles.cities}>
      {markets.map(({ id, name }) => (
        <Touchable key={id} {...linkTo("Browse", { market: id })} style={styles.city}>
          <Icon name={icon} size={18} color={colors.accentText} />
          <AppText variant="strong" style={styles.name}>
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cities: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  city: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
  },
  name: { flexShrink: 1 },
});
