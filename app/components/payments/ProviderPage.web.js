import { useEffect, useRef, useState } from "react";
import LoadingState from "../LoadingState";
import { saysConfirmed } from "./sheetMessage";

const FRAME = { position: "absolute", width: "100%", height: "100%", border: 0 };

export default function ProviderPage({ url, onConfirmed }) {
  const frame = useRef(null);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frame.current?.contentWindow && saysConfirmed(data)) onConfirmed();
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onConfirmed]);

  return (
    <>
      {!loaded && <LoadingState />}
      <iframe
        ref={frame}
        title="Payment details"
        src={url}
        allow="payment"
        onLoad={() => setLoaded(true)}
        style={FRAME}
      />
    </>
  );
}
