import { useState } from "react";
import PageHeader from "../../components/PageHeader";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useIsExpired, useLatestScan } from "../../hooks/approval/scans";
import useLazyComponent from "../../hooks/device/useLazyComponent";
import { loadCamera } from "./CameraStep";
import DecisionStep from "./DecisionStep";
import ScanStep from "./ScanStep";

export default function ApprovalScreen({ route }) {
  const latest = useLatestScan();
  const isExpired = useIsExpired();
  const [scanningAgain, setScanningAgain] = useState(false);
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
  const lapsedOn = scan && isExpired(scan.expiry) ? scan.expiry : null;
  if (!scan || scanningAgain || lapsedOn) {
    return (
      <ScanStep
        lapsedOn={lapsedOn}
        replacesApproval={scan?.decision === "approved" && !lapsedOn}
        onSubmitted={() => setScanningAgain(false)}
      />
    );
  }
  return (
    <DecisionStep
      latest={latest}
      vehicleId={route.params?.vehicleId}
      onScanAgain={() => setScanningAgain(true)}
    />
  );
}
