import { StyleSheet, View } from "react-native";
import AppText from "../components/AppText";
import Icon from "../components/Icon";
import IconBox from "../components/IconBox";
import Touchable from "../components/Touchable";
import { colors, layout, radii, shadows, space } from "../constants/theme";
import useKeyboardOpen from "../hooks/device/useKeyboardOpen";
import NewsDot from "./NewsDot";

const DISC = 62;

/** The phone's bar: five slots, with My Car raised in the middle. */
export default function TabBar({ tabs, insets }) {
  if (useKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.row}>
        {tabs.map(({ title, icon, raised, current, marked, control }) => {
          const color = current ? colors.accentText : colors.textMuted;
          return (
            <Touchable key={title} {...control} style={styles.slot}>
              {raised ? (
                <IconBox
                  round
                  name={icon}
                  size={DISC}
                  fill={colors.accent}
                  color={colors.card}
                  style={styles.disc}
                />
              ) : (
                <NewsDot marked={marked}>
                  <Icon name={icon} size={24} color={color} />
                </NewsDot>
              )}
              <AppText variant="tiny" color={color} maxFontSizeMultiplier={1.3}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
    boxShadow: shadows.bar,
  },
  row: { flexDirection: "row", height: layout.tabBar },
  slot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 3,
    paddingBottom: space.sm,
  },
  disc: { borderWidth: 3, borderColor: colors.card, boxShadow: shadows.glow },
});
