import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import Button from "../Button";
import Panel from "../Panel";

const SAMPLES = {
  valid: { label: "Use a sample license", variant: "quiet" },
  expired: { label: "Expired sample", variant: "link" },
  "under-18": { label: "Under-18 sample", variant: "link" },
};

/** In the demo: made-up licenses, which go through the same upload and reading as a real one. */
export default function SampleLicenses({ onChoose }) {
  const [loading, setLoading] = useState(null);

  async function handlePress(kind) {
    setLoading(kind);
    await onChoose(kind);
    setLoading(null);
  }

  const button = (kind) => (
    <Button
      small
      {...SAMPLES[kind]}
      busy={loading === kind}
      onPress={() => loading || handlePress(kind)}
    />
  );
  return (
    <Panel icon="flask-outline" title="Demo: no real license needed" style={styles.panel}>
      {button("valid")}
      <View style={styles.others}>
        {button("expired")}
        {button("under-18")}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingBottom: space.xs },
  others: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
