import { openSettings } from "expo-linking";
import { Platform, StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import Button from "../Button";
import EmptyState from "../EmptyState";

const PROBLEMS = {
  denied: {
    title: "Camera access is off",
    message: Platform.select({
      web: "Choose a photo of your license, or allow the camera in your browser's site settings, beside the address.",
      default: "Choose a photo of your license, or allow the camera in Settings.",
    }),
  },
  unavailable: {
    title: "We can't use a camera here",
    message: "There is none, or another app is using it. You can choose a photo of your license.",
  },
};

export default function CameraProblem({ problem, onPick, onRetry }) {
  const inSettings = problem === "denied" && Platform.OS !== "web";
  return (
    <View style={styles.cover}>
      <EmptyState icon="camera-outline" {...PROBLEMS[problem]}>
        <View style={styles.actions}>
          <Button label="Choose from photos" icon="images-outline" onPress={onPick} />
          <Button
            variant="outline"
            label={inSettings ? "Open Settings" : "Try again"}
            onPress={inSettings ? openSettings : onRetry}
          />
        </View>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, justifyContent: "center", backgroundColor: colors.page },
  actions: { alignSelf: "stretch", gap: space.sm, marginTop: space.md },
});
