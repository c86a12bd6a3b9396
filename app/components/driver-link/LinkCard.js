import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import { formatInstant } from "../../utils/format";
import AppText from "../AppText";
import Card from "../Card";
import IconBox from "../IconBox";
import StatusPill from "../StatusPill";
import { LINK_PILLS } from "./linkStatuses";

/** The link's status and account, over its buttons. `link` is missing while it loads. */
export default function LinkCard({ status, link, partnerName, timeZone, oneRow, children }) {
  const active = status === "active";
  return (
    <Card style={oneRow && styles.oneRow}>
      <View style={styles.account}>
        <IconBox
          name={active ? "link" : "unlink-outline"}
          color={colors.text}
          fill={active ? colors.flag : colors.page}
        />
        <View style={styles.texts}>
          <View style={styles.title}>
            <AppText variant="cardTitle" level={2}>
              {partnerName}
            </AppText>
            <StatusPill {...LINK_PILLS[status]} />
          </View>
          {link?.verifiedAt && (
            <AppText variant="caption">
              {link.accountName}
              {"\n"}Last verified {formatInstant(link.verifiedAt, timeZone)}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: "row", alignItems: "center" },
  account: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  texts: { flex: 1, gap: 2 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
