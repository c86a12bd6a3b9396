import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DashedRule from "../../components/DashedRule";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import Notice from "../../components/Notice";
import OpenRequest from "../../components/roadside/OpenRequest";
import Sheet from "../../components/Sheet";
import { useRoadside } from "../../hooks/roadside/roadside";
import { useSettings } from "../../hooks/settings";

const NO_LOCATION = { denied: "Location is off", unknown: "We couldn't find you" };

function Note({ roadside: { control, locationProblem } }) {
  return (
    <>
      <FormField
        multiline
        control={control}
        name="note"
        label={locationProblem ? "Where are you, and what happened?" : "What happened? (optional)"}
      />
      {locationProblem && (
        <Notice
          icon="location-outline"
          title={NO_LOCATION[locationProblem]}
          message="Nothing is sent yet. Write where you are, and send it without your location."
        />
      )}
    </>
  );
}

/** Mount it to open it. */
export default function RoadsideSheet({ subscription, onClose }) {
  const hotline = useSettings()?.hotline;
  const roadside = useRoadside(subscription.id, hotline);
  const { sent, mayClose, locationProblem, busy, submit } = roadside;
  const handleClose = async () => (await mayClose()) && onClose();
  const send = (
    <>
      <ErrorNotice error={roadside.error} />
      <Button
        variant="dark"
        icon={locationProblem ? "paper-plane-outline" : "navigate-outline"}
        label={locationProblem ? "Send without location" : "Share my location"}
        busy={busy}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet visible title="Roadside Help" onClose={handleClose} footer={!sent && send}>
      <AppText>We answer day and night. If anyone is hurt or in danger, call 911 first.</AppText>
      {hotline && <Button icon="call" label={`Call ${hotline}`} onPress={roadside.call} />}
      <DashedRule />
      <OpenRequest request={subscription.roadsideRequest} />
      {!sent && <Note roadside={roadside} />}
    </Sheet>
  );
}
