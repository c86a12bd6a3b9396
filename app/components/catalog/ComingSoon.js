import { StyleSheet } from "react-native";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import IconBox from "../IconBox";
import StatusPill from "../StatusPill";
import SwitchRow from "../SwitchRow";

export default function ComingSoon({ market, waiting, onToggle, onChangeMarket }) {
  return (
    <Card style={styles.card}>
      <IconBox round size={72} name="flag-outline" style={styles.centred} />
      <StatusPill status="coming_soon" style={styles.centred} />
      <AppText variant="title" level={2} center>
        We're on our way to {market.name}
      </AppText>
      <AppText color={colors.textMuted} center>
        No cars in your area yet. Join the waitlist and we'll tell you when there are.
      </AppText>
      <SwitchRow
        icon="notifications-outline"
        title="Notify me"
        subtitle={waiting ? "You're on the waitlist." : undefined}
        value={waiting}
        onChange={onToggle}
        style={styles.toggle}
      />
      <Button variant="link" label="Choose another city" onPress={onChangeMarket} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, paddingTop: space.section, marginTop: space.sm },
  centred: { alignSelf: "center" },
  toggle: { marginTop: space.sm, backgroundColor: colors.page },
});
