import { parseLicenseBarcode } from "../../../rules/license-barcode";
import Lazy from "../../components/Lazy";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

const loadCamera = () => import("../../components/approval/LicenseCamera");
const TITLES = { front: "Front of license", back: "Back of license" };

// The parser is handed down: imported by two lazy chunks, it would join the first download.
export default function CameraStep({ side, onClose, ...camera }) {
  return (
    <Screen header={<PageHeader title={TITLES[side]} onBack={onClose} />}>
      <Lazy load={loadCamera} side={side} parseBarcode={parseLicenseBarcode} {...camera} />
    </Screen>
  );
}
