import { Camera, CameraView } from "expo-camera";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { AppState, StyleSheet } from "react-native";

const ONLY_PDF417 = { barcodeTypes: ["pdf417"] };

/**
 * The live picture, filling its parent. `onStatus` hears `{ ready, hasTorch }` or `{ problem }`
 * ("denied" or "unavailable"), `onBarcode` each PDF417 text, and `ref.takePhoto()` gives an address.
 */
export default function CameraFeed({ ref, torch, onBarcode, onStatus }) {
  const camera = useRef(null);
  const [allowed, setAllowed] = useState(false);

  useEffect(() => {
    function handlePermission({ granted }) {
      setAllowed(granted);
      if (!granted) onStatus({ problem: "denied" });
    }
    Camera.requestCameraPermissionsAsync().then(handlePermission);
    // The user may come back from Settings having allowed it.
    const watch = AppState.addEventListener("change", (state) => {
      if (state === "active") Camera.getCameraPermissionsAsync().then(handlePermission);
    });
    return () => watch.remove();
  }, [onStatus]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await camera.current.takePictureAsync({ shutterSound: false })).uri,
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      testID="camera"
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={ONLY_PDF417}
      // Android shortens `data` to the holder's name and keeps the barcode in `raw`. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onBarcode?.(raw ?? data)}
      onCameraReady={() => onStatus({ ready: true, hasTorch: true })}
      onMountError={() => onStatus({ problem: "unavailable" })}
      style={StyleSheet.absoluteFill}
    />
  );
}
