import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import picture from "../../assets/welcome.webp";
import { colors, radii, space } from "../../constants/theme";
import useTopClearance from "../../hooks/device/useTopClearance";
import Brand from "../Brand";
import Picture from "../Picture";

export default function WelcomeHero({ style }) {
  const paddingTop = useTopClearance() + space.xl;
  return (
    <View style={[styles.hero, { paddingTop }, style]}>
      {useIsFocused() && <StatusBar style="light" />}
      <Brand color={colors.onDark} />
      <View style={styles.picture}>
        <Picture source={picture} fit="contain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    padding: space.xl,
    backgroundColor: colors.dark,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  picture: { flexGrow: 1, minHeight: 150, marginHorizontal: -space.xl },
});
