import { StyleSheet, View } from "react-native";
import { NOTICE_DAYS } from "../../../rules/notice";
import { COVERAGE } from "../../constants/coverage";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import IconBox from "../IconBox";
import Section from "../Section";

function Point({ icon, title, text }) {
  return (
    <View accessible style={styles.point}>
      <IconBox name={icon} size={44} />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText color={colors.textMuted}>{text}</AppText>
      </View>
    </View>
  );
}

/** What comes with every car, the rules that come with it, and where this one waits. */
export default function CarTerms({ lot, mileageAllowance, sectionStyle }) {
  return (
    <>
      <Section title="Included" style={sectionStyle}>
        {COVERAGE.map((point) => (
          <Point key={point.title} {...point} />
        ))}
      </Section>
      <Section title="Good to know" style={sectionStyle}>
        <Point
          icon="return-down-back-outline"
          title={`Return with ${NOTICE_DAYS} days' notice`}
          text="Keep it as long as you like. In the last month you pay only for the days you use."
        />
        {mileageAllowance !== undefined && (
          <Point
            icon="speedometer-outline"
            title={`${mileageAllowance.toLocaleString("en-US")} miles a month`}
            text="Your mileage allowance, included in the price."
          />
        )}
        <Point
          icon="document-text-outline"
          title="Fixed price, no paperwork"
          text="Scan your license and sign here. Nothing to negotiate."
        />
        {lot && (
          <Point
            icon="location-outline"
            title="Pick up or get it delivered"
            text={`It's at ${lot.name}, ${lot.address}. ${lot.hours}.`}
          />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: space.md },
  texts: { flex: 1, justifyContent: "center" },
});
