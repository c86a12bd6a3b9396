import FormIntro, { FORM_WIDTH } from "../../components/accounts/FormIntro";
import Button from "../../components/Button";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import PageHeader from "../../components/PageHeader";
import Screen from "../../components/Screen";
import leaveSignIn from "../../hooks/accounts/leaveSignIn";
import { usePasswordReset } from "../../hooks/accounts/forms";

export default function PasswordResetScreen() {
  const { control, submit, busy, error, sentTo, startOver } = usePasswordReset({
    onSignedIn: leaveSignIn,
  });
  const message = sentTo
    ? `If ${sentTo} has an account, a code is on its way there.`
    : "Enter your account's email and we'll send you a code.";

  return (
    <Screen
      maxWidth={FORM_WIDTH}
      header={<PageHeader title="Reset password" />}
      submit={
        <>
          <ErrorNotice error={error} />
          <Button
            label={sentTo ? "Set password and sign in" : "Send code"}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <FormIntro icon="key" message={message} />
      {!sentTo && (
        <FormField
          control={control}
          name="email"
          label="Email"
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      )}
      {sentTo && (
        <>
          <FormField control={control} name="code" rule="resetCode" label="Code" autoFocus />
          <FormField
            control={control}
            name="password"
            label="New password"
            hint="At least 8 characters."
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
        </>
      )}

      {sentTo && <Button variant="link" label="Ask for a new code" onPress={startOver} />}
    </Screen>
  );
}
