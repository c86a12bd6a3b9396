import { StyleSheet, View } from "react-native";
import { radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Avatar from "../Avatar";
import Card from "../Card";

export default function Identity({ user: { name, email } }) {
  return (
    <Card style={styles.card}>
      <Avatar name={name} size={52} />
      <View style={styles.names}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText variant="caption">{email}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderRadius: radii.dialog },
  names: { flex: 1, gap: space.xs },
});
