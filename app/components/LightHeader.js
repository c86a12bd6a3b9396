import { StyleSheet, View } from "react-native";
import { colors, space } from "../constants/theme";
import useTopClearance from "../hooks/device/useTopClearance";
import AppText from "./AppText";
import Column from "./Column";

/** The white header of a tab: a large title over one grey line. */
export default function LightHeader({ title, subtitle, maxWidth }) {
  return (
    <View style={[styles.header, { paddingTop: useTopClearance() + space.xl }]}>
      <Column maxWidth={maxWidth} style={styles.titles}>
        <AppText variant="pageTitle" level={1}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="support">{subtitle}</AppText> : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.lg, backgroundColor: colors.card },
  titles: { gap: space.xs, paddingHorizontal: space.lg },
});
