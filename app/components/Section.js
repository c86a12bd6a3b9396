import { StyleSheet, View } from "react-native";
import { space } from "../constants/theme";
import AppText from "./AppText";

/** A group under a second-level heading, set as an eyebrow when `small`. */
export default function Section({ title, small = false, style, children }) {
  return (
    <View style={[small ? styles.small : styles.section, style]}>
      <AppText variant={small ? "eyebrow" : "heading"} level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  small: { gap: space.sm },
});
