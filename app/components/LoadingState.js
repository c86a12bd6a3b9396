import { StyleSheet } from "react-native";
import Spinner from "./Spinner";

export default function LoadingState({ label }) {
  return <Spinner label={label} size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 48 },
});
