import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../rules/days";
import { formatMoney } from "../../../rules/money";
import { space, tones } from "../../constants/theme";
import { STATUSES } from "../../constants/statuses";
import useAnnouncement from "../../hooks/device/useAnnouncement";
import AppText from "../AppText";
import Card from "../Card";
import DashedRule from "../DashedRule";
import IconBox from "../IconBox";
import Panel from "../Panel";
import StatusPill from "../StatusPill";
import ValueRow from "../ValueRow";

const DECISIONS = {
  approved: {
    icon: "checkmark",
    title: "You're approved",
    next: "You can start any car within your limit.",
  },
  pending: {
    icon: "time-outline",
    title: "We're checking your license",
    next: "The answer appears here by itself, and we'll notify you.",
  },
  declined: {
    icon: "close",
    title: "We can't approve this license",
    next: "You can scan again, or ask us about it.",
  },
};

/** A scan's decision, with the limit or the reason. */
export default function DecisionCard({ scan }) {
  const { icon, title, next } = DECISIONS[scan.decision];
  const { fill, text } = tones[STATUSES[scan.decision].tone];
  useAnnouncement(title, scan.reason);
  return (
    <Card>
      <View role="status" aria-live="polite" style={styles.verdict}>
        <IconBox round size={72} name={icon} color={text} fill={fill} />
        <StatusPill status={scan.decision} />
        <AppText variant="title" level={2} center>
          {title}
        </AppText>
        {scan.reason ? (
          <AppText variant="strong" center>
            {scan.reason}
          </AppText>
        ) : null}
        <AppText variant="support" center>
          {next}
        </AppText>
      </View>
      {scan.decision === "approved" && (
        <>
          <DashedRule />
          <ValueRow total label="Monthly limit" value={formatMoney(scan.limitCents)} />
        </>
      )}
      <Panel icon="id-card-outline" title="Your license">
        <ValueRow label="Name" value={scan.fullName} />
        <ValueRow
          label="Number"
          value={`${scan.issuingState} ···· ${scan.licenseNumber.slice(-4)}`}
        />
        <ValueRow label="Valid through" value={formatDay(scan.expiry)} />
      </Panel>
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: "center", gap: space.md, paddingVertical: space.md },
});
