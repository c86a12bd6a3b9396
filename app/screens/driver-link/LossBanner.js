import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import { LOSSES } from "../../components/driver-link/linkStatuses";
import { space } from "../../constants/theme";
import { useLinkLoss } from "../../hooks/driver-link/link";
import { goTo } from "../../routing/navigate";
import LossNotice from "./LossNotice";

/** For every screen with prices: says why they went up. With no such news it shows its children. */
export default function LossBanner({ children = null }) {
  const loss = useLinkLoss();
  if (!loss) return children;
  const { status, dismiss } = loss;
  return (
    <LossNotice status={status}>
      <View style={styles.actions}>
        <Button small variant="dark" label={LOSSES[status].action} onPress={() => goTo("Offers")} />
        <Button small variant="outline" label="Dismiss" onPress={dismiss} />
      </View>
    </LossNotice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.sm },
});
