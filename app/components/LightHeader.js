import { StyleSheet, View } from "react-native";
import { colors, space } from "../constants/theme";
import useTopClearance from "../navigation/useTopClearance";
import AppText from "./AppText";
import Column from "./Column";

/** The white header of a tab: a large title over one grey line. */
export default function LightHeader({ title, subtitle, right, maxWidth }) {
  return (
    <View style={[styles.header, { paddingTop: useTopClearance() + space.xl }]}>
      <Column maxWidth={maxWidth} style={styles.row}>
        <View style={styles.titles}>
          <AppText variant="pageTitle" level={1}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="support">{subtitle}</AppText> : null}
        </View>
        {right}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.lg, backgroundColor: colors.card },
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingHorizontal: space.lg },
  titles: { flex: 1, gap: space.xs },
});
