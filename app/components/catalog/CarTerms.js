import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { NOTICE_DAYS } from "../../../rules/notice";
import { COVERAGE } from "../../constants/coverage";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import IconBox from "../IconBox";
import Section from "../Section";

const GREY = { fill: colors.page, color: colors.textMuted };
const NOT_INCLUDED = [
  {
    icon: "umbrella-outline",
    title: "Insurance",
    text: "You need your own policy, covering any ride-hailing that you do.",
  },
  { icon: "speedometer-outline", title: "Fuel, tolls and parking", text: "You pay as you go." },
];

function Point({ icon, title, text, look }) {
  return (
    <View accessible style={styles.point}>
      <IconBox name={icon} size={44} {...look} />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText color={colors.textMuted}>{text}</AppText>
      </View>
    </View>
  );
}

/** What comes with every car and what does not, the rules, and where this one waits. */
export default function CarTerms({ lot, settings, sectionStyle }) {
  return (
    <>
      <View style={[styles.sections, sectionStyle]}>
        <Section title="Included">
          {COVERAGE.map((point) => (
            <Point key={point.title} {...point} />
          ))}
        </Section>
        <Section title="Not included">
          {NOT_INCLUDED.map((point) => (
            <Point key={point.title} {...point} look={GREY} />
          ))}
        </Section>
      </View>
      <Section title="Good to know" style={sectionStyle}>
        {settings && (
          <>
            <Point
              icon="id-card-outline"
              title="No credit check"
              text={`Scan your license and sign here, at a fixed price. The usual limit is ${formatMoney(settings.approvalLimitCents)} a month.`}
            />
            <Point
              icon="trail-sign-outline"
              title={`${settings.mileageAllowance.toLocaleString("en-US")} miles a month`}
              text="That is the use the price assumes. There is no charge for extra miles."
            />
          </>
        )}
        <Point
          icon="return-down-back-outline"
          title={`Return with ${NOTICE_DAYS} days' notice`}
          text="Keep it as long as you like. In the last month you pay only for the days you use."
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
  sections: { gap: space.xxl },
  point: { flexDirection: "row", gap: space.md },
  texts: { flex: 1, justifyContent: "center" },
});
