import { StyleSheet, View } from "react-native";
import { goTo, pathTo } from "../../routing/navigate";
import { ROUTES } from "../../routing/routes";
import Button from "../Button";

export default function LegalLinks({ pages = ["Terms", "Privacy"] }) {
  return (
    <View style={styles.links}>
      {pages.map((name) => (
        <Button
          key={name}
          variant="link"
          label={ROUTES[name].title}
          href={pathTo(name)}
          onPress={() => goTo(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
