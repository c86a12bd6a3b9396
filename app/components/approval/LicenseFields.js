import { parseTypedDay } from "../../utils/typedDay";
import AppText from "../AppText";
import Card from "../Card";
import FormField from "../FormField";

const AS_PRINTED = { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" };
const DAY = { inputMode: "numeric", placeholder: "MM/DD/YYYY", autoComplete: "off" };

const dayError = (text) => (parseTypedDay(text) ? undefined : "Enter the date as MM/DD/YYYY.");

/** The details to confirm when they were `scanned`, or else to type. */
export default function LicenseFields({ control, scanned, isExpired, onSubmit }) {
  const expiryError = (text) =>
    dayError(text) ?? (isExpired(parseTypedDay(text)) ? "This is an expired license." : undefined);
  const field = { control, onSubmitEditing: onSubmit };
  return (
    <Card>
      <AppText variant="heading" level={2}>
        {scanned ? "Check your details" : "Type your details"}
      </AppText>
      <AppText variant="support">
        {scanned
          ? "These came from the barcode. If you change them, an agent checks your license first."
          : "Copy them from the front of the card. An agent compares them with your photos."}
      </AppText>
      <FormField
        {...field}
        {...AS_PRINTED}
        name="fullName"
        label="Full name"
        hint="As your license prints it."
      />
      <FormField {...field} {...AS_PRINTED} name="licenseNumber" label="License number" />
      <FormField {...field} {...AS_PRINTED} name="issuingState" label="State" />
      <FormField {...field} {...DAY} name="dob" label="Date of birth" validate={dayError} />
      <FormField {...field} {...DAY} name="expiry" label="Expiry date" validate={expiryError} />
    </Card>
  );
}
