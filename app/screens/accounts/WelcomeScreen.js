import { Platform, StyleSheet, View } from "react-native";
import { NOTICE_DAYS } from "../../../rules/notice";
import WelcomeHero from "../../components/accounts/WelcomeHero";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Column from "../../components/Column";
import EachWidth from "../../components/EachWidth";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { colors, layout, radii, space } from "../../constants/theme";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import useWide from "../../hooks/device/useWide";
import { goTo, resetTo } from "../../routing/navigate";
import { useSession } from "../../stores/session";
import HomeSections from "../home/HomeSections";

function Opening() {
  const wide = useWide();
  const { expired, userId } = useSession();
  const { market } = useCurrentMarket();

  return (
    <View style={wide ? styles.wide : styles.narrow}>
      <WelcomeHero style={wide ? styles.wideHero : styles.narrowHero} />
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
    </View>
  );
}

export default function WelcomeScreen() {
  return (
    <Screen maxWidth={layout.site} style={styles.screen} contentStyle={styles.content}>
      <EachWidth>
        <Opening />
      </EachWidth>
      <HomeSections />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  narrow: { flexGrow: 1, gap: space.xxl },
  wide: { flexDirection: "row", alignItems: "center", gap: space.section, padding: space.lg },
  // The website's page goes on below, so the picture has no spare height to grow into.
  narrowHero: Platform.select({ web: { minHeight: 320 }, default: {} }),
  wideHero: { height: 520, borderRadius: radii.sheet },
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
