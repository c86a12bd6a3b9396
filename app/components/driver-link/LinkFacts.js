import { colors } from "../../constants/theme";
import Card from "../Card";
import DashedRule from "../DashedRule";
import Section from "../Section";
import Point from "./Point";

/** What linking gives, and what it tells us. */
export default function LinkFacts({ partnerName }) {
  return (
    <Card>
      <Section small title="What you get">
        <Point icon="pricetag" color={colors.accentText}>
          A lower monthly price on every car with the gold badge.
        </Point>
        <Point icon="lock-closed" color={colors.accentText}>
          The price you sign is locked, even if you stop driving.
        </Point>
        <Point icon="speedometer" color={colors.accentText}>
          More cars within your limit, since it counts the price you pay.
        </Point>
      </Section>
      <DashedRule />
      <Section small title={`What we read from ${partnerName}`}>
        <Point icon="checkmark-circle" color={colors.success}>
          Your name and account number.
        </Point>
        <Point icon="checkmark-circle" color={colors.success}>
          Whether you're an active driver. We ask daily, and when you start an offer.
        </Point>
        <Point icon="eye-off">Never your trips, earnings or location. Unlink at any time.</Point>
      </Section>
    </Card>
  );
}
