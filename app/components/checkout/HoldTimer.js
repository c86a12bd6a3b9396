import { StyleSheet, View } from "react-native";
import { radii, space, tones } from "../../constants/theme";
import useSecondsLeft from "../../hooks/device/useSecondsLeft";
import AppText from "../AppText";
import Icon from "../Icon";

const WARNING_SECONDS = 5 * 60;
const CALM = { ...tones.finished, icon: "time-outline", words: "Held for you" };
const URGENT = { ...tones.failed, icon: "alarm", words: "Under 5 minutes left" };

/** The hold's countdown. Screen readers hear its warning, and not every second. */
export default function HoldTimer({ until }) {
  const seconds = useSecondsLeft(until);
  const { fill, text, icon, words } = seconds <= WARNING_SECONDS ? URGENT : CALM;
  return (
    <View style={[styles.strip, { backgroundColor: fill }]}>
      <Icon name={icon} size={16} color={text} />
      <AppText variant="support" color={text} role="status" aria-live="polite" style={styles.words}>
        {words}
      </AppText>
      <AppText variant="strong" color={text} role="timer" style={styles.time}>
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.input,
  },
  words: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] },
});
