import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import IconBox from "../IconBox";

export const FORM_WIDTH = 460;

export default function FormIntro({ icon, message }) {
  return (
    <View style={styles.intro}>
      <IconBox name={icon} size={64} fill={colors.accent} color={colors.onAccent} />
      <AppText color={colors.textMuted} center>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: space.md, paddingTop: space.sm },
});
