import { StyleSheet, View } from "react-native";
import { colors, space } from "../constants/theme";
import AppText from "./AppText";
import IconBox from "./IconBox";

const LOOKS = {
  done: { fill: colors.accent, color: colors.onAccent, text: colors.text },
  current: { fill: colors.dark, color: colors.onDark, text: colors.text },
  "to do": { fill: colors.line, color: colors.textMuted, text: colors.textMuted },
};
const MARK = 30;

/** `steps` are `{ label, icon }`. Those before the `current` index are ticked. */
export default function Stepper({ label = "Progress", steps, current }) {
  return (
    <View role="list" aria-label={label} style={styles.row}>
      {steps.map((step, index) => {
        const state = index < current ? "done" : index === current ? "current" : "to do";
        const { text, ...mark } = LOOKS[state];
        const line = (shown, reached) => [
          styles.line,
          shown && (reached ? styles.reached : styles.ahead),
        ];
        return (
          <View
            key={step.label}
            role="listitem"
            accessible
            aria-label={`${step.label}: ${state}`}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={line(index > 0, index <= current)} />
              <IconBox
                round
                size={MARK}
                name={state === "done" ? "checkmark" : step.icon}
                {...mark}
              />
              <View style={line(index < steps.length - 1, index < current)} />
            </View>
            <AppText variant="tiny" color={text} center>
              {step.label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm, marginHorizontal: -space.md },
  // Steps are equal until large text makes a label wider than this.
  step: { flexGrow: 1, minWidth: 64, gap: space.xs },
  track: { flexDirection: "row", alignItems: "center" },
  line: { flex: 1, height: 2 },
  reached: { backgroundColor: colors.accent },
  ahead: { backgroundColor: colors.lineStrong },
});
