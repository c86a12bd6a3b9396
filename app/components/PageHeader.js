import { StyleSheet, View } from "react-native";
import { colors, layout, space } from "../constants/theme";
import useTopClearance from "../hooks/device/useTopClearance";
import { goBack } from "../routing/navigate";
import AppText from "./AppText";
import Column from "./Column";
import IconButton from "./IconButton";

/** The header of a pushed page: Back, a centred title, and any children below. */
export default function PageHeader({ title, onBack = goBack, maxWidth, children }) {
  return (
    <View style={[styles.header, { paddingTop: useTopClearance() + space.sm }]}>
      <Column maxWidth={maxWidth} style={styles.content}>
        <View style={styles.row}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          <AppText variant="heading" level={1} center style={styles.title}>
            {title}
          </AppText>
          <View style={styles.spacer} />
        </View>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
  spacer: { width: layout.target },
});
