import { StyleSheet, View } from "react-native";
import { NOTICE_DAYS } from "../../../rules/notice";
import { formatMiles } from "../../../rules/vehicle";
import { COVERAGE } from "../../constants/coverage";
import { colors, space } from "../../constants/theme";
import RowContent from "../RowContent";

/** What the contract includes: coverage, mileage and the notice rule. */
export default function Promises({ mileageAllowance }) {
  const promises = [
    ...COVERAGE,
    { icon: "speedometer-outline", title: `${formatMiles(mileageAllowance)} a month` },
    { icon: "calendar-outline", title: `Return any time with ${NOTICE_DAYS} days' notice` },
  ];
  return (
    <View role="list" aria-label="Included" style={styles.list}>
      {promises.map(({ icon, title }) => (
        <View key={title} role="listitem" style={styles.row}>
          <RowContent icon={icon} iconColor={colors.accentText} title={title} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
});
