import { StyleSheet, View } from "react-native";
import { NOTICE_DAYS } from "../../../rules/notice";
import WelcomeHero from "../../components/accounts/WelcomeHero";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Column from "../../components/Column";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { colors, layout, radii, space } from "../../constants/theme";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import useWide from "../../hooks/device/useWide";
import { goTo, resetTo } from "../../routing/navigate";
import { useSession } from "../../stores/session";

export default function WelcomeScreen() {
  const wide = useWide();
  const { expired, userId } = useSession();
  const { market } = useCurrentMarket();

  return (
    <Screen
      maxWidth={layout.site}
      style={styles.screen}
      contentStyle={wide ? styles.wide : styles.narrow}
    >
      <WelcomeHero style={wide && styles.wideHero} />
      <Column maxWidth={440} style={styles.pitch}>
        <View style={styles.rule} />
        <AppText variant="hero" level={1} center>
          Your car, for as long as you like
        </AppText>
        <AppText color={colors.textMuted} center>
          One monthly price covers warranty, maintenance and roadside help. Return it any time with{" "}
          {NOTICE_DAYS} days' notice.
        </AppText>
        {expired && <Notice message="Your session has ended. Sign in again to carry on." />}
        <View style={styles.actions}>
          {market ? (
            <Button label={`See cars in ${market.name}`} onPress={() => resetTo("Browse")} />
          ) : (
            <Button label="Choose your city" onPress={() => goTo("Market")} />
          )}
          {!userId && (
            <View style={styles.pair}>
              <Button
                variant="outline"
                label="Sign in"
                onPress={() => goTo("SignIn")}
                style={styles.half}
              />
              <Button
                variant="outline"
                label="Sign up"
                onPress={() => goTo("SignIn", { mode: "sign-up" })}
                style={styles.half}
              />
            </View>
          )}
        </View>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  narrow: { gap: space.xxl, paddingHorizontal: 0, paddingTop: 0 },
  wide: { flexDirection: "row", alignItems: "center", gap: space.section },
  wideHero: { height: 600, borderRadius: radii.sheet },
  pitch: { gap: space.md, paddingHorizontal: space.xl },
  rule: {
    alignSelf: "center",
    width: 56,
    height: 4,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
  actions: { gap: space.md, marginTop: space.md },
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  half: { flexGrow: 1, minWidth: "47%" },
});
