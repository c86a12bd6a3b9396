import { StyleSheet, View } from "react-native";
import { colors, radii, space, tones } from "../constants/theme";
import useAnnouncement from "../hooks/device/useAnnouncement";
import AppText from "./AppText";
import Icon from "./Icon";

/** A message in the flow of a page, in one of the theme's tones. Children go under the text. */
export default function Notice({
  tone = "waiting",
  icon = tone === "failed" ? "alert-circle" : "information-circle",
  title,
  message,
  right,
  children,
}) {
  const { fill, text, dot } = tones[tone];
  useAnnouncement(title, message);
  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: `${dot}55` }]}>
      <View style={styles.row}>
        <Icon name={icon} color={text} />
        <View role={tone === "failed" ? "alert" : "status"} aria-live="polite" style={styles.texts}>
          {title ? (
            <AppText variant="strong" color={text}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="support" color={title ? colors.text : text}>
              {message}
            </AppText>
          ) : null}
        </View>
        {right}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.md, borderRadius: radii.panel, borderWidth: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: 2 },
});
