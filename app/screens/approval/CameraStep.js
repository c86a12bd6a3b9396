import Lazy from "../../components/Lazy";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";

const loadCamera = () => import("../../components/approval/LicenseCamera");
const TITLES = { front: "Front of license", back: "Back of license" };

export default function CameraStep({ side, onClose, ...camera }) {
  return (
    <Screen header={<PageHeader title={TITLES[side]} onBack={onClose} />}>
      <Lazy load={loadCamera} side={side} {...camera} />
    </Screen>
  );
}
