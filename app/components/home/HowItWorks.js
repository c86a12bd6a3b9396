import { StyleSheet, View } from "react-native";
import { NOTICE_DAYS } from "../../../rules/notice";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import IconBox from "../IconBox";

const STEPS = [
  {
    icon: "search",
    title: "Pick a car",
    text: "Each one shows its upfront fee and its monthly price. There is nothing to haggle over.",
  },
  {
    icon: "create",
    title: "Scan, sign and pay",
    text: "Scan your license and sign on your screen, with no credit check. Then book a pickup or a delivery.",
  },
  {
    icon: "key",
    title: "Keep it as long as you like",
    text: `Pay month by month. When you are done, give ${NOTICE_DAYS} days' notice and hand back the keys.`,
  },
];

export default function HowItWorks() {
  return (
    <View role="list" style={styles.steps}>
      {STEPS.map(({ icon, title, text }, index) => (
        <View key={title} role="listitem" style={styles.step}>
          <View style={styles.top}>
            <IconBox name={icon} />
            <AppText variant="eyebrow">Step {index + 1}</AppText>
          </View>
          <AppText variant="cardTitle" level={3}>
            {title}
          </AppText>
          <AppText color={colors.textMuted}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    gap: space.sm,
    padding: space.xl,
    backgroundColor: colors.page,
    borderRadius: radii.card,
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: space.sm,
  },
});
