import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../Button";
import LoadingState from "../LoadingState";
import MissingPage from "./MissingPage";
import { saysConfirmed } from "./sheetMessage";

const FRAME = { position: "absolute", width: "100%", height: "100%", border: 0 };

const isOurs = (url) => new URL(url).origin === location.origin;

// A frame reports "load" for the browser's error page too. Only one of our own origin can be read.
function failedToLoad({ src, contentDocument, contentWindow }) {
  if (!isOurs(src)) return false;
  if (!contentDocument) return true;
  return contentWindow.performance.getEntriesByType("navigation")[0]?.responseStatus >= 400;
}

export default function ProviderPage({ url, onConfirmed }) {
  const frame = useRef(null);
  const [phase, setPhase] = useState("loading");
  const [loads, setLoads] = useState(0);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frame.current?.contentWindow && saysConfirmed(data)) onConfirmed();
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onConfirmed]);

  function handleLoad() {
    // Later loads are the page's own doing, such as a visit to the bank.
    if (phase === "loading") setPhase(failedToLoad(frame.current) ? "failed" : "shown");
  }

  if (phase === "failed") return <MissingPage onRetry={() => setPhase("loading")} />;
  return (
    <>
      <View style={styles.page}>
        {phase === "loading" && <LoadingState />}
        <iframe
          key={loads}
          ref={frame}
          title="Payment details"
          src={url}
          allow="payment"
          onLoad={handleLoad}
          style={FRAME}
        />
      </View>
      {phase === "shown" && !isOurs(url) && (
        <Button
          variant="link"
          label="Page didn't load? Try again"
          onPress={() => setLoads(loads + 1)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
