import AppText from "../AppText";
import Button from "../Button";
import FormField from "../FormField";
import Sheet from "../Sheet";
import LinkProblem from "./LinkProblem";

const DEMO_HINT = "In this demo, try driver@partner.example with the password drive-safe.";

/** `link` is what usePasswordLink answers. */
export default function PasswordSheet({ link, partnerName, demo }) {
  const { form, control, submit, busy, error, visible, close } = link;
  return (
    <Sheet
      visible={visible}
      title={`Sign in to ${partnerName}`}
      onClose={close}
      footer={<Button label="Link account" busy={busy} onPress={submit} />}
    >
      {error ? (
        <LinkProblem error={error} partnerName={partnerName} onLeave={close} />
      ) : (
        <AppText variant="support">
          We pass your password to {partnerName} once, and never keep it.
        </AppText>
      )}
      {/* The password saved for this app is the wrong one here, so nothing is filled in. */}
      <FormField
        control={control}
        name="email"
        label="Driver account email"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        secret
        control={control}
        name="password"
        rule="partnerPassword"
        label="Driver account password"
        icon="lock-closed-outline"
        hint={demo ? DEMO_HINT : undefined}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
