import { StyleSheet, View } from "react-native";
import { layout } from "../constants/theme";

/** Centres its content at a readable width. */
export default function Column({ maxWidth = layout.column, style, ...props }) {
  return <View style={[styles.column, { maxWidth }, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: { width: "100%", alignSelf: "center" },
});
