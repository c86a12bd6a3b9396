import { StyleSheet, View } from "react-native";
import AppText from "../components/AppText";
import Brand from "../components/Brand";
import Column from "../components/Column";
import Icon from "../components/Icon";
import Touchable from "../components/Touchable";
import { colors, layout, radii, space } from "../constants/theme";
import NewsDot from "./NewsDot";

/** The same tabs across the top of a wide window, where a website's visitors look for them. */
export default function SiteBar({ tabs, insets }) {
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingTop: insets.top }]}>
      <Column maxWidth={layout.site} style={styles.row}>
        <Brand />
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ title, icon, current, marked, control }) => {
            const color = current ? colors.accentText : colors.textMuted;
            return (
              <Touchable key={title} {...control} style={[styles.tab, current && styles.current]}>
                <NewsDot marked={marked}>
                  <Icon name={icon} size={18} color={color} />
                </NewsDot>
                <AppText variant="strong" color={color}>
                  {title}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: {
    minHeight: layout.tabBar,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.lg,
  },
  tabs: { flexDirection: "row", gap: space.xs },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
  },
  current: { backgroundColor: colors.accentWash },
});
