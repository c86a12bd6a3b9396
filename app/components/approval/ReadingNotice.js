import { formatDay } from "../../../rules/days";
import Button from "../Button";
import Notice from "../Notice";
import Spinner from "../Spinner";

const RETAKE = "Retake the back in good light, with the whole barcode in view.";
const UNREAD = {
  unreadable: { title: "We couldn't read the barcode", message: RETAKE },
  incomplete: { title: "We read only part of the barcode", message: RETAKE },
  not_a_license: {
    title: "That barcode is not a driver's license",
    message: "Use the wide barcode on the back of your license.",
  },
};

/** Says how reading the back went, unless it went well. Without `onType`, typing has begun. */
export default function ReadingNotice({
  reading,
  expiredOn,
  idCard,
  onReadAgain,
  onStartOver,
  onType,
}) {
  const { busy, queued, fields, refuse, error } = reading;
  const blocked = (title, message) => (
    <Notice tone="failed" title={title} message={message}>
      <Button small variant="outline" label="Scan another license" onPress={onStartOver} />
    </Notice>
  );

  if (expiredOn)
    return blocked(
      "This is an expired license",
      `It was valid through ${formatDay(expiredOn)}. Scan a current one to continue.`,
    );
  if (idCard) return blocked("This is an ID card", "A state ID card is not a license to drive.");
  if (fields) return null;
  if (busy)
    return (
      <Notice
        tone="finished"
        icon="barcode-outline"
        message={
          queued
            ? "We're busy, so this takes a little longer. Still trying…"
            : "Reading the barcode…"
        }
        right={<Spinner />}
      />
    );
  if (error) {
    return (
      <Notice tone="failed" title="We couldn't check your photo" message={error.message}>
        <Button small variant="outline" label="Try again" onPress={onReadAgain} />
      </Notice>
    );
  }
  return (
    <Notice {...(UNREAD[refuse] ?? UNREAD.unreadable)}>
      {onType && (
        <Button small variant="outline" label="Type the details instead" onPress={onType} />
      )}
    </Notice>
  );
}
