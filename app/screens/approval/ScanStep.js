import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../rules/days";
import { formatMoney } from "../../../rules/money";
import LicenseFields from "../../components/approval/LicenseFields";
import PhotoSlot from "../../components/approval/PhotoSlot";
import ReadingNotice from "../../components/approval/ReadingNotice";
import SampleLicenses from "../../components/approval/SampleLicenses";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ErrorNotice from "../../components/ErrorNotice";
import LegalLinks from "../../components/legal/LegalLinks";
import Notice from "../../components/Notice";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import { space } from "../../constants/theme";
import { useLicenseForm } from "../../hooks/approval/scans";
import useScrollToNews from "../../hooks/device/useScrollToNews";
import { useSettings } from "../../hooks/settings";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import CameraStep from "./CameraStep";

const SIDES = ["front", "back"];
const LEAVE_QUESTION = {
  icon: "id-card-outline",
  title: "Leave without submitting?",
  message: "Your photos and details are not kept, so you would scan again.",
};

/** `lapsedOn` is the expiry of the license on file, once it has passed. */
export default function ScanStep({ lapsedOn, replacesApproval, onSubmitted }) {
  const license = useLicenseForm({ replacesApproval, onSubmitted });
  const { photos, reading, details, showsDetails, canSubmit } = license;
  const [cameraSide, setCameraSide] = useState(null);
  const settings = useSettings();
  const missingSide = SIDES.find((side) => !photos[side]);
  const started = Boolean(photos.front ?? photos.back);
  const problem = reading && (license.blocked || reading.refuse || reading.error);
  const page = useScrollToNews(!cameraSide && problem && photos.back);
  useLeaveGuard(started && !license.blocked, LEAVE_QUESTION);

  async function handleShot(shot) {
    await license.addShot(cameraSide, shot);
    const nextSide = SIDES.find((side) => side !== cameraSide && !photos[side]) ?? null;
    setCameraSide((open) => open && nextSide);
  }

  function handlePickInstead() {
    license.pick(cameraSide);
    setCameraSide(null);
  }

  if (cameraSide) {
    return (
      <CameraStep
        side={cameraSide}
        onShot={handleShot}
        onPick={handlePickInstead}
        onClose={() => setCameraSide(null)}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={showsDetails && details.error} />
      {missingSide && !license.blocked ? (
        <Button
          icon="camera"
          label={started ? `Add the ${missingSide}` : "Scan your license"}
          onPress={() => setCameraSide(missingSide)}
        />
      ) : (
        <Button
          label="Submit for approval"
          disabled={!canSubmit}
          busy={details.busy}
          onPress={details.submit}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<PageHeader title="Get approved" />}
      footer={footer}
      scrollProps={{ ref: page }}
    >
      {!started && (
        <View style={styles.intro}>
          <AppText variant="title" level={2}>
            Scan your driver's license
          </AppText>
          <AppText>
            Photograph the front, and we read the barcode on the back. Most answers come at once.
          </AppText>
          {settings && (
            <AppText variant="strong">
              No credit check. The usual limit is {formatMoney(settings.approvalLimitCents)} a
              month.
            </AppText>
          )}
        </View>
      )}
      {!started && lapsedOn && (
        <Notice
          title="You have an expired license on file"
          message={`It was valid through ${formatDay(lapsedOn)}. Scan your new one.`}
        />
      )}
      <ErrorNotice error={license.photoError} />
      {reading && (
        <ReadingNotice
          reading={reading}
          expiredOn={license.expiredOn}
          idCard={license.idCard}
          onReadAgain={license.readAgain}
          onStartOver={license.startOver}
          onType={license.typing ? undefined : license.startTyping}
        />
      )}
      {replacesApproval && (
        <Notice
          title="A new scan replaces your approval"
          message="If our team has to check it, you can't start or sign for a car until they approve it. Nothing changes until you submit."
        />
      )}
      <Card style={styles.slots}>
        {SIDES.map((side) => (
          <PhotoSlot
            key={side}
            side={side}
            photo={photos[side]}
            disabled={details.busy}
            onScan={() => setCameraSide(side)}
            onPick={() => license.pick(side)}
          />
        ))}
      </Card>
      {showsDetails && (
        <LicenseFields
          control={details.control}
          scanned={Boolean(reading.fields) || !license.typing}
          isExpired={license.isExpired}
          onSubmit={canSubmit ? details.submit : undefined}
        />
      )}
      <Notice
        tone="finished"
        icon="lock-closed"
        message="Only you and our staff see your photos. Deleting your account erases them."
      />
      {settings?.demo && !showsDetails && <SampleLicenses onChoose={license.addSample} />}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingTop: space.sm },
  slots: { flexDirection: "row", paddingBottom: space.xs },
});
