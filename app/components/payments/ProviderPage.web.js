import { useEffect, useRef, useState } from "react";
import LoadingState from "../LoadingState";
import MissingPage from "./MissingPage";
import { saysConfirmed } from "./sheetMessage";

const FRAME = { position: "absolute", width: "100%", height: "100%", border: 0 };

// A frame reports "load" for the browser's error page too. Only one of our own origin can be read.
function failedToLoad({ src, contentDocument, contentWindow }) {
  if (new URL(src).origin !== location.origin) return false;
  if (!contentDocument) return true;
  return contentWindow.performance.getEntriesByType("navigation")[0]?.responseStatus >= 400;
}

export default function ProviderPage({ url, onConfirmed }) {
  const frame = useRef(null);
  const [phase, setPhase] = useState("loading");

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
      {phase === "loading" && <LoadingState />}
      <iframe
        ref={frame}
        title="Payment details"
        src={url}
        allow="payment"
        onLoad={handleLoad}
        style={FRAME}
      />
    </>
  );
}
