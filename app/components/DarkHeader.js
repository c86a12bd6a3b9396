import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../constants/theme";
import useTopClearance from "../hooks/device/useTopClearance";
import AppText from "./AppText";
import Column from "./Column";

/** The near-black header: a title over a subtitle, or else its children. */
export default function DarkHeader({ title, subtitle, maxWidth, children }) {
  const top = useTopClearance();
  const focused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: top + space.lg }]}>
      {focused && top > 0 && <StatusBar style="light" />}
      <Column maxWidth={maxWidth} style={styles.content}>
        {title ? (
          <View style={styles.titles}>
            <AppText variant="title" level={1} color={colors.onDark}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="support" color={colors.onDarkMuted}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        ) : (
          children
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: space.xl,
    backgroundColor: colors.dark,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  content: { paddingHorizontal: space.lg },
  titles: { gap: 2 },
});
