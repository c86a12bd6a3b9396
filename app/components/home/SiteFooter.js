import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import { linkTo } from "../../routing/links";
import Brand from "../Brand";
import Button from "../Button";

export default function SiteFooter({ hotline }) {
  const call = `tel:${hotline.replace(/[^+\d]/g, "")}`;
  return (
    <View style={styles.footer}>
      <Brand />
      <View role="navigation" aria-label="Contact and legal" style={styles.links}>
        <Button
          variant="link"
          label={`Call ${hotline}`}
          href={call}
          onPress={() => location.assign(call)}
        />
        <Button variant="link" label="Chat with us" {...linkTo("Chat")} />
        <Button variant="link" label="Terms" {...linkTo("Terms")} />
        <Button variant="link" label="Privacy" {...linkTo("Privacy")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
    paddingTop: space.xxl,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  links: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.lg },
});
