import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { parseLicenseBarcode } from "../../../rules/license-barcode";
import Lazy from "../../components/Lazy";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

export const loadCamera = () => import("../../components/approval/LicenseCamera");
const TITLES = { front: "Front of license", back: "Back of license" };

// The parser is handed down: imported by two lazy chunks, it would join the first download.
export default function CameraStep({ side, onClose, ...camera }) {
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const watch = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => watch.remove();
  }, [onClose]);

  return (
    <Screen header={<PageHeader title={TITLES[side]} onBack={onClose} />}>
      <Lazy load={loadCamera} side={side} parseBarcode={parseLicenseBarcode} {...camera} />
    </Screen>
  );
}
