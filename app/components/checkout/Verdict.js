import { StyleSheet, View } from "react-native";
import { colors, space, tones } from "../../constants/theme";
import useAnnouncement from "../../hooks/device/useAnnouncement";
import AppText from "../AppText";
import IconBox from "../IconBox";

/** Where checkout stands, when there is nothing to fill in. */
export default function Verdict({ tone, icon, title, message }) {
  const { fill, text, dot } = tones[tone];
  useAnnouncement(title, message);
  return (
    <View role="status" aria-live="polite" style={styles.verdict}>
      <IconBox
        round
        size={72}
        name={icon}
        color={text}
        fill={fill}
        style={[styles.disc, { borderColor: dot }]}
      />
      <AppText variant="title" level={2} center>
        {title}
      </AppText>
      <AppText color={colors.textMuted} center>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: "center", gap: space.sm, padding: space.sm },
  disc: { marginBottom: space.xs, borderWidth: 2 },
});
