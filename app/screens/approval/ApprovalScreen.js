import { useState } from "react";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useLatestScan } from "../../hooks/approval/scans";
import useLazyComponent from "../../hooks/device/useLazyComponent";
import { loadCamera } from "./CameraStep";
import DecisionStep from "./DecisionStep";
import ScanStep from "./ScanStep";

export default function ApprovalScreen({ route }) {
  const latest = useLatestScan();
  // The decision that "Scan again" was chosen on. An approval that comes meanwhile ends the scan.
  const [againAfter, setAgainAfter] = useState(null);
  const scan = latest.data;
  // Now, while the reload that follows a deploy can lose no photo.
  useLazyComponent(loadCamera);

  if (scan === undefined) {
    return (
      <Screen header={<PageHeader title="Get approved" />}>
        <QueryState query={latest} />
      </Screen>
    );
  }
  const lapsedOn = scan?.expired ? scan.expiry : null;
  const scanningAgain = againAfter && (againAfter === "approved" || scan?.decision !== "approved");
  if (!scan || scanningAgain || lapsedOn) {
    return (
      <ScanStep
        lapsedOn={lapsedOn}
        replacesApproval={scan?.decision === "approved" && !lapsedOn}
        onSubmitted={() => setAgainAfter(null)}
      />
    );
  }
  return (
    <DecisionStep
      latest={latest}
      vehicleId={route.params?.vehicleId}
      onScanAgain={() => setAgainAfter(scan.decision)}
    />
  );
}
