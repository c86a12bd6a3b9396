import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Spinner from "../Spinner";
import CameraFeed from "./CameraFeed";
import CameraProblem from "./CameraProblem";
import GuideFrame from "./GuideFrame";

const HINTS = {
  front: "Fit the front in the frame and tap the shutter.",
  back: "Turn the card over and hold the barcode in the frame. It scans by itself.",
  not_a_license: "That barcode is not a driver's license.",
  incomplete: "We read only part of the barcode. Hold still, or take the photo.",
  failed: "The photo didn't work. Try again.",
};

/** The viewfinder for one `side`. `onShot` gets `{ uri, barcode }`, with a barcode if it saw one. */
export default function LicenseCamera({ side, parseBarcode, onShot, onPick }) {
  const feed = useRef(null);
  const shooting = useRef(false);
  const [status, setStatus] = useState({});
  const [attempt, setAttempt] = useState(0);
  const [torch, setTorch] = useState(false);
  const [setback, setSetback] = useState(null);
  const [area, setArea] = useState({ width: 0, height: 0 });

  async function shoot(barcode) {
    if (shooting.current) return;
    shooting.current = true;
    try {
      await onShot({ uri: await feed.current.takePhoto(), barcode });
      setSetback(null);
    } catch {
      setSetback("failed");
    }
    shooting.current = false;
  }

  function handleBarcode(text) {
    const { refuse } = parseBarcode(text);
    // Scanning on could not turn an ID card into a license, so the form explains that one.
    if (refuse && refuse !== "id_card") setSetback(refuse);
    else shoot(text);
  }

  function handleRetry() {
    setStatus({});
    setAttempt(attempt + 1);
  }

  return (
    <>
      {status.problem && (
        <CameraProblem problem={status.problem} onPick={onPick} onRetry={handleRetry} />
      )}
      {/* It stays mounted behind a problem, to notice when the camera is allowed after all. */}
      <View style={[styles.camera, status.problem && styles.hidden]}>
        <View style={styles.finder} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
          <CameraFeed
            key={attempt}
            ref={feed}
            torch={torch}
            onStatus={setStatus}
            onBarcode={side === "back" ? handleBarcode : undefined}
          />
          {status.ready ? (
            <GuideFrame area={area} />
          ) : (
            <Spinner label="Starting the camera" size="large" />
          )}
        </View>
        <AppText
          role="status"
          aria-live="polite"
          variant="label"
          color={colors.onDark}
          center
          style={styles.hint}
        >
          {HINTS[setback ?? side]}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="images-outline"
            label="Choose from photos"
            color={colors.onDark}
            fill={colors.darkRaised}
            onPress={onPick}
          />
          <IconButton
            icon="camera"
            label={`Take photo of the ${side}`}
            fill={status.ready ? colors.accent : colors.onDarkMuted}
            disabled={!status.ready}
            onPress={() => shoot()}
            style={styles.shutter}
          />
          <View style={styles.torch}>
            {status.hasTorch && (
              <IconButton
                icon={torch ? "flashlight" : "flashlight-outline"}
                label={torch ? "Turn torch off" : "Turn torch on"}
                color={torch ? colors.text : colors.onDark}
                fill={torch ? colors.flag : colors.darkRaised}
                onPress={() => setTorch(!torch)}
              />
            )}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flexGrow: 1,
    gap: space.md,
    paddingBottom: space.lg,
    overflow: "hidden",
    backgroundColor: colors.dark,
    borderRadius: radii.card,
  },
  hidden: { display: "none" },
  finder: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  hint: { minHeight: 40, paddingHorizontal: space.lg },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.section,
  },
  shutter: { width: 68, height: 68, borderWidth: 3, borderColor: colors.onDark },
  torch: { width: layout.target },
});
